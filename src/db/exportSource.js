const PAGE = 2000;

/** The device's records, for `writeExport`. */
export function exportSource(sql) {
  async function eachPageWhere(condition, value, visit) {
    let last = { date: '', rowid: 0 };
    while (last) {
      const rows = await sql.getAllAsync(
        `SELECT body, date, rowid FROM records WHERE ${condition} AND (date, rowid) > (?, ?)
         ORDER BY date, rowid LIMIT ${PAGE}`,
        [value, last.date, last.rowid],
      );
      if (rows.length > 0) await visit(rows.map(({ body }) => JSON.parse(body)));
      last = rows[PAGE - 1];
    }
  }

  return {
    eachPage: (type, visit) => eachPageWhere('living = ?', type, visit),
    eachEntryPage: (milestoneId, visit) =>
      eachPageWhere('moves AND milestone_id = ?', milestoneId, visit),
  };
}
