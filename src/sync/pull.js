import { readDeviceValues } from '../db/device';
import { queueEverything } from '../db/queue';
import { savePulled } from '../db/write';

// Each commit rewrites much of the index of ids, so a long pull saves more pages at a time.
const worthHolding = (savedCount) => Math.min(savedCount / 8, 25_000);

async function catchUp({ db, api, on }) {
  let page = { cursor: (await db.run(readDeviceValues)).cursor, more: true };
  let unsaved = [];
  let savedCount = 0;
  while (page.more) {
    page = await api.pull(page.cursor);
    await on.serverTime(page.serverTime);
    unsaved = unsaved.concat(page.changes);
    if (unsaved.length <= (page.more ? worthHolding(savedCount) : 0)) continue;

    const changed = await db.run((sql) => savePulled(sql, unsaved, page.cursor));
    on.page({ count: unsaved.length, changed });
    savedCount += unsaved.length;
    unsaved = [];
  }
  await on.caughtUp();
}

export async function pull(round) {
  try {
    await catchUp(round);
  } catch (error) {
    if (error.code !== 'unknown_cursor') throw error;
    // The server was restored from a backup, and this device may hold what it lost.
    await round.db.run(queueEverything);
    await catchUp(round);
  }
}
