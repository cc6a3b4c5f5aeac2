import { aMilestone, anEntry, aVision } from '../dev/data/records.js';
import { meanPercent, progressOf, restarted, standingOf } from './progress.js';

const from = (startValue, targetValue) => aMilestone(aVision(), { startValue, targetValue });

const standingWith = (milestone, log) =>
  standingOf(
    milestone,
    log.map(({ date = '2027-01-11', ...fields }) => anEntry(milestone, date, fields)),
  );

const after = (milestone, ...log) => progressOf(milestone, standingWith(milestone, log));

test('a weight that passes its target and comes back is active again', () => {
  const readings = [89, 79.5, 81].map((reading) => ({ reading }));
  expect(after(from(92, 80), ...readings.slice(0, 1))).toMatchObject({
    percent: 25,
    achieved: false,
  });
  expect(after(from(92, 80), ...readings.slice(0, 2))).toMatchObject({
    percent: 100,
    achieved: true,
  });
  expect(after(from(92, 80), ...readings)).toMatchObject({ percent: 92, achieved: false });
});

test('a reading for an earlier day doesn’t replace a later one', () => {
  const log = [
    { date: '2027-01-06', reading: 88 },
    { date: '2027-01-02', reading: 91 },
  ];
  expect(after(from(92, 80), ...log)).toMatchObject({ currentValue: 88, percent: 33 });
});

test('an amount logged for an earlier day falls before that day’s readings', () => {
  expect(after(from(0, 100), { reading: 40 }, { delta: 5, backdated: true }).currentValue).toBe(40);
  expect(after(from(0, 100), { reading: 40 }, { delta: 5 }).currentValue).toBe(45);
});

test('ten tenths make exactly one', () => {
  expect(after(from(0, 1), ...Array(10).fill({ delta: 0.1 }))).toMatchObject({
    currentValue: 1,
    achieved: true,
  });
});

test('sums stay exact past the range of a number', () => {
  const huge = (sign) => Array(50).fill({ delta: sign * 999_999_999_999.999 });
  expect(after(from(0, 1), ...huge(1), { delta: 0.001 }, ...huge(-1)).currentValue).toBe(0.001);
});

test('the ring rounds a half up, and stays within 0 and 100', () => {
  expect([285, -5, 2000].map((delta) => after(from(0, 1000), { delta }).percent)).toEqual([
    29, 0, 100,
  ]);
});

test('a ring can read 100 % with some way to go', () => {
  expect(after(from(0, 10000), { delta: 9950 })).toMatchObject({
    percent: 100,
    achieved: false,
    remaining: 50,
  });
});

test('a milestone was achieved on the day since which it has stayed at its target', () => {
  const log = [10, 9, 11, 12].map((reading, index) => ({ reading, date: `2027-01-0${index + 1}` }));
  expect(standingWith(from(0, 10), log).achieved.on).toBe('2027-01-03');
});

test('a vision’s ring is the mean of its milestones, rounded once', () => {
  const milestones = [from(0, 1000), from(0, 1000)];
  const standings = { [milestones[0].id]: standingWith(milestones[0], [{ delta: 6 }]) };
  expect(meanPercent(milestones, standings)).toBe(0);
  expect(meanPercent([], {})).toBeNull();
});

test.each([[[{ delta: 3 }]], [[{ reading: 7 }, { delta: 1 }]]])(
  'the preview of a new start is what saving it gives: %j',
  (log) => {
    expect(restarted(from(0, 10), standingWith(from(0, 10), log), 2).value).toBe(
      standingWith(from(2, 10), log).value,
    );
  },
);
