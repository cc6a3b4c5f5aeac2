import { getCalendars, getLocales } from 'expo-localization';
import pluralize from 'pluralize';
import { MAX_DECIMALS } from '../../core/amounts';
import { addDays, daysBetween } from '../../core/days';
import { language, t } from '.';

const A_SUNDAY = '2023-01-01';
const { languageTag, decimalSeparator } = getLocales()[0];

export const decimalMark = decimalSeparator === ',' ? ',' : '.';

// A phone's region can have another decimal mark than its language. What is shown follows the keypad.
const usesComma = (0.5).toLocaleString(languageTag).includes(',');
const numberLocale =
  usesComma === (decimalMark === ',') ? languageTag : { ',': 'de', '.': 'en' }[decimalMark];
const numbers = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: MAX_DECIMALS });

export const formatNumber = (value) => numbers.format(value + 0).replace('-', '−');

/** Whether a unit is a plural word, such as "books", and not a symbol. */
export const isCounted = (unit) => /\S{3}s$/i.test(unit);

// A unit is the user's own word. Only English ones can be made singular; others are left out at 1.
const singularOf = (unit) => (language === 'en' ? pluralize.singular(unit) : null);

export function formatAmount(value, unit) {
  const word = Math.abs(value) === 1 && isCounted(unit) ? singularOf(unit) : unit;
  return word ? `${formatNumber(value)}\u00a0${word}` : formatNumber(value);
}

export const formatChange = (value, unit) => `${value > 0 ? '+' : ''}${formatAmount(value, unit)}`;

export const formatPercent = (percent) => `${formatNumber(percent)}\u00a0%`;

// Days and times have no zone, so they are read and written as UTC.
function dateFormat(options) {
  let format;
  return (iso) => {
    format ??= new Intl.DateTimeFormat(languageTag, { timeZone: 'UTC', ...options });
    return format.format(new Date(iso));
  };
}

export const formatLongDay = dateFormat({ day: 'numeric', month: 'long', year: 'numeric' });
export const formatNamedDay = dateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const formatMonth = dateFormat({ month: 'short', year: 'numeric' });
const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
const dayMonthAndYear = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const hourAndMinute = dateFormat({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : undefined,
});
const weekdayNames = {
  narrow: dateFormat({ weekday: 'narrow' }),
  short: dateFormat({ weekday: 'short' }),
  long: dateFormat({ weekday: 'long' }),
};

export const formatTime = (time) => hourAndMinute(`${A_SUNDAY}T${time}:00Z`);

export const formatWeekday = (weekday, width) => weekdayNames[width](addDays(A_SUNDAY, weekday));

export const formatDay = (day, today) =>
  (day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth : dayMonthAndYear)(day).replaceAll(
    ' ',
    '\u00a0',
  );

/** "Yesterday", "Today" or "Tomorrow"; null for any other day. */
export function nameOfNearDay(day, today) {
  const key = ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];
  return key ? t(`days.${key}`) : null;
}

export const formatNearDay = (day, today) => nameOfNearDay(day, today) ?? formatDay(day, today);

export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

const BRIEF_LENGTH = 30;

/** A title cut short, where the figure that follows it matters more. */
export function briefly(title) {
  const characters = [...title];
  return characters.length > BRIEF_LENGTH
    ? `${characters
        .slice(0, BRIEF_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : title;
}
