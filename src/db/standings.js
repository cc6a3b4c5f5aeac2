import { dailyStandings, openingStanding } from '../../core/progress';
import { selectJson } from './sql';

/**
 * Gives the milestones' present standings, by id. A write drops the stored standings from its day
 * on, so this works out only the days after the last that is left: for a tick, just today.
 */
export async function settleStandings(sql, milestoneIds) {
  const unsettled = await selectJson(
    sql,
    `SELECT json_object(
       'milestone', json(milestone.body),
       'last', json(last.body),
       'entries', (SELECT json_group_array(json(body)) FROM progress_entries
                   WHERE milestone_id = milestone.id AND date > coalesce(last.date, ''))
     ) AS body
     FROM json_each(?) AS wanted
     CROSS JOIN records AS milestone ON milestone.id = wanted.value AND milestone.living = 'milestone'
     LEFT JOIN standings AS last ON last.milestone_id = milestone.id
       AND last.date = (SELECT max(date) FROM standings WHERE milestone_id = milestone.id)`,
    [JSON.stringify([...new Set(milestoneIds)])],
  );

  const present = {};
  const rows = unsettled.flatMap(({ milestone, last, entries }) => {
    const from = last ?? openingStanding(milestone);
    const added = dailyStandings(milestone, entries, from);
    present[milestone.id] = added.at(-1) ?? from;
    return added.map((standing) => [milestone.id, standing.day, standing]);
  });
  if (rows.length > 0) {
    await sql.runAsync(
      'INSERT INTO standings SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)',
      [JSON.stringify(rows)],
    );
  }
  return present;
}

/** For each day, the newest standing on or before it, or null. */
export const standingsOn = (sql, milestoneId, days) =>
  selectJson(
    sql,
    `SELECT coalesce(
       (SELECT body FROM standings WHERE milestone_id = ? AND date <= day.value ORDER BY date DESC LIMIT 1), 'null'
     ) AS body FROM json_each(?) AS day`,
    [milestoneId, JSON.stringify(days)],
  );
