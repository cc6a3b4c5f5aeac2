import { isFinal, isLiving, problemWith, tombstoneOf } from './records.js';

// A user's edit is a list of changes. Rules describe them; the device's write path applies them.

export const put = (record) => ({ kind: 'put', record });

/** Touches only the given fields, so that it keeps what another device did to the rest. */
export const patch = (record, fields) => ({ kind: 'patch', record, fields });

export const remove = (record) => ({ kind: 'remove', record });

// An empty field, null and a missing field all mean nothing.
const textOf = (value) => JSON.stringify(value === '' ? null : (value ?? null));

/** The fields that differ from the copy that an editor opened with. */
export function touchedFields(original, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => textOf(value) !== textOf(original[name])),
  );
}

/** What an editor saves: a new record, or what its user changed in the one that it opened with. */
export function saveEdited(original, fields, whenNew) {
  if (!original) return [put({ ...whenNew, ...fields })];
  const touched = touchedFields(original, fields);
  return Object.keys(touched).length > 0 ? [patch(original, touched)] : [];
}

/** An edit that can't be made, for a reason that the user can be told. */
export class EditRefused extends Error {
  constructor(reason, detail = reason) {
    super(detail);
    this.reason = reason;
  }
}

function changed({ kind, record, fields }, stored, now) {
  // Past the last stamp, so that an edit wins even over a copy from a clock that ran ahead.
  const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  if (kind === 'remove') return tombstoneOf(record, updatedAt);
  if (kind === 'put') return { createdAt: now, ...record, updatedAt };
  if (isFinal(stored)) throw new EditRefused('gone');
  // Saving what another device has just deleted states it again, as it would have offline.
  return { ...(isLiving(stored) ? stored : record), ...fields, updatedAt };
}

/** The record to store, given the copy stored now, if any. */
export function applyChange(change, stored, now) {
  const record = changed(change, stored, now);
  const problem = problemWith(record);
  if (problem) throw new EditRefused('invalid', problem);
  return record;
}

/** The change that undoes this one. */
export function inverseOf({ kind, record, fields }, stored) {
  if (!isLiving(stored)) return remove(record);
  if (kind !== 'patch') return put(stored);
  const before = Object.keys(fields).map((name) => [name, stored[name] ?? null]);
  return patch(stored, Object.fromEntries(before));
}
