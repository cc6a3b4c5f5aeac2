import { aGoal, anEntry } from '../dev/data/records.js';
import { chartOf, sampleDays } from './chart.js';
import { dailyStandings, standingOf } from './progress.js';

const { milestone } = aGoal();

function chartWith(fields, today) {
  const entries = [anEntry(milestone, '2027-02-10', fields)];
  const { line, ...bounds } = chartOf({
    milestone,
    standing: standingOf(milestone, entries),
    samples: dailyStandings(milestone, entries),
    today,
  });
  return { ...bounds, line: line.map(({ day, value }) => `${day.slice(5)} ${value}`) };
}

test('the line is level until an amount moves it, and slopes to a reading', () => {
  expect(chartWith({ delta: 4 }, '2027-02-20').line).toEqual([
    '01-01 0',
    '02-09 0',
    '02-10 4',
    '02-20 4',
  ]);
  expect(chartWith({ reading: 4 }, '2027-02-10').line).toEqual(['01-01 0', '02-10 4']);
});

test('the chart makes room past the target and past the deadline', () => {
  expect(chartWith({ delta: 14 }, '2027-06-01')).toMatchObject({
    high: 14,
    last: milestone.deadline,
  });
  expect(chartWith({ delta: -2 }, '2027-06-01')).toMatchObject({ low: -2, last: '2027-06-01' });
});

test('five years are drawn from 61 days, the first and the last among them', () => {
  const days = sampleDays({ first: { day: '2022-01-01' }, day: '2027-01-01' });
  expect([days.length, days[0], days.at(-1)]).toEqual([61, '2022-01-01', '2027-01-01']);
});
