import { lockUser } from '../account/users.js';
import { tooLarge } from '../errors.js';
import { MAX_PHOTOS } from '../limits.js';

// A photo's record may be on its way, or come back through Undo.
const UNREFERENCED_DAYS = 30;

const IS_REFERENCED =
  'EXISTS (SELECT FROM records WHERE user_id = photos.user_id AND photo_id = photos.id)';

export async function savePhoto(sql, userId, id, jpeg) {
  await lockUser(sql, userId);
  const { rows } = await sql.query('SELECT count(*) FROM photos WHERE user_id = $1 AND id <> $2', [
    userId,
    id,
  ]);
  if (Number(rows[0].count) >= MAX_PHOTOS)
    throw tooLarge(`An account holds at most ${MAX_PHOTOS} photos.`);
  await sql.query(
    'INSERT INTO photos (user_id, id, jpeg) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, id, jpeg],
  );
}

export async function findPhoto(sql, userId, id) {
  const { rows } = await sql.query('SELECT jpeg FROM photos WHERE user_id = $1 AND id = $2', [
    userId,
    id,
  ]);
  return rows[0]?.jpeg;
}

export const deleteUnreferencedPhotos = (sql, userId, ids) =>
  sql.query(`DELETE FROM photos WHERE user_id = $1 AND id = ANY ($2) AND NOT ${IS_REFERENCED}`, [
    userId,
    ids,
  ]);

export async function sweepPhotos(sql) {
  await sql.query(
    `UPDATE photos SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN now() END
     WHERE (unreferenced_since IS NULL) <> ${IS_REFERENCED}`,
  );
  await sql.query(
    `DELETE FROM photos WHERE unreferenced_since < now() - make_interval(days => $1) AND NOT ${IS_REFERENCED}`,
    [UNREFERENCED_DAYS],
  );
}
