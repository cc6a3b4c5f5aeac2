import { daysOfWeek, weekOf } from './days.js';
import { hasDaysToSpare, isDue, isWanted } from './schedule.js';

/** The groups that a day lists, in their order. */
export function inGroups(actions) {
  const tasks = actions.filter((action) => action.kind === 'task');
  return {
    datedTasks: tasks.filter((task) => task.dueDate),
    undatedTasks: tasks.filter((task) => !task.dueDate),
    habits: actions.filter((action) => action.kind === 'habit'),
  };
}

function wasPutOff(action, marks, day, week) {
  const skip = marks.skipped.get(day);
  if (!skip || skip.onBreak) return false;
  if (action.kind === 'habit') return isWanted(action, marks, day, week);
  return marks.done.size === 0 && !isDue(action, marks, day);
}

/**
 * What a day lists. Today has what is due and what was ticked; an earlier day has only what was
 * done, benched since or not; a later day has what falls on it.
 */
export function agendaFor({ day, today, actions, active, marksOf }) {
  const week = daysOfWeek(weekOf(day));
  const due = (action) => isDue(action, marksOf(action.id), day, week);
  const done = (action) => marksOf(action.id).done.has(day);
  const canWait = (action) =>
    action.kind === 'habit' && hasDaysToSpare(action, marksOf(action.id), day, week);

  const listFor = () => {
    if (day < today) return actions.filter(done);
    const belongs = (action) => day === today || action.kind === 'habit' || action.dueDate === day;
    return active.filter((action) => done(action) || (belongs(action) && due(action)));
  };

  const listed = listFor();
  const isToday = day === today;
  return {
    ...inGroups(listed),
    done: listed.filter(done),
    putOff: isToday
      ? active.filter((action) => wasPutOff(action, marksOf(action.id), day, week))
      : [],
    allDone:
      isToday && listed.length > 0 && listed.every((action) => done(action) || canWait(action)),
  };
}
