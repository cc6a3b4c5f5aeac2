import { EditRefused, put, remove, saveEdited, touchedFields } from '../../../core/changes';
import { completionId } from '../../../core/ids';
import { targetFollowingTasks } from '../../../core/milestones';
import { moveInOrder, nextSortOrder } from '../../../core/order';
import { withRepeat } from '../../../core/schedule';
import { joinBreaks } from '../../../core/skips';
import { monthlyCopies } from '../../../core/tasks';
import { findLiving, skipsOf, tasksOf } from '../../db/history';
import { prompted } from '../events';
import { selectArrangement, selectSkips } from '../selectors/days';
import { selectActionList, selectMilestone } from '../selectors/plan';
import { remember } from './device';
import { edit, stillThere } from './edit';

const isDoneTask = async (sql, action) =>
  action.kind === 'task' && Boolean(await findLiving(sql, completionId(action)));

/** The offer to move a target that its tasks add up to, as a task is added (1) or deleted (-1). */
async function targetOffer({ state, sql }, { kind, milestoneId, contribution }, sign) {
  if (kind !== 'task') return null;
  const contributions = (await tasksOf(sql, milestoneId)).map((task) => task.contribution);
  const targetValue = targetFollowingTasks(
    selectMilestone(state, milestoneId),
    contributions,
    sign * contribution,
  );
  return targetValue === null ? null : prompted({ kind: 'moveTarget', milestoneId, targetValue });
}

export const addAction = (id, fields) => async (dispatch) => {
  let offer;
  await dispatch(remember({ lastMilestoneId: fields.milestoneId }));
  const undo = await dispatch(
    edit(async ({ state, sql }) => {
      stillThere(selectMilestone(state, fields.milestoneId));
      offer = await targetOffer({ state, sql }, fields, 1);
      const action = {
        type: 'action',
        id,
        sortOrder: nextSortOrder(selectActionList(state)),
        ...fields,
      };
      return [put(action), ...joinBreaks(action, selectSkips(state))];
    }),
  );
  if (offer) dispatch(offer);
  return undo;
};

/** For actions that move: if another device deletes their old milestone, the server buries their skips. */
export const restateSkips = async (sql, actions) => (await skipsOf(sql, actions)).map(put);

export const changeAction = (original, fields) =>
  edit(async ({ state, sql, today }) => {
    const stored = (await findLiving(sql, original.id)) ?? original;
    const touched = touchedFields(original, fields);
    stillThere(selectMilestone(state, touched.milestoneId ?? stored.milestoneId));
    if (touched.milestoneId && (await isDoneTask(sql, stored)))
      throw new EditRefused('doneTaskStays');
    return [
      ...saveEdited(stored, {
        ...touched,
        ...(touched.repeat && withRepeat(stored, touched.repeat, today)),
      }),
      ...(touched.milestoneId ? await restateSkips(sql, [stored]) : []),
    ];
  });

export const deleteAction = (action) => async (dispatch) => {
  let offer;
  const undo = await dispatch(
    edit(async ({ state, sql }) => {
      // A done task leaves its progress behind, so the target still adds up.
      if (!(await isDoneTask(sql, action))) offer = await targetOffer({ state, sql }, action, -1);
      // The server would bury the skips anyway. Removed here, they come back with Undo.
      return [action, ...(await skipsOf(sql, [action]))].map(remove);
    }),
  );
  if (offer) dispatch(offer);
  return undo;
};

export const copyTaskMonthly = (task) =>
  edit(async ({ state, sql, newId }) => {
    const { deadline } = stillThere(selectMilestone(state, task.milestoneId));
    return monthlyCopies(task, deadline, await tasksOf(sql, task.milestoneId)).map((copy) =>
      put({ ...copy, id: newId() }),
    );
  });

export const moveAction = (actionId, step) =>
  edit(({ state }) =>
    Object.values(selectArrangement(state)).flatMap((group) => moveInOrder(group, actionId, step)),
  );
