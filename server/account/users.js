import { notSignedIn } from '../errors.js';

const USER =
  'id, google_sub AS "googleSub", display_name AS "displayName", created_at AS "createdAt"';

export async function findOrCreateUser(sql, googleSub, displayName) {
  const { rows } = await sql.query(
    `INSERT INTO users (google_sub, display_name) VALUES ($1, $2)
     ON CONFLICT (google_sub) DO UPDATE SET display_name = excluded.display_name
     RETURNING ${USER}`,
    [googleSub, displayName],
  );
  return rows[0];
}

export async function findUser(sql, userId) {
  const { rows } = await sql.query(`SELECT ${USER} FROM users WHERE id = $1`, [userId]);
  return rows[0];
}

/** Makes a user's writes take turns, and stops any that would follow the account's deletion. */
export async function lockUser(sql, userId) {
  const {
    rows: [user],
  } = await sql.query({
    name: 'lockUser',
    text: 'SELECT record_count FROM users WHERE id = $1 FOR NO KEY UPDATE',
    values: [userId],
  });
  if (!user) throw notSignedIn();
  return { recordCount: user.record_count };
}

export async function deleteUser(sql, userId) {
  await sql.query('DELETE FROM records WHERE user_id = $1', [userId]);
  await sql.query('DELETE FROM pushes WHERE user_id = $1', [userId]);
  await sql.query('DELETE FROM users WHERE id = $1', [userId]);
}
