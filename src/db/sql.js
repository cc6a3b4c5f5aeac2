export async function inTransaction(sql, work) {
  let result;
  await sql.withTransactionAsync(async () => {
    result = await work();
  });
  return result;
}

/** Parses a query's one column, `body`. Rows cross from SQLite as one text, which is far quicker. */
export async function selectJson(sql, query, params = []) {
  const { list } = await sql.getFirstAsync(
    `SELECT group_concat(body) AS list FROM (${query})`,
    params,
  );
  return JSON.parse(`[${list ?? ''}]`);
}

export const selectRecords = (sql, condition, params) =>
  selectJson(sql, `SELECT body FROM records WHERE ${condition}`, params);

/** A map of the stored records with these ids, tombstones included. */
export async function recordsById(sql, ids) {
  const stored = await selectRecords(sql, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  return new Map(stored.map((record) => [record.id, record]));
}
