import { applyChange, inverseOf } from '../../core/changes';
import { deviceCopyWins } from '../../core/merge';
import { saveDeviceValues } from './device';
import { inTransaction, recordsById } from './sql';
import { settleStandings } from './standings';

const milestoneIdOf = (record) => (record.type === 'milestone' ? record.id : record.milestoneId);

const storedCopiesOf = (sql, records) =>
  recordsById(
    sql,
    records.map(({ id }) => id),
  );

/**
 * Every record reaches the database through here, within a transaction. Triggers keep what is
 * derived in step. Gives the standings of the milestones concerned.
 */
async function store(sql, records, { before, queued }) {
  await sql.runAsync(
    `INSERT INTO records (id, body, queued) SELECT value ->> 'id', value, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET body = excluded.body, queued = excluded.queued`,
    [Number(queued), JSON.stringify(records)],
  );
  return settleStandings(sql, [...before.values(), ...records].map(milestoneIdOf));
}

/** Applies and queues the user's own changes, all or none. `undo` holds the changes that reverse them. */
export async function saveEdits(sql, changes, now) {
  const before = await storedCopiesOf(
    sql,
    changes.map(({ record }) => record),
  );
  const records = changes.map((change) => applyChange(change, before.get(change.record.id), now));
  const standings = await inTransaction(sql, () => store(sql, records, { before, queued: true }));
  const undo = changes.map((change) => inverseOf(change, before.get(change.record.id)));
  return { records, standings, undo };
}

/**
 * Stores pulled records with their cursor, and says whether that changed anything. A copy that wins
 * over the local one, or equals it, takes its id out of the queue.
 */
export async function savePulled(sql, pulled, cursor) {
  const before = await storedCopiesOf(sql, pulled);
  const winners = pulled.filter((record) => !deviceCopyWins(before.get(record.id), record));
  await inTransaction(sql, async () => {
    await store(sql, winners, { before, queued: false });
    await saveDeviceValues(sql, { cursor });
  });
  return winners.some((record) => JSON.stringify(record) !== JSON.stringify(before.get(record.id)));
}
