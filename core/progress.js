import { fromThousandths, magnitude, toThousandths } from './amounts.js';
import { compareText } from './text.js';

// A standing is where a milestone is after some of its entries. It is plain JSON, and the next
// standing follows from it and one more entry, so a device can keep one for each day and go on
// from there. Its values are thousandths, as text, since a sum can outgrow a number.

export const directionOf = ({ startValue, targetValue }) => (targetValue > startValue ? 1 : -1);

/** An amount of zero or more, as a step toward the target. */
export const toward = (milestone, amount) => directionOf(milestone) * amount + 0;

/** Thousandths from a value to the target: zero or less once it is reached. */
export function shortfall(milestone, thousandths) {
  return (
    (toThousandths(milestone.targetValue) - BigInt(thousandths)) * BigInt(directionOf(milestone))
  );
}

export const isReading = (entry) => entry.reading != null;

/** Manual entries all do; a completion does unless its tick added nothing. */
export const movesProgress = (record) => record.delta != null || isReading(record);

const placeInDay = (entry) => (entry.backdated && !isReading(entry) ? 0 : 1);

export function compareEntries(a, b) {
  return (
    compareText(a.date, b.date) ||
    placeInDay(a) - placeInDay(b) ||
    a.createdAt - b.createdAt ||
    compareText(a.id, b.id)
  );
}

export function openingStanding(milestone) {
  return { value: String(toThousandths(milestone.startValue)), entryCount: 0 };
}

export function standingAfter(milestone, standing, entry) {
  const value = String(
    isReading(entry)
      ? toThousandths(entry.reading)
      : BigInt(standing.value) + toThousandths(entry.delta),
  );
  const reached = shortfall(milestone, value) <= 0n;
  return {
    day: entry.date,
    at: entry.createdAt,
    value,
    entryCount: standing.entryCount + 1,
    first: standing.first ?? { day: entry.date, value },
    lastReading: entry.reading ?? standing.lastReading ?? null,
    achieved: reached ? (standing.achieved ?? { on: entry.date, at: entry.createdAt }) : null,
  };
}

/** The standing at the end of each day that has entries. */
export function dailyStandings(milestone, entries, from = openingStanding(milestone)) {
  const byDay = new Map();
  let standing = from;
  for (const entry of [...entries].sort(compareEntries)) {
    standing = standingAfter(milestone, standing, entry);
    byDay.set(entry.date, standing);
  }
  return [...byDay.values()];
}

export function standingOf(milestone, entries) {
  return dailyStandings(milestone, entries).at(-1) ?? openingStanding(milestone);
}

/** Where the same log would stand from another start. After a reading the start has no say. */
export function restarted(milestone, standing, startValue) {
  if (standing.lastReading != null) return standing;
  const shift = toThousandths(startValue) - toThousandths(milestone.startValue);
  return { ...standing, value: String(BigInt(standing.value) + shift) };
}

function shareDone(milestone, standing) {
  const whole = magnitude(
    toThousandths(milestone.targetValue) - toThousandths(milestone.startValue),
  );
  const left = shortfall(milestone, standing.value);
  if (left <= 0n) return { part: whole, whole };
  return { part: left < whole ? whole - left : 0n, whole };
}

const roundedPercent = ({ part, whole }) => Number((200n * part + whole) / (2n * whole));

/** What a ring and its figures show. */
export function progressOf(milestone, standing = openingStanding(milestone)) {
  const left = shortfall(milestone, standing.value);
  return {
    currentValue: fromThousandths(standing.value),
    remaining: Math.max(0, fromThousandths(left)),
    percent: roundedPercent(shareDone(milestone, standing)),
    achieved: left <= 0n,
  };
}

/** A vision's ring: the exact mean, rounded once. Null when there are no milestones. */
export function meanPercent(milestones, standings) {
  if (milestones.length === 0) return null;
  const sum = milestones
    .map((milestone) => shareDone(milestone, standings[milestone.id] ?? openingStanding(milestone)))
    .reduce((a, b) => ({ part: a.part * b.whole + b.part * a.whole, whole: a.whole * b.whole }));
  return roundedPercent({ part: sum.part, whole: sum.whole * BigInt(milestones.length) });
}
