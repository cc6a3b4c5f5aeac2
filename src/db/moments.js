import { selectRecords } from './sql';

export const momentsPage = (sql, { offset, size }) =>
  selectRecords(
    sql,
    "living = 'moment' ORDER BY date DESC, body ->> 'createdAt' DESC, id LIMIT ? OFFSET ?",
    [size, offset],
  );

export async function hasMoment(sql, milestoneId) {
  const row = await sql.getFirstAsync(
    "SELECT 1 FROM records INDEXED BY moments_by_milestone WHERE living = 'moment' AND milestone_id = ?",
    [milestoneId],
  );
  return row !== null;
}
