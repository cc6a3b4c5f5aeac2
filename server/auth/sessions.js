import { hash, randomBytes } from 'node:crypto';

const IDLE_DAYS = 365;

const hashOf = (token) => hash('sha256', token, 'buffer');

export async function startSession(sql, userId) {
  const token = randomBytes(32).toString('base64url');
  await sql.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashOf(token),
    userId,
  ]);
  return token;
}

/** The entitlement's row comes along, which spares each push a query. */
export async function resumeSession(sql, token) {
  const {
    rows: [row],
  } = await sql.query({
    name: 'resumeSession',
    text: `SELECT user_id, last_used_on < current_date AS is_first_today,
             store, subscription_id, terms, checked_at
           FROM sessions LEFT JOIN entitlements USING (user_id)
           WHERE token_hash = $1`,
    values: [hashOf(token)],
  });
  if (row?.is_first_today) {
    await sql.query('UPDATE sessions SET last_used_on = current_date WHERE token_hash = $1', [
      hashOf(token),
    ]);
  }
  return row && { userId: row.user_id, entitlementRow: row.store ? row : undefined };
}

export const endSession = (sql, token) =>
  sql.query('DELETE FROM sessions WHERE token_hash = $1', [hashOf(token)]);

export const endIdleSessions = (sql) =>
  sql.query('DELETE FROM sessions WHERE last_used_on < current_date - $1::integer', [IDLE_DAYS]);
