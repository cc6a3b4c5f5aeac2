import { photoIdOf } from '../../core/photos.js';
import { isLiving, PARENT_TYPES, parentIdOf } from '../../core/records.js';

// The statements of a push. Each runs under the user's row lock, so sequence numbers are committed
// in the order that they are taken.

export async function findRecords(sql, userId, ids) {
  // One probe of the key for each id, whatever the planner believes about the account's size.
  const { rows } = await sql.query(
    `SELECT body FROM unnest($2::uuid[]) AS wanted (id),
       LATERAL (SELECT body FROM records WHERE user_id = $1 AND id = wanted.id LIMIT 1) AS found`,
    [userId, ids],
  );
  return rows.map(({ body }) => JSON.parse(body));
}

export function saveRecords(sql, userId, records, addedCount) {
  return sql.query({
    name: 'saveRecords',
    text: `
      WITH counter AS (
        UPDATE users SET last_seq = last_seq + $2, record_count = record_count + $3
        WHERE id = $1 RETURNING last_seq
      ), push AS (
        INSERT INTO pushes (user_id, last_seq) SELECT $1, last_seq FROM counter
      )
      INSERT INTO records (user_id, id, seq, updated_at, parent_id, photo_id, deleted, type, body)
      SELECT $1, id, last_seq - $2 + place, updated_at, parent_id, photo_id, deleted, type, body
      FROM counter, unnest($4::uuid[], $5::bigint[], $6::uuid[], $7::uuid[], $8::boolean[], $9::text[],
          string_to_array($10, e'\\n'))
        WITH ORDINALITY AS change (id, updated_at, parent_id, photo_id, deleted, type, body, place)
      ON CONFLICT (user_id, id) DO UPDATE SET
        seq = excluded.seq, updated_at = excluded.updated_at, parent_id = excluded.parent_id,
        photo_id = excluded.photo_id, deleted = excluded.deleted, body = excluded.body`,
    values: [
      userId,
      records.length,
      addedCount,
      records.map((record) => record.id),
      records.map((record) => record.updatedAt),
      records.map(parentIdOf),
      records.map(photoIdOf),
      records.map((record) => !isLiving(record)),
      records.map((record) => record.type),
      // One to a line, since JSON has no raw line breaks and an array would escape every quote.
      records.map((record) => JSON.stringify(record)).join('\n'),
    ],
  });
}

/**
 * Turns all that is stored under the given records into tombstones, and gives the ids of the photos
 * among it. Each keeps its stamp, so that a later move to a living parent still wins.
 */
export async function buryDescendants(sql, userId, parents, now) {
  const { rows } = await sql.query(
    `WITH RECURSIVE family (id, type) AS (
       SELECT * FROM unnest($2::uuid[], $3::text[])
       UNION
       SELECT child.* FROM family,
         LATERAL (SELECT id, type FROM records WHERE user_id = $1 AND parent_id = family.id OFFSET 0) AS child
       WHERE family.type = ANY ($5)
     ), descendants AS (
       SELECT id, row_number() OVER () AS place FROM family WHERE id <> ALL ($2)
     ), counter AS (
       UPDATE users SET last_seq = last_seq + (SELECT count(*) FROM descendants)
       WHERE id = $1 AND EXISTS (SELECT FROM descendants) RETURNING last_seq
     ), push AS (
       INSERT INTO pushes (user_id, last_seq) SELECT $1, last_seq FROM counter
     ), buried AS (
       UPDATE records SET
         seq = last_seq + 1 - place, parent_id = NULL, photo_id = NULL, deleted = true,
         body = json_build_object('type', type, 'id', records.id, 'updatedAt', updated_at, 'deletedAt', $4::bigint)
       FROM descendants, counter WHERE user_id = $1 AND records.id = descendants.id
     )
     SELECT photo_id FROM records JOIN family USING (id)
     WHERE user_id = $1 AND family.type = 'photo' AND photo_id IS NOT NULL`,
    [userId, parents.map(({ id }) => id), parents.map(({ type }) => type), now, PARENT_TYPES],
  );
  return rows.map((row) => row.photo_id);
}
