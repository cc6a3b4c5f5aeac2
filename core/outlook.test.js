import fc from 'fast-check';
import {
  aHabit,
  aMilestone,
  anEntry,
  aTask,
  aTick,
  aVision,
  onWeekdays,
  timesAWeek,
} from '../dev/data/records.js';
import { addDays, daysFrom } from './days.js';
import { indexMarks } from './marks.js';
import { forecastBaseDay, forecastOf, paceNeeded, planOf } from './outlook.js';
import { dailyStandings, openingStanding, standingOf } from './progress.js';
import { isDue, occurrencesBetween } from './schedule.js';

const today = '2027-01-11';
const milestone = aMilestone(aVision(), { targetValue: 100, deadline: '2027-02-07' });

describe('at 20 of 100 km with 27 days left', () => {
  const habit = aHabit(milestone, { contribution: 5, repeat: onWeekdays(1, 3, 5) });
  const task = aTask(milestone, { contribution: 10, dueDate: '2027-01-30' });
  const log = [anEntry(milestone, '2027-01-05', { delta: 20 })];
  const planWith = (actions, ticks = []) =>
    planOf({
      milestone,
      standing: standingOf(milestone, [...log, ...ticks]),
      actions,
      marksOf: indexMarks(ticks, []),
      today,
    });

  test('it takes 20 km a week', () => {
    expect(paceNeeded(milestone, standingOf(milestone, log), today)).toMatchObject({
      amount: 20,
      period: 'week',
    });
  });

  test('the plan reaches 90 km, whether or not today’s run is ticked', () => {
    const plan = { reaches: 90, gap: 10, targetDay: '2027-02-10' };
    expect(planWith([habit, task])).toEqual(plan);
    expect(planWith([habit, task], [aTick(habit, milestone, today)])).toEqual(plan);
  });

  test('benched actions, and tasks due after the deadline, are no part of the plan', () => {
    expect(planWith([habit, { ...task, dueDate: '2027-02-08' }]).reaches).toBe(80);
    expect(planWith([{ ...habit, benched: [{ from: today }] }, task]).reaches).toBe(30);
  });

  test('there is no plan where nothing contributes', () => {
    expect(planWith([{ ...habit, contribution: 0 }])).toBeNull();
  });
});

test.each([
  [13, 'day'],
  [14, 'week'],
  [89, 'week'],
  [90, 'month'],
  [-1, undefined],
])('with %d days left the pace is by the %s', (days, period) => {
  expect(
    paceNeeded({ ...milestone, deadline: addDays(today, days) }, openingStanding(milestone), today)
      ?.period,
  ).toBe(period);
});

test('occurrences to come are those that doing the habit whenever it is due would make', () => {
  const repeats = fc.constantFrom(
    { type: 'daily' },
    onWeekdays(2, 7),
    timesAWeek(1),
    timesAWeek(4),
  );
  fc.assert(
    fc.property(
      repeats,
      fc.nat(6),
      fc.nat(20),
      fc.nat(90),
      fc.uniqueArray(fc.nat(30)),
      (repeat, first, start, length, skipped) => {
        const habit = aHabit(milestone, { repeat, startDate: addDays(today, start) });
        const marks = {
          done: new Map(),
          skipped: new Map(skipped.map((offset) => [addDays(today, offset)])),
        };
        const days = daysFrom(addDays(today, first), addDays(today, first + length));
        const counted = occurrencesBetween(habit, marks, days[0], days.at(-1));
        for (const day of days) if (isDue(habit, marks, day)) marks.done.set(day);
        expect(counted).toBe(marks.done.size);
      },
    ),
    { seed: 4 },
  );
});

describe('the forecast', () => {
  function forecast(days, delta, on) {
    const standings = dailyStandings(
      milestone,
      days.map((day) => anEntry(milestone, day, { delta })),
    );
    const standing = standings.at(-1);
    return forecastOf({
      milestone,
      standing,
      base: standings.findLast(({ day }) => day <= forecastBaseDay(standing)),
      today: on,
    });
  }
  const weekly = ['2027-01-01', '2027-01-08', '2027-01-15'];

  test('follows the recent rate', () => {
    expect(forecast(daysFrom('2027-01-01', '2027-01-28'), 1, '2027-01-28')).toBe('2027-04-10');
    expect(forecast(weekly, 10, '2027-01-17')).toBe('2027-03-05');
  });

  test('is never before today', () => {
    expect(forecast(weekly, 33, '2027-02-01')).toBe('2027-02-01');
  });

  test('is silent with too little, too old or backward movement', () => {
    expect(forecast(weekly.slice(1), 10, '2027-01-17')).toBeNull();
    expect(forecast(daysFrom('2027-01-01', '2027-01-07'), 1, '2027-01-07')).toBeNull();
    expect(forecast(weekly, 10, '2027-03-02')).toBeNull();
    expect(forecast(weekly, -1, '2027-01-17')).toBeNull();
  });
});
