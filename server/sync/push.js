import { mergePush } from '../../core/merge.js';
import { photoIdOf } from '../../core/photos.js';
import { isLiving, PARENT_TYPES } from '../../core/records.js';
import { lockUser } from '../account/users.js';
import { MAX_RECORDS } from '../limits.js';
import { deleteUnreferencedPhotos } from '../photos/photos.js';
import { buryDescendants, findRecords, saveRecords } from './records.js';

/** Stores a push within the transaction `sql`, and gives what was refused. */
export async function push(sql, userId, changes) {
  const { recordCount } = await lockUser(sql, userId);
  const now = Date.now();
  const { accepted, orphans, addedCount, refused } = await mergePush(changes, {
    find: (ids) => findRecords(sql, userId, ids),
    room: MAX_RECORDS - recordCount,
    now,
  });
  if (accepted.length > 0) await saveRecords(sql, userId, accepted, addedCount);

  const deletedParents = accepted.filter(
    (record) => !isLiving(record) && PARENT_TYPES.includes(record.type),
  );
  const photoIds = orphans.map(photoIdOf).filter(Boolean);
  if (deletedParents.length > 0)
    photoIds.push(...(await buryDescendants(sql, userId, deletedParents, now)));
  if (photoIds.length > 0) await deleteUnreferencedPhotos(sql, userId, photoIds);
  return refused;
}
