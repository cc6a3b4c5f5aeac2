import { readDeviceValues } from '../db/device';
import { queueEverything } from '../db/queue';
import { savePulled } from '../db/write';

async function pageAfter(cursor, { db, api }) {
  try {
    return await api.pull(cursor);
  } catch (error) {
    if (error.code !== 'unknown_cursor') throw error;
    // The server was restored from a backup, and this device may hold what it lost.
    await db.run(queueEverything);
    return api.pull(null);
  }
}

export async function pull(round) {
  const { db, on } = round;
  let page = { cursor: (await db.run(readDeviceValues)).cursor, more: true };
  while (page.more) {
    page = await pageAfter(page.cursor, round);
    await on.serverTime(page.serverTime);
    if (page.changes.length === 0) continue;
    const changed = await db.run((sql) => savePulled(sql, page));
    on.page({ count: page.changes.length, changed });
  }
  await on.caughtUp();
}
