import pLimit from 'p-limit';
import { migrate } from './migrate';

export const databaseNameOf = (userId) => `${userId}.db`;

/**
 * Opens a user's database. Its one connection sits behind one queue: `run(work)` lends it to `work`
 * alone, since a transaction would absorb any statement sent beside it.
 */
export async function openDatabase(sqlite, userId) {
  const sql = await sqlite.open(databaseNameOf(userId));
  // `synchronous` stays FULL: an edit that hasn't synced exists nowhere else.
  await sql.execAsync(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_mode = WAL;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -48000;
  `);
  await migrate(sql);

  const queue = pLimit(1);
  return { run: (work) => queue(work, sql), close: () => queue(() => sql.closeAsync()) };
}
