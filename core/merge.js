import { isFinal, isLiving, PARENT_TYPE, parentIdOf, problemWith, tombstoneOf } from './records.js';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;

const CAN_MOVE = ['action', 'completion'];

/** Whether a device's copy of a record wins over the server's. Both sides ask this one question. */
export function deviceCopyWins(deviceCopy, serverCopy) {
  if (!deviceCopy || !serverCopy) return !serverCopy;
  if (isFinal(deviceCopy) !== isFinal(serverCopy)) return isFinal(deviceCopy);
  return deviceCopy.updatedAt > serverCopy.updatedAt;
}

function conflictWith(record, stored, parent) {
  if (stored && stored.type !== record.type)
    return `this id belongs to a record of type ${stored.type}`;
  const parentType = PARENT_TYPE[record.type];
  if (parent && parent.type !== parentType)
    return `${parentType}Id names a record of type ${parent.type}`;
  if (record.kind && stored?.kind && record.kind !== stored.kind)
    return "an action's kind can't change";
  const moves = isLiving(record) && isLiving(stored) && parentIdOf(record) !== parentIdOf(stored);
  return moves && !CAN_MOVE.includes(record.type)
    ? `a ${record.type} can't move to another ${parentType}`
    : null;
}

const refusal = (record, reason) => ({
  id: typeof record?.id === 'string' ? record.id.slice(0, 64) : null,
  reason: reason.slice(0, 300),
});

/**
 * Decides what a server stores from one push. `find(ids)` gives the stored records with those ids,
 * and `room` is how many more the account can hold. The server saves `accepted`, and then buries
 * the stored descendants of the tombstones among them. `orphans` named a deleted parent.
 */
export async function mergePush(changes, { find, room, now }) {
  const refused = [];
  const passes = (record, problem) => {
    if (problem) refused.push(refusal(record, problem));
    return !problem;
  };

  const valid = changes.filter((record) => passes(record, problemWith(record)));
  const ids = new Set(valid.flatMap((record) => [record.id, parentIdOf(record) ?? record.id]));
  const stored = new Map((await find([...ids])).map((record) => [record.id, record]));
  const arriving = new Map(valid.map((record) => [record.id, record]));

  const winners = new Map();
  let addedCount = 0;
  const current = (id) => winners.get(id) ?? stored.get(id);
  for (const record of valid) {
    const parent = current(parentIdOf(record)) ?? arriving.get(parentIdOf(record));
    const rival = current(record.id);
    const problem =
      !rival && addedCount >= room ? 'the account is full' : conflictWith(record, rival, parent);
    if (passes(record, problem) && deviceCopyWins(record, rival)) {
      winners.set(record.id, record);
      if (!rival) addedCount += 1;
    }
  }

  // Judged once the whole request is in, so that its order doesn't matter.
  const isOrphan = (record) => {
    const parent = current(parentIdOf(record));
    if (!parent || parent.type !== PARENT_TYPE[record.type]) return false;
    return !isLiving(parent) || (isOrphan(parent) && !hasLivingHome(parent));
  };
  const hasLivingHome = ({ id }) => isLiving(stored.get(id)) && !isOrphan(stored.get(id));
  const settled = (record) => {
    if (!isOrphan(record)) return record;
    // The stamp is the device's, so that the device takes this copy in place of its own.
    if (hasLivingHome(record)) return { ...stored.get(record.id), updatedAt: record.updatedAt };
    return tombstoneOf(record, record.updatedAt, now);
  };

  const won = [...winners.values()];
  return {
    accepted: won.map(settled),
    orphans: won.filter(isOrphan),
    addedCount,
    refused,
  };
}
