import { blockOf } from '../../core/daySets';
import { completionId } from '../../core/ids';
import { compareEntries } from '../../core/progress';
import { isLiving } from '../../core/records';
import { recordsById, selectJson, selectRecords } from './sql';

/**
 * About `size` of a milestone's entries from before a day, newest first, each with its action's
 * title. A page ends with a whole day, since a day's entries are ordered together.
 */
export async function logPage(sql, milestoneId, { before, size }) {
  const rows = await selectJson(
    sql,
    `WITH earlier AS NOT MATERIALIZED (SELECT * FROM progress_entries WHERE milestone_id = ? AND date < ?)
     SELECT json_object(
       'entry', json(body),
       'actionTitle', (SELECT body ->> 'title' FROM records WHERE id = earlier.action_id)
     ) AS body
     FROM earlier WHERE date >= (SELECT min(date) FROM (SELECT date FROM earlier ORDER BY date DESC LIMIT ?))`,
    [milestoneId, before, size],
  );
  return rows.sort((a, b) => compareEntries(b.entry, a.entry));
}

const ACTIONS_OF =
  "FROM records INDEXED BY actions_by_state WHERE living = 'action' AND milestone_id = ?";

export const tasksOf = (sql, milestoneId) =>
  selectJson(sql, `SELECT body ${ACTIONS_OF} AND finished IN (0, 1) AND body ->> 'kind' = 'task'`, [
    milestoneId,
  ]);

/** The newest of a milestone's done tasks, each as `{task, completion}`. */
export async function finishedTasksOf(sql, milestoneId, limit) {
  const tasks = await selectJson(
    sql,
    `SELECT body ${ACTIONS_OF} AND finished = 1 ORDER BY rowid DESC LIMIT ?`,
    [milestoneId, limit],
  );
  const completions = await recordsById(
    sql,
    tasks.map((task) => completionId(task)),
  );
  return tasks
    .map((task) => ({ task, completion: completions.get(completionId(task)) }))
    .filter(({ completion }) => isLiving(completion));
}

export async function countFinishedTasks(sql, milestoneId) {
  return (
    await sql.getFirstAsync(`SELECT count(*) AS count ${ACTIONS_OF} AND finished = 1`, [
      milestoneId,
    ])
  ).count;
}

export const skipsOf = (sql, actions) =>
  selectRecords(sql, "living = 'skip' AND action_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(actions.map(({ id }) => id)),
  ]);

export const findLiving = async (sql, id) =>
  (await selectRecords(sql, 'id = ? AND living IS NOT NULL', [id]))[0];

/** For each action, the last day that it was done under any of the milestones. */
export const lastDaysDoneUnder = (sql, milestoneIds) =>
  sql.getAllAsync(
    `SELECT action_id AS actionId, max(date) AS lastDay FROM records
     WHERE living = 'completion' AND milestone_id IN (SELECT value FROM json_each(?))
     GROUP BY action_id`,
    [JSON.stringify(milestoneIds)],
  );

/** The days of completions and skips, packed, from about a day on; or all of them. */
export function daySetsFrom(sql, day) {
  const source = day
    ? `day_sets INDEXED BY day_sets_by_block WHERE block >= ${blockOf(day)}`
    : 'day_sets';
  return selectJson(
    sql,
    `SELECT json_object(
       'actionId', action_id, 'type', type, 'milestoneId', milestone_id, 'days', json_group_object(block, bits)
     ) AS body
     FROM ${source} GROUP BY action_id, type, milestone_id`,
  );
}
