import { fromThousandths } from './amounts.js';
import { addDays, daysBetween, latest } from './days.js';
import { firstDayOf } from './milestones.js';
import { openingStanding } from './progress.js';

const MAX_SAMPLES = 60;

/** The days whose standings draw a milestone's chart: as many for five years as for two months. */
export function sampleDays({ first, day: last }) {
  if (!first) return [];
  const span = daysBetween(first.day, last);
  const steps = Math.min(span, MAX_SAMPLES);
  return Array.from({ length: steps + 1 }, (_, step) =>
    addDays(first.day, Math.round((span * step) / (steps || 1))),
  );
}

/** The line stays level until an amount moves it. Only between readings does it slope. */
function pointsThrough(samples, first) {
  const sampleGap =
    samples.length > 0 &&
    Math.ceil((daysBetween(samples[0].day, samples.at(-1).day) + 1) / MAX_SAMPLES);
  return samples
    .flatMap((sample, index) => {
      const before = samples[index - 1] ?? first;
      const levelUntil = addDays(sample.day, -sampleGap);
      const staysLevel =
        levelUntil > before.day && sample.lastReading === (before.lastReading ?? null);
      return staysLevel ? [{ ...before, day: levelUntil }, sample] : [sample];
    })
    .map(({ day, value }) => ({ day, value: fromThousandths(value) }));
}

/** The chart's bounds, its line of progress, and the straight guide from start to target. */
export function chartOf({ milestone, standing, samples, today }) {
  const first = firstDayOf(milestone, standing);
  const start = { day: first, value: milestone.startValue };
  const line = [start, ...pointsThrough(samples, { ...openingStanding(milestone), day: first })];
  // An achieved milestone's story ends with its last entry; any other runs on to today.
  if (!standing.achieved && today > line.at(-1).day) line.push({ ...line.at(-1), day: today });

  const values = [milestone.targetValue, ...line.map(({ value }) => value)];
  return {
    first,
    last: latest(milestone.deadline, line.at(-1).day),
    low: Math.min(...values),
    high: Math.max(...values),
    line,
    guide: [start, { day: milestone.deadline, value: milestone.targetValue }],
  };
}
