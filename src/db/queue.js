import { saveDeviceValues } from './device';
import { inTransaction, selectRecords } from './sql';

export const queuedRecords = (sql, { except, limit }) =>
  selectRecords(
    sql,
    'queued AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY send_order, date LIMIT ?',
    [JSON.stringify(except), limit],
  );

export async function countQueued(sql) {
  return (await sql.getFirstAsync('SELECT count(*) AS count FROM records WHERE queued')).count;
}

/** For a server that has lost some of what it was sent. */
export const queueEverything = (sql) =>
  inTransaction(sql, async () => {
    await sql.execAsync(
      "UPDATE records SET queued = 1; UPDATE photo_files SET upload_state = 'pending'",
    );
    await saveDeviceValues(sql, { cursor: null });
  });
