import { addDays, dayAt, daysFrom, instantAt, timeAtHour } from './days.js';
import { isDue } from './schedule.js';
import { MAX_BREAK_DAYS } from './skips.js';

// Android holds 50 pending notifications and iOS 64.
const MAX_REMINDERS = 48;
const HORIZON_DAYS = MAX_BREAK_DAYS + MAX_REMINDERS;

/**
 * The nearest reminders of the given actions, as `{id, at, action}`. A dated task reminds on its
 * day alone; anything else on each day that it is due.
 */
export function remindersFor({ actions, marksOf, now, zone, dayStartHour }) {
  const reminding = actions.filter((action) => action.reminderTime);
  if (reminding.length === 0) return [];
  const today = dayAt(now, zone, dayStartHour);
  const dueDays = reminding.map((action) => action.dueDate).filter((day) => day > today);
  const days = [...new Set([...daysFrom(today, addDays(today, HORIZON_DAYS)), ...dueDays])].sort();

  const reminders = [];
  for (const day of days) {
    if (reminders.length >= MAX_REMINDERS) break;
    for (const action of reminding) {
      if ((action.dueDate ?? day) !== day || !isDue(action, marksOf(action.id), day)) continue;
      // In a day that starts at 03:00, 01:00 comes on the next date.
      const date = addDays(day, action.reminderTime < timeAtHour(dayStartHour) ? 1 : 0);
      const at = instantAt(date, action.reminderTime, zone);
      if (at > now) reminders.push({ id: `${action.id}:${day}`, at, action });
    }
  }
  return reminders.sort((a, b) => a.at - b.at).slice(0, MAX_REMINDERS);
}
