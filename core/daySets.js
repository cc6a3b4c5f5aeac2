import { dayNumber } from './days.js';

// A set of days, packed so that years of a habit are a few dozen numbers: day number n is bit
// n % 30 of block n / 30. The device database keeps these sets, with the same block size.

const BLOCK_DAYS = 30;

export const blockOf = (day) => Math.floor(dayNumber(day) / BLOCK_DAYS);

export function forEachDayNumber(blocks, visit) {
  for (const [block, bits] of Object.entries(blocks)) {
    const start = Number(block) * BLOCK_DAYS;
    for (let bit = 0; bits >> bit !== 0; bit += 1) {
      if ((bits >> bit) & 1) visit(start + bit);
    }
  }
}

export function firstDayNumber(blocks) {
  // Whole-number keys come in rising order, and `bits & -bits` is the lowest bit that is set.
  const block = Object.keys(blocks).find((key) => blocks[key] !== 0);
  return block ? block * BLOCK_DAYS + Math.log2(blocks[block] & -blocks[block]) : Infinity;
}
