import { describePace } from './describe';
import en from './en.json';
import es from './es.json';
import { formatAmount, formatNumber } from './format';
import { t } from '.';

const placeholdersByKey = (strings, prefix = '') =>
  Object.entries(strings)
    .filter(([key]) => !key.endsWith('_many'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [`${prefix}${key} ${value.match(/{{\w+}}/g)?.sort() ?? ''}`]
        : placeholdersByKey(value, `${prefix}${key}.`),
    )
    .sort();

test('Spanish has every English string, with the same placeholders', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
});

test('nothing speaks of what was missed', () => {
  expect(JSON.stringify(en)).not.toMatch(/\b(missed|overdue|falling behind)\b/i);
});

test.each(['{{values}}', '$t(common.save)', '$& <b>'])('the title %s stays text', (title) => {
  expect(t('action.standing', { title, values: '2 of 10' })).toBe(`${title}: 2 of 10`);
});

test('numbers read as a person would write them', () => {
  expect([-0, 0.1 + 0.2, -1200.5].map(formatNumber)).toEqual(['0', '0.3', '−1,200.5']);
  expect([formatAmount(1, 'books'), formatAmount(1, 'km')]).toEqual(['1\u00a0book', '1\u00a0km']);
  expect(describePace({ amount: 0.37, period: 'week', daysForOne: 19 }, 'books')).toBe(
    '1\u00a0book every 19 days',
  );
});
