import { DateTime, IANAZone, SystemZone } from 'luxon';

// A day is a `YYYY-MM-DD` string, so days sort and compare as text. Only the first functions here
// see a time zone; the rest is calendar arithmetic, and a stored day never moves with its user.

export const FIRST_DAY = '1970-01-01';
export const LAST_DAY = '2199-12-31';
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAY_MS = 86_400_000;

function zoneNamed(name) {
  const zone = IANAZone.create(name);
  // Hermes on iOS rejects some valid names.
  return zone.isValid ? zone : SystemZone.instance;
}

export function dayAt(instant, zoneName, startHour = 0) {
  const local = DateTime.fromMillis(instant, { zone: zoneNamed(zoneName) });
  return addDays(local.toISODate(), local.hour < startHour ? -1 : 0);
}

export function timeAt(instant, zoneName) {
  return DateTime.fromMillis(instant, { zone: zoneNamed(zoneName) })
    .toISOTime()
    .slice(0, 5);
}

/** An `HH:mm` time that a clock change skips moves forward by the gap. */
export function instantAt(day, time, zoneName) {
  return DateTime.fromISO(`${day}T${time}`, { zone: zoneNamed(zoneName) }).toMillis();
}

export const timeAtHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

export function endOfDay(day, zoneName, startHour = 0) {
  return instantAt(addDays(day, 1), timeAtHour(startHour), zoneName);
}

export const dayNumber = (day) => Date.parse(day) / DAY_MS;

export const dayOfNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export function isDay(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY || text > LAST_DAY) return false;
  // Date.parse rolls 30 February over into March.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

export const addDays = (day, count) => dayOfNumber(dayNumber(day) + count);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Both ends are included. */
export function daysFrom(first, last) {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, index) =>
    dayOfNumber(start + index),
  );
}

export const earliest = (...days) => days.reduce((a, b) => (b < a ? b : a));

export const latest = (...days) => days.reduce((a, b) => (b > a ? b : a));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** An ISO week is known by its Monday. */
export const weekOf = (day) => addDays(day, 1 - weekdayOf(day));

export const daysOfWeek = (monday) => daysFrom(monday, addDays(monday, 6));

export const monthOf = (day) => `${day.slice(0, 7)}-01`;

export const endOfYear = (day) => `${day.slice(0, 4)}-12-31`;

/** A day that the month lacks becomes the month's last. */
export function addMonths(day, months) {
  return DateTime.fromISO(day, { zone: 'utc' }).plus({ months }).toISODate();
}
