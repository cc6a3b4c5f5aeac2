import { validate as isUuid } from 'uuid';
import { number, setLocale, string } from 'yup';
import { isAmount } from './amounts.js';
import { isDay } from './days.js';
import { photoIdIn } from './photos.js';
import { lengthOf, storable } from './text.js';

// The kinds of field that records are made of. Each rule has a name, by which an editor finds its
// own wording, and a message, which the server gives when it refuses a record.

// yup's own message prints the value, which can be huge, deeply nested, or a user's text.
setLocale({ mixed: { notType: '${path} must be of type ${type}' } });

export const rule = (name, message, test, params) => ({
  name,
  message: `\${path} ${message}`,
  test,
  params,
  skipAbsent: true,
});

export const isId = (value) => isUuid(value) && value === value.toLowerCase();

export const id = () => string().test(rule('id', 'must be a lower-case UUID', isId));

export const day = () =>
  string().test(rule('day', 'must be a real day from 1970 to 2199, as YYYY-MM-DD', isDay));

export const time = () => string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be HH:mm');

const LAST_INSTANT = 8.64e15;

export const instant = () =>
  number().test(
    rule(
      'instant',
      'must be whole milliseconds since 1970',
      (value) => Number.isInteger(value) && value >= 0 && value <= LAST_INSTANT,
    ),
  );

export const amount = () =>
  number().test(rule('amount', 'must have at most 12 whole digits and 3 decimals', isAmount));

export const rank = () => number().min(-Number.MAX_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);

export const text = (max) =>
  string()
    .test(
      rule(
        'tooLong',
        'must be at most ${max} characters',
        (value) => value.length <= 2 * max && lengthOf(value) <= max,
        { max },
      ),
    )
    .test(
      rule(
        'storable',
        'must not hold NUL or a lone surrogate',
        (value) => storable(value) === value,
      ),
    );

export const requiredText = (max) =>
  text(max)
    .required()
    .test(rule('blank', 'must not be blank', (value) => /[^\s\u200b-\u200f\u2060]/.test(value)));

export const photoPath = () =>
  string().test(rule('photoPath', 'must be photos/<uuid>', (value) => isId(photoIdIn(value))));
