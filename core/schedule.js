import { addDays, daysBetween, daysOfWeek, latest, weekdayOf, weekOf } from './days.js';

/** The rule in force on a day: a new one applies from the day that it was saved. */
function repeatOn(habit, day) {
  return habit.pastRepeats?.find(({ until }) => day < until)?.repeat ?? habit.repeat;
}

/** The fields that give a habit a new rule from today, and keep the old one for the days before. */
export function withRepeat(habit, repeat, today) {
  const past = (habit.pastRepeats ?? []).filter(({ until }) => until < today);
  const ended = { until: today, repeat: repeatOn(habit, addDays(today, -1)) };
  return { repeat, pastRepeats: habit.startDate < today ? [...past, ended] : past };
}

/** N for an N-a-week habit, else null. */
export function weeklyCountOn(habit, day) {
  const repeat = repeatOn(habit, day);
  return repeat.type === 'timesPerWeek' ? repeat.count : null;
}

/** Whether the rule allows the day, whatever has been done or skipped. */
export function fallsOn(habit, day) {
  const repeat = repeatOn(habit, day);
  return (
    day >= habit.startDate && (repeat.type !== 'weekdays' || repeat.days.includes(weekdayOf(day)))
  );
}

export const timesDoneIn = (marks, days) => days.filter((day) => marks.done.has(day)).length;

/** Whether the habit wants doing on a day, leaving skips aside. `week` holds that week's days. */
export function isWanted(habit, marks, day, week = daysOfWeek(weekOf(day))) {
  if (!fallsOn(habit, day) || marks.done.has(day)) return false;
  const count = weeklyCountOn(habit, day);
  return count === null || timesDoneIn(marks, week) < count;
}

/** Whether a task or a habit is waiting to be done on a day. */
export function isDue(action, marks, day, week) {
  if (action.kind === 'habit') return !marks.skipped.has(day) && isWanted(action, marks, day, week);
  if (marks.done.size > 0) return false;
  return action.dueDate ? action.dueDate <= day : !marks.skipped.has(day);
}

/** Whether an N-a-week habit could rest on a day and still fill its week. */
export function hasDaysToSpare(habit, marks, day, week) {
  const count = weeklyCountOn(habit, day);
  if (count === null) return false;
  const daysAfter = week.filter((other) => other > day && isDue(habit, marks, other, week));
  return daysAfter.length >= count - timesDoneIn(marks, week);
}

function occurrencesInWeek(habit, marks, monday, first, last) {
  const week = daysOfWeek(monday);
  const open = week.filter((day) => day >= first && day <= last && isDue(habit, marks, day, week));
  const count = weeklyCountOn(habit, latest(monday, first)) ?? Infinity;
  return Math.max(0, Math.min(open.length, count - timesDoneIn(marks, week)));
}

/** How often a habit is still to be done from one day to another, both included. */
export function occurrencesBetween(habit, marks, from, last) {
  const first = latest(from, habit.startDate);
  const lastMarked = latest(first, ...marks.done.keys(), ...marks.skipped.keys());
  const lastWeek = weekOf(last);
  let total = 0;
  let monday = weekOf(first);
  while (monday <= lastWeek) {
    // Whole weeks with no marks are all alike, so a far deadline costs no more than a near one.
    const weeks = monday > lastMarked ? Math.max(1, daysBetween(monday, lastWeek) / 7) : 1;
    total += weeks * occurrencesInWeek(habit, marks, monday, first, last);
    monday = addDays(monday, 7 * weeks);
  }
  return total;
}
