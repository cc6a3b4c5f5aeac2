import { addDays, weekOf } from '../../core/days';
import { selectJson } from './sql';
import { settleStandings } from './standings';

// A late day-start hour or a flight west can turn today back this far.
const SPARE_DAYS = 2;

/**
 * What the app keeps in memory: the plan less its finished tasks, and the completions and skips
 * from this week on and in the week on show. Its size doesn't depend on the length of the history.
 */
export async function readWorkingSet(sql, { today, shownDay }) {
  const shownWeek = weekOf(shownDay ?? today);
  const records = await selectJson(
    sql,
    `WITH marks AS (
       SELECT body, action_id FROM records WHERE living IN ('completion', 'skip') AND date >= ?
       UNION
       SELECT body, action_id FROM records WHERE living IN ('completion', 'skip') AND date BETWEEN ? AND ?
     )
     SELECT body FROM records WHERE living IN ('vision', 'photo', 'note', 'milestone', 'setting')
     UNION ALL SELECT body FROM records INDEXED BY actions_by_state WHERE living = 'action' AND finished = 0
     UNION ALL SELECT body FROM records WHERE finished AND id IN (SELECT action_id FROM marks)
     UNION ALL SELECT body FROM marks`,
    [weekOf(addDays(today, -SPARE_DAYS)), shownWeek, addDays(shownWeek, 6)],
  );
  const milestoneIds = records.filter(({ type }) => type === 'milestone').map(({ id }) => id);
  return { records, standings: await settleStandings(sql, milestoneIds) };
}
