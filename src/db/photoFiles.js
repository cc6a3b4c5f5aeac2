// One row for each photo whose file is on this device.

const REFERENCED = `'photos/' || id IN (
  SELECT coalesce(body ->> 'photoPath', '') FROM records WHERE living = 'moment'
  UNION ALL
  SELECT body ->> 'storagePath' FROM records
  WHERE living = 'photo' AND body ->> 'visionId' IN (SELECT id FROM records WHERE living = 'vision')
)`;

export const setUploadState = (sql, id, state) =>
  sql.runAsync('REPLACE INTO photo_files VALUES (?, ?)', [id, state]);

/** The upload states, by id, of saved photos that the server doesn't have. */
export async function waitingPhotos(sql) {
  const { all } = await sql.getFirstAsync(
    `SELECT json_group_object(id, upload_state) AS "all" FROM photo_files
     WHERE upload_state <> 'uploaded' AND ${REFERENCED}`,
  );
  return JSON.parse(all);
}

/** Gives the ids that it forgot, so that their files can go too. */
export async function forgetUnreferencedPhotos(sql) {
  const rows = await sql.getAllAsync(
    `DELETE FROM photo_files WHERE NOT ${REFERENCED} RETURNING id`,
  );
  return rows.map(({ id }) => id);
}
