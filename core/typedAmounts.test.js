import fc from 'fast-check';
import { readAmount, typeAmount } from './typedAmounts.js';

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['89,5', 89.5],
    ['89.5', 89.5],
    [' 1 200 ', 1200],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['.5', 0.5],
    ['−3', -3],
    ['+3', 3],
    ['-0', 0],
    ['5.', 5],
    ['0,125', 0.125],
    ['1\u202f200,50', 1200.5],
    ['1’200', 1200],
    ['1.000.000', 1000000],
    ['1,00,000', 100000],
    ['１２', 12],
    ['٣٫٥', 3.5],
  ])('"%s" is %d', (typed, amount) => {
    expect(readAmount(typed, mark)).toEqual({ amount, ambiguous: false });
  });

  test.each([
    ['', 'numberMissing'],
    ['abc', 'notANumber'],
    ['1e9', 'notANumber'],
    ['.', 'notANumber'],
    ['1,2,3', 'misplacedSeparator'],
    ['1 2', 'misplacedSeparator'],
    ['0.0001', 'tooManyDecimals'],
    ['1234567890123', 'tooManyDigits'],
  ])('"%s" is refused as %s', (typed, problem) => {
    expect(readAmount(typed, mark)).toEqual({ problem });
  });

  test('any amount put in a field reads back the same', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.integer({ min: -1e6, max: 1e6 }), fc.integer({ min: 1 - 1e15, max: 1e15 - 1 })),
        (thousandths) => {
          expect(readAmount(typeAmount(thousandths / 1000, mark), mark).amount).toBe(
            thousandths / 1000,
          );
        },
      ),
      { seed: 3 },
    );
  });
});

test('only the locale can decide what 10,000 is', () => {
  expect(readAmount('10,000', '.')).toEqual({ amount: 10000, ambiguous: true });
  expect(readAmount('10.000', ',')).toEqual({ amount: 10000, ambiguous: true });
  expect(readAmount('10,000', ',')).toEqual({ amount: 10, ambiguous: true });
});
