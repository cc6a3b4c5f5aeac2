export async function findEntitlementRow(sql, userId) {
  const { rows } = await sql.query('SELECT * FROM entitlements WHERE user_id = $1', [userId]);
  return rows[0];
}

export async function saveEntitlement(sql, userId, { store, subscriptionId, terms }) {
  const { rows } = await sql.query(
    `INSERT INTO entitlements (user_id, store, subscription_id, terms) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET store = $2, subscription_id = $3, terms = $4, checked_at = now()
     RETURNING *`,
    [userId, store, subscriptionId, terms],
  );
  return rows[0];
}

export const noteCheck = (sql, row, terms) =>
  sql.query(
    'UPDATE entitlements SET terms = coalesce($3, terms), checked_at = now() WHERE user_id = $1 AND subscription_id = $2',
    [row.user_id, row.subscription_id, terms],
  );

export const retireSubscription = (sql, store, subscriptionId) =>
  sql.query(
    `UPDATE entitlements SET terms = terms || '{"status": "expired"}' WHERE store = $1 AND subscription_id = $2`,
    [store, subscriptionId],
  );
