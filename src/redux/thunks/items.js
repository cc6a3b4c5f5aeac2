import { bench, restore } from '../../../core/bench';
import { remove } from '../../../core/changes';
import { removeWithHistory } from '../../../core/milestones';
import { findLiving, lastDaysDoneUnder } from '../../db/history';
import { selectAction, selectMilestonesOf } from '../selectors/plan';
import { edit, stillThere } from './edit';

// What can be done to more than one type of record.

const editStored = (rule) => (item) =>
  edit(async ({ sql, today }) => rule(stillThere(await findLiving(sql, item.id)), today));

export const benchItem = editStored(bench);

export const restoreItem = editStored(restore);

/** For an entry, a completion or a moment. */
export const deleteRecord = (record) => edit(() => [remove(record)]);

/** For a vision or a milestone. */
export const deleteWithContents = (item) =>
  edit(async ({ state, sql }) => {
    const milestoneIds = (item.type === 'vision' ? selectMilestonesOf(state, item.id) : [item]).map(
      ({ id }) => id,
    );
    const movedHabits = (await lastDaysDoneUnder(sql, milestoneIds))
      .map(({ actionId, lastDay }) => ({ habit: selectAction(state, actionId), lastDay }))
      .filter(({ habit }) => habit?.kind === 'habit' && !milestoneIds.includes(habit.milestoneId));
    return removeWithHistory(item, movedHabits);
  });
