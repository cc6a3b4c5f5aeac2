import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  addDays,
  addMonths,
  dayAt,
  daysBetween,
  endOfDay,
  isDay,
  weekdayOf,
  weekOf,
} from './days.js';

test('an evening in Chicago belongs to its own day, not to UTC’s', () => {
  expect(dayAt(Date.parse('2027-01-11T19:00-06:00'), 'America/Chicago')).toBe('2027-01-11');
});

test('a day that starts at 03:00 holds the small hours after it', () => {
  expect(dayAt(Date.parse('2027-02-01T01:00Z'), 'UTC', 3)).toBe('2027-01-31');
  expect(dayAt(Date.parse('2027-02-01T03:00Z'), 'UTC', 3)).toBe('2027-02-01');
});

test('a clock change doesn’t alter the days left', () => {
  expect(
    daysBetween(dayAt(Date.parse('2027-03-27T23:30+01:00'), 'Europe/Berlin'), '2027-03-29'),
  ).toBe(2);
});

test('a day ends exactly where the next begins, also when the clocks change', () => {
  const days = fc.constantFrom(
    '2027-03-13',
    '2027-03-27',
    '2027-04-03',
    '2027-09-04',
    '2027-10-02',
    '2027-10-30',
  );
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Sydney',
    'America/Chicago',
  );
  fc.assert(
    fc.property(days, zones, fc.constantFrom(0, 3, 6), (day, zone, hour) => {
      const end = endOfDay(day, zone, hour);
      expect([dayAt(end - 1, zone, hour), dayAt(end, zone, hour)]).toEqual([day, addDays(day, 1)]);
    }),
    { seed: 1 },
  );
});

test('weeks are ISO weeks', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (offset) => {
      const day = addDays('2000-01-01', offset);
      const date = DateTime.fromISO(day, { zone: 'utc' });
      expect([weekOf(day), weekdayOf(day)]).toEqual([
        date.startOf('week').toISODate(),
        date.weekday,
      ]);
    }),
    { seed: 2 },
  );
});

test('a month after 31 January is the end of February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '1969-12-31', '2200-01-01', '2027-01-01T00:00'])(
  '%s is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);
