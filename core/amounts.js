// Amounts are stored as numbers and worked with as whole thousandths, so that sums are exact.

export const MAX_DECIMALS = 3;
export const MAX_WHOLE_DIGITS = 12;

export const toThousandths = (amount) => BigInt(Math.round(amount * 1000));

export const fromThousandths = (thousandths) => Number(thousandths) / 1000;

export const magnitude = (thousandths) => (thousandths < 0n ? -thousandths : thousandths);

export function isAmount(value) {
  return Math.abs(value) < 10 ** MAX_WHOLE_DIGITS && Math.round(value * 1000) / 1000 === value;
}

export function sumOf(amounts) {
  return fromThousandths(amounts.reduce((sum, amount) => sum + toThousandths(amount), 0n));
}

/** Two significant digits, for figures that follow the word "about". */
export function roughly(amount) {
  return Math.max(0.001, fromThousandths(toThousandths(Number(amount.toPrecision(2)))));
}
