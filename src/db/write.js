import { applyChange, inverseOf } from '../../core/changes';
import { deviceCopyWins } from '../../core/merge';
import { saveDeviceValues } from './device';
import { inTransaction, recordsById } from './sql';
import { settleStandings } from './standings';

// Every record reaches the database through `store`. Its triggers keep what is derived in step.

const store = (sql, records, { queued }) =>
  sql.runAsync(
    `INSERT INTO records (id, body, queued) SELECT value ->> 'id', value, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET body = excluded.body, queued = excluded.queued`,
    [Number(queued), JSON.stringify(records)],
  );

const storedCopiesOf = (sql, records) =>
  recordsById(
    sql,
    records.map(({ id }) => id),
  );

const milestoneIdOf = (record) => (record.type === 'milestone' ? record.id : record.milestoneId);

/** Applies and queues the user's own changes, all or none. `undo` holds the changes that reverse them. */
export async function saveEdits(sql, changes, now) {
  const before = await storedCopiesOf(
    sql,
    changes.map(({ record }) => record),
  );
  const records = changes.map((change) => applyChange(change, before.get(change.record.id), now));
  const standings = await inTransaction(sql, async () => {
    await store(sql, records, { queued: true });
    return settleStandings(sql, [...before.values(), ...records].map(milestoneIdOf));
  });
  return {
    records,
    standings,
    undo: changes.map((change) => inverseOf(change, before.get(change.record.id))),
  };
}

/**
 * Stores a pulled page with its cursor, and says whether it changed anything. A copy that wins over
 * the local one, or equals it, takes its id out of the queue. Standings settle when next read.
 */
export async function savePulled(sql, { changes, cursor }) {
  const local = await storedCopiesOf(sql, changes);
  const winners = changes.filter((record) => !deviceCopyWins(local.get(record.id), record));
  await inTransaction(sql, async () => {
    await store(sql, winners, { queued: false });
    await saveDeviceValues(sql, { cursor });
  });
  return winners.some((record) => JSON.stringify(record) !== JSON.stringify(local.get(record.id)));
}
