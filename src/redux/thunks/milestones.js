import { bench } from '../../../core/bench';
import { patch, put, saveEdited } from '../../../core/changes';
import { saveEntry } from '../../../core/entries';
import { newVision } from '../../../core/visions';
import {
  selectMilestone,
  selectRunningHabitsOf,
  selectVision,
  selectVisionList,
} from '../selectors/plan';
import { restateSkips } from './actions';
import { edit, stillThere } from './edit';

/** With no `visionId`, a vision is made on the way. The habits of `takesHabitsOf` move to it. */
export const addMilestone = (id, { visionTitle, ...fields }, takesHabitsOf) =>
  edit(async ({ state, sql, today, newId }) => {
    const habits = selectRunningHabitsOf(state, takesHabitsOf);
    const vision = fields.visionId
      ? stillThere(selectVision(state, fields.visionId))
      : { ...newVision(newId(), selectVisionList(state)), title: visionTitle };
    return [
      ...(fields.visionId ? [] : [put(vision)]),
      put({ type: 'milestone', id, startDate: today, ...fields, visionId: vision.id }),
      ...(await restateSkips(sql, habits)),
      ...habits.map((habit) => patch(habit, { milestoneId: id })),
    ];
  });

export const changeMilestone = (original, fields) => edit(() => saveEdited(original, fields));

export const benchHabitsOf = (milestoneId) =>
  edit(({ state, today }) =>
    selectRunningHabitsOf(state, milestoneId).flatMap((habit) => bench(habit, today)),
  );

export const logProgress = (entry) =>
  edit(({ state, today }) => {
    stillThere(selectMilestone(state, entry.milestoneId));
    return saveEntry({ ...entry, today });
  });
