import { createSelector } from '@reduxjs/toolkit';
import { agendaFor, inGroups } from '../../../core/agenda';
import { daysOfWeek, weekOf } from '../../../core/days';
import { completionFor, indexMarks } from '../../../core/marks';
import { isDue, timesDoneIn } from '../../../core/schedule';
import { nextBreak } from '../../../core/skips';
import { byDueDate } from '../../../core/tasks';
import { selectActionList, selectActions, selectActiveActions, selectMilestones } from './plan';

export const selectToday = (state) => state.calendar.today;

export const selectShownDay = (state) => state.calendar.shownDay ?? state.calendar.today;

export const selectSkips = createSelector(
  [(state) => state.records.skip, selectActions],
  (skips, actions) => Object.values(skips).filter((skip) => skip.actionId in actions),
);

export const selectMarksOf = createSelector(
  [(state) => state.records.completion, selectSkips, selectMilestones],
  (completions, skips, milestones) =>
    indexMarks(
      Object.values(completions).filter((completion) => completion.milestoneId in milestones),
      skips,
    ),
);

export const selectCompletion = (state, action, day) =>
  completionFor(action, selectMarksOf(state)(action.id), day ?? selectToday(state));

export const selectIsDueToday = (state, action) =>
  isDue(action, selectMarksOf(state)(action.id), selectToday(state));

const selectWeekAround = createSelector([(_, day) => day], (day) => daysOfWeek(weekOf(day)));

export const selectTimesDoneInWeek = (state, actionId, day) =>
  timesDoneIn(selectMarksOf(state)(actionId), selectWeekAround(state, day));

export const selectAgenda = createSelector(
  [selectShownDay, selectToday, selectActionList, selectActiveActions, selectMarksOf],
  (day, today, actions, active, marksOf) => agendaFor({ day, today, actions, active, marksOf }),
);

/** Unbenched habits, and unbenched tasks that aren't done. */
const selectOpenActions = createSelector([selectActiveActions, selectMarksOf], (actions, marksOf) =>
  actions.filter((action) => action.kind === 'habit' || !completionFor(action, marksOf(action.id))),
);

export const selectArrangement = createSelector([selectOpenActions], inGroups);

/** What "Log something" offers: all that could be done on the day on show, and isn't listed there. */
export const selectUnlistedActions = createSelector(
  [selectOpenActions, selectAgenda],
  (actions, agenda) => {
    const listed = new Set([...agenda.datedTasks, ...agenda.undatedTasks, ...agenda.habits]);
    const { habits, undatedTasks, datedTasks } = inGroups(
      actions.filter((action) => !listed.has(action)),
    );
    return [...habits, ...undatedTasks, ...datedTasks.sort(byDueDate)];
  },
);

export const selectBreak = createSelector([selectSkips, selectToday], nextBreak);
