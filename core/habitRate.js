import { periodHolds } from './bench.js';
import { fallsOn, weeklyCountOn } from './schedule.js';

function dueDaysIn(week, { habit, benchPeriods, done, skipped }) {
  const eligible = week.filter(
    ({ day, place }) =>
      fallsOn(habit, day) &&
      (done[place] || !skipped[place]) &&
      !benchPeriods.some((period) => periodHolds(period, day)),
  );
  const free = eligible.filter(({ day }) => weeklyCountOn(habit, day) !== null);
  if (free.length === 0) return eligible;

  // N a week falls on the days that were done, then on the latest, so a split week is shared fairly.
  const byClaim = [
    ...free.filter(({ place }) => done[place]),
    ...free.filter(({ place }) => !done[place]).reverse(),
  ];
  return [
    ...eligible.filter((each) => !free.includes(each)),
    ...byClaim.slice(0, weeklyCountOn(habit, free.at(-1).day)),
  ];
}

/**
 * How often habits were due from a day on, and how many of those times they were done. `weeks`
 * holds the days so far of each ISO week that the window touches, each with its `place` in a
 * history's `done` and `skipped` flags.
 */
export function habitRate(histories, weeks, first) {
  const tally = { due: 0, done: 0 };
  for (const history of histories) {
    for (const week of weeks) {
      for (const { day, place } of dueDaysIn(week, history)) {
        if (day < first) continue;
        tally.due += 1;
        if (history.done[place]) tally.done += 1;
      }
    }
  }
  return { ...tally, percent: tally.due ? Math.round((100 * tally.done) / tally.due) : null };
}
