import { fromThousandths, roughly, toThousandths } from './amounts.js';
import { isBenched } from './bench.js';
import { addDays, daysBetween, earliest, LAST_DAY, latest } from './days.js';
import { directionOf, shortfall } from './progress.js';
import { occurrencesBetween } from './schedule.js';

const DAYS_IN = { day: 1, week: 7, month: 365.25 / 12 };
const LONGEST_EXTENSION_DAYS = 3 * 365;
const FORECAST = { windowDays: 28, minEntries: 3, minSpanDays: 7, maxSilenceDays: 45 };

function periodFor(daysLeft) {
  if (daysLeft < 14) return 'day';
  return daysLeft < 90 ? 'week' : 'month';
}

/** What it takes from here, as `{amount, period, daysForOne}`; null once achieved or past the deadline. */
export function paceNeeded(milestone, standing, today) {
  const remaining = fromThousandths(shortfall(milestone, standing.value));
  const daysLeft = daysBetween(today, milestone.deadline);
  if (remaining <= 0 || daysLeft < 0) return null;
  const period = periodFor(daysLeft);
  const perDay = remaining / (daysLeft + 1);
  return { amount: roughly(perDay * DAYS_IN[period]), period, daysForOne: Math.floor(1 / perDay) };
}

function timesToCome(action, marks, today, last) {
  if (action.kind === 'habit') return occurrencesBetween(action, marks, today, last);
  return marks.done.size > 0 || action.dueDate > last ? 0 : 1;
}

function firstDayWhen(holds, after, limit) {
  if (!holds(limit)) return null;
  let [tooSoon, enough] = [after, limit];
  while (daysBetween(tooSoon, enough) > 1) {
    const middle = addDays(tooSoon, Math.floor(daysBetween(tooSoon, enough) / 2));
    if (holds(middle)) enough = middle;
    else tooSoon = middle;
  }
  return enough;
}

/**
 * Where a milestone's unbenched actions lead: the value that they reach by the deadline, the gap
 * that leaves, and the day when they would reach the target. Null when there is nothing to say.
 */
export function planOf({ milestone, standing, actions, marksOf, today }) {
  const contributing = actions.filter(
    (action) =>
      action.contribution > 0 &&
      !isBenched(action) &&
      (action.kind === 'habit' || marksOf(action.id).done.size === 0),
  );
  if (milestone.progressMode !== 'actions' || contributing.length === 0) return null;
  if (!paceNeeded(milestone, standing, today)) return null;

  const valueBy = (last) =>
    contributing.reduce((value, action) => {
      const times = directionOf(milestone) * timesToCome(action, marksOf(action.id), today, last);
      return value + toThousandths(action.contribution) * BigInt(times);
    }, BigInt(standing.value));

  const reached = valueBy(milestone.deadline);
  return {
    reaches: fromThousandths(reached),
    gap: Math.max(0, fromThousandths(shortfall(milestone, reached))),
    targetDay: firstDayWhen(
      (day) => shortfall(milestone, valueBy(day)) <= 0n,
      addDays(today, -1),
      earliest(addDays(milestone.deadline, LONGEST_EXTENSION_DAYS), LAST_DAY),
    ),
  };
}

/** The forecast measures from the newest standing on or before this day. */
export const forecastBaseDay = (standing) => addDays(standing.day, -FORECAST.windowDays);

/** The day when the recent pace reaches the target, or null where the log can't tell. */
export function forecastOf({ milestone, standing, base, today }) {
  if (
    standing.entryCount < FORECAST.minEntries ||
    daysBetween(standing.first.day, standing.day) < FORECAST.minSpanDays ||
    daysBetween(standing.day, today) > FORECAST.maxSilenceDays
  ) {
    return null;
  }
  const from = base ?? standing.first;
  const remaining = shortfall(milestone, standing.value);
  const gained = shortfall(milestone, from.value) - remaining;
  if (remaining <= 0n || gained <= 0n) return null;

  const span = BigInt(daysBetween(from.day, standing.day));
  const daysNeeded = Number((remaining * span + gained - 1n) / gained);
  if (daysNeeded > daysBetween(standing.day, LAST_DAY)) return null;
  return latest(addDays(standing.day, daysNeeded), today);
}
