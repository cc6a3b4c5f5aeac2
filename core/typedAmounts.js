import { MAX_DECIMALS, MAX_WHOLE_DIGITS } from './amounts.js';

// Thousands, or lakhs and crores, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function tidy(typed) {
  return typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[−–—]/g, '-')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

function splitAtDecimalMark(digits, decimalMark) {
  const [, whole, mark, decimals] = digits.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!mark || whole.includes(mark)) return { whole: digits, decimals: '', ambiguous: false };
  const ambiguous = GROUPED.test(digits);
  return ambiguous && mark !== decimalMark
    ? { whole: digits, decimals: '', ambiguous }
    : { whole, decimals, ambiguous };
}

/**
 * Reads a number as people type it. Gives `{amount, ambiguous}` or `{problem}`. It is ambiguous
 * where only the locale's decimal mark could decide, as in "10,000".
 */
export function readAmount(typed, decimalMark) {
  const text = tidy(typed);
  if (text === '') return { problem: 'numberMissing' };

  const [, sign, digits] = text.match(/^([+-]?) ?([\d., ]+)$/) ?? [];
  if (!/\d/.test(digits ?? '')) return { problem: 'notANumber' };

  const { whole, decimals, ambiguous } = splitAtDecimalMark(digits, decimalMark);
  if (/\D/.test(whole) && !GROUPED.test(whole)) return { problem: 'misplacedSeparator' };

  const wholeDigits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (wholeDigits.length > MAX_WHOLE_DIGITS) return { problem: 'tooManyDigits' };
  if (/[1-9]/.test(decimals.slice(MAX_DECIMALS))) return { problem: 'tooManyDecimals' };

  // Adding zero turns "-0" into 0.
  return { amount: Number(`${sign}0${wholeDigits}.${decimals}`) + 0, ambiguous };
}

/** The text that a field starts with, which `readAmount` reads back unchanged. */
export const typeAmount = (amount, decimalMark) => String(amount).replace('.', decimalMark);
