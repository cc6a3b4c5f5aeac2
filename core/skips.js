import { patch, put, remove } from './changes.js';
import { addDays, daysFrom, earliest } from './days.js';
import { skipId } from './ids.js';

export const MAX_BREAK_DAYS = 60;

const skipOf = (action, day) => ({
  type: 'skip',
  id: skipId(action, day),
  actionId: action.id,
  date: day,
});

/** "Not today". A dated task gets the skip too, which is how Today knows to offer it back. */
export function putOff(action, today) {
  const skip = put(skipOf(action, today));
  return action.dueDate ? [skip, patch(action, { dueDate: addDays(today, 1) })] : [skip];
}

export function bringBack(action, today) {
  const unskip = remove(skipOf(action, today));
  return action.dueDate > today ? [unskip, patch(action, { dueDate: today })] : [unskip];
}

const rest = (habit, day) => put({ ...skipOf(habit, day), onBreak: true });

export function startBreak(habits, first, last) {
  const days = daysFrom(first, last);
  return habits.flatMap((habit) => days.map((day) => rest(habit, day)));
}

/** A new habit rests whenever the others do. */
export function joinBreaks(action, skips) {
  if (action.kind !== 'habit') return [];
  const days = new Set(skips.filter((skip) => skip.onBreak).map((skip) => skip.date));
  return [...days].map((day) => rest(action, day));
}

/** What is left of the break under way, else the next one, as `{first, last, skips}`; or null. */
export function nextBreak(skips, today) {
  const toCome = skips.filter((skip) => skip.onBreak && skip.date >= today);
  if (toCome.length === 0) return null;
  const days = new Set(toCome.map((skip) => skip.date));
  const first = earliest(...days);
  let last = first;
  while (days.has(addDays(last, 1))) last = addDays(last, 1);
  return { first, last, skips: toCome.filter((skip) => skip.date <= last) };
}
