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
import { forEachDayNumber } from './daySets.js';
import { habitRate } from './habitRate.js';

export const WINDOWS = ['week', 'month', 'allTime'];

/** A window's first and last day. All time has no first. */
export function boundsOf(window, today) {
  if (window === 'week') return { first: weekOf(today), last: addDays(weekOf(today), 6) };
  if (window === 'month')
    return { first: monthOf(today), last: addDays(addMonths(monthOf(today), 1), -1) };
  // A tick made before a flight west can be dated up to two days ahead.
  return { first: null, last: addDays(today, 2) };
}

function firstDayWithHistory(history, habits, today) {
  let first = dayNumber(earliest(today, ...habits.map((habit) => habit.startDate)));
  for (const { days } of history)
    forEachDayNumber(days, (number) => (first = Math.min(first, number)));
  return dayOfNumber(first);
}

function weeksIn(days) {
  return Array.from({ length: Math.ceil(days.length / 7) }, (_, week) =>
    days.slice(7 * week, 7 * week + 7),
  );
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
    milestone && (isAllTime || !isBenched(milestone, visions[milestone.visionId]));
  const actionCounts = (action) => isAllTime || !action || !isBenched(...lineageOf(action, plan));
  const habits = Object.values(actions).filter(
    (action) => action.kind === 'habit' && actionCounts(action),
  );

  const { last, ...bounds } = boundsOf(window, today);
  const first = bounds.first ?? firstDayWithHistory(history, habits, today);
  const days = daysFrom(weekOf(first), last);
  const origin = dayNumber(days[0]);

  const completedByDay = days.map(() => 0);
  const marks = new Map(
    habits.map((habit) => [habit.id, { completion: new Set(), skip: new Set() }]),
  );
  for (const { type, actionId, milestoneId, days: packed } of history) {
    if (type === 'completion' && !milestones[milestoneId]) continue;
    const counts = milestoneCounts(milestones[milestoneId]) && actionCounts(actions[actionId]);
    const marked = marks.get(actionId)?.[type];
    forEachDayNumber(packed, (number) => {
      const day = days[number - origin];
      if (day && counts) completedByDay[number - origin] += 1;
      marked?.add(day);
    });
  }

  const bars = new Map();
  days.forEach((day, index) => {
    if (day < first || (isAllTime && day > today && !completedByDay[index])) return;
    const bar = isAllTime ? monthOf(day) : day;
    bars.set(bar, (bars.get(bar) ?? 0) + completedByDay[index]);
  });

  const histories = habits.map((habit) => {
    const { completion, skip } = marks.get(habit.id);
    return {
      habit,
      benchPeriods: benchPeriodsOf(...lineageOf(habit, plan)),
      isDone: (day) => completion.has(day),
      isSkipped: (day) => skip.has(day),
    };
  });
  const finishedInWindow = ({ id }) => {
    const day = standings[id]?.achieved?.on;
    return day && (isAllTime || (day >= first && day <= last));
  };

  return {
    completed: [...bars.values()].reduce((sum, count) => sum + count, 0),
    rate: habitRate(histories, weeksIn(days.filter((day) => day <= today)), first),
    milestonesFinished: Object.values(milestones).filter(milestoneCounts).filter(finishedInWindow)
      .length,
    bars: [...bars].map(([day, count]) => ({ day, count })),
  };
}
