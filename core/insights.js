import { benchPeriodsOf, isBenched, lineageOf } from './bench.js';
import {
  addDays,
  addMonths,
  dayNumber,
  dayOfNumber,
  daysFrom,
  earliest,
  monthOf,
  weekOf,
} from './days.js';
import { firstDayNumber, forEachDayNumber } from './daySets.js';
import { habitRate } from './habitRate.js';

export const WINDOWS = ['week', 'month', 'allTime'];

/** A window's first and last day. All time has no first. */
export function boundsOf(window, today) {
  if (window === 'week') return { first: weekOf(today), last: addDays(weekOf(today), 6) };
  if (window === 'month')
    return { first: monthOf(today), last: addDays(addMonths(monthOf(today), 1), -1) };
  // A tick made before a flight west can be dated up to two days ahead.
  return { last: addDays(today, 2) };
}

function firstDayWithHistory(history, habits, today) {
  const firstMarked = history.reduce(
    (first, { days }) => Math.min(first, firstDayNumber(days)),
    dayNumber(today),
  );
  return earliest(dayOfNumber(firstMarked), ...habits.map((habit) => habit.startDate));
}

/** How many of the sets hold each of `days`. */
function tally(sets, days) {
  const origin = dayNumber(days[0]);
  const counts = new Uint16Array(days.length);
  for (const set of sets) forEachDayNumber(set.days, (number) => (counts[number - origin] += 1));
  return counts;
}

function barsOf(completions, days, { first, today, byMonth }) {
  const counts = tally(completions, days);
  const bars = new Map();
  days.forEach((day, place) => {
    if (day < first || (byMonth && day > today && !counts[place])) return;
    const bar = byMonth ? monthOf(day) : day;
    bars.set(bar, (bars.get(bar) ?? 0) + counts[place]);
  });
  return [...bars].map(([day, count]) => ({ day, count }));
}

function weeksSoFar(days, today) {
  const weeks = [];
  days
    .filter((day) => day <= today)
    .forEach((day, place) => (weeks[Math.floor(place / 7)] ??= []).push({ day, place }));
  return weeks;
}

function setsByAction(sets) {
  const byAction = {};
  for (const set of sets) (byAction[set.actionId] ??= []).push(set);
  return (action) => byAction[action.id] ?? [];
}

/**
 * The figures of one window. `history` has a packed set of `days` for each action's skips, and for
 * its completions under each milestone. `plan` has the living visions, milestones and actions, and
 * the standings, by id.
 */
export function insightsFor({ window, today, history, plan }) {
  const { visions, milestones, actions, standings } = plan;
  const isAllTime = window === 'allTime';
  const milestoneCounts = (milestone) =>
    isAllTime || !isBenched(milestone, visions[milestone.visionId]);
  const actionCounts = (action) => isAllTime || !action || !isBenched(...lineageOf(action, plan));

  const habits = Object.values(actions).filter(
    (action) => action.kind === 'habit' && actionCounts(action),
  );
  const completions = history.filter(
    (set) => set.type === 'completion' && set.milestoneId in milestones,
  );
  const counted = completions.filter(
    (set) => milestoneCounts(milestones[set.milestoneId]) && actionCounts(actions[set.actionId]),
  );

  const { first = firstDayWithHistory(completions, habits, today), last } = boundsOf(window, today);
  const days = daysFrom(weekOf(first), last);
  const bars = barsOf(counted, days, { first, today, byMonth: isAllTime });

  const completionsOf = setsByAction(completions);
  const skipsOf = setsByAction(history.filter((set) => set.type === 'skip'));
  const histories = habits.map((habit) => ({
    habit,
    benchPeriods: benchPeriodsOf(...lineageOf(habit, plan)),
    done: tally(completionsOf(habit), days),
    skipped: tally(skipsOf(habit), days),
  }));

  const finishedInWindow = ({ id }) => {
    const day = standings[id]?.achieved?.on;
    return day && (isAllTime || (day >= first && day <= last));
  };

  return {
    completed: bars.reduce((sum, { count }) => sum + count, 0),
    rate: habitRate(histories, weeksSoFar(days, today), first),
    milestonesFinished: Object.values(milestones).filter(milestoneCounts).filter(finishedInWindow)
      .length,
    bars,
  };
}
