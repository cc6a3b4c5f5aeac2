const PAGE = 1000;

/** A user's records for `writeExport`, read through cursors in the transaction `sql`. */
export function exportSource(sql, userId) {
  async function eachPageWhere(condition, value, visit) {
    await sql.query(
      `DECLARE pages NO SCROLL CURSOR FOR SELECT body FROM records WHERE user_id = $1 AND ${condition}`,
      [userId, value],
    );
    for (;;) {
      const { rows } = await sql.query(`FETCH ${PAGE} FROM pages`);
      if (rows.length > 0) await visit(rows.map(({ body }) => JSON.parse(body)));
      if (rows.length < PAGE) break;
    }
    await sql.query('CLOSE pages');
  }

  return {
    eachPage: (type, visit) => eachPageWhere('type = $2 AND NOT deleted', type, visit),
    eachEntryPage: (milestoneId, visit) =>
      eachPageWhere(
        "parent_id = $2 AND type IN ('completion', 'entry') ORDER BY body::json ->> 'date' COLLATE \"C\"",
        milestoneId,
        visit,
      ),
  };
}
