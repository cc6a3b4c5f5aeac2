import { writeExport } from '../../../core/export';
import { photoIdIn } from '../../../core/photos';
import { exportSource } from '../../db/exportSource';
import { waitingPhotos } from '../../db/photoFiles';
import { selectToday } from '../selectors/days';

/** Reads the device's own database, so it works offline and includes what hasn't been sent. */
export const exportData =
  () =>
  (dispatch, getState, { current, files, clock }) => {
    const { user, entitlement } = getState().session;
    return files.shareJson(`furlong-${selectToday(getState())}.json`, (write) =>
      current.account.db.run(async (sql) => {
        const waiting = await waitingPhotos(sql);
        const uploadStateOf = (path) => waiting[photoIdIn(path)] ?? 'uploaded';
        await writeExport({
          source: exportSource(sql),
          user,
          entitlement,
          now: clock.now(),
          write,
          uploadStateOf,
        });
      }),
    );
  };
