import { patch } from './changes.js';
import { compareText } from './text.js';

export const byAge = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const bySortOrder = (a, b) => a.sortOrder - b.sortOrder || byAge(a, b);

// Room between neighbours, so that a move changes one record and can't undo an edit to another.
const SPACING = 1024;

export const nextSortOrder = (items) =>
  items.reduce((next, item) => Math.max(next, item.sortOrder + SPACING), 0);

/** Moves an item past its neighbour in a sorted list: `step` is -1 for up and 1 for down. */
export function moveInOrder(items, id, step) {
  const from = items.findIndex((item) => item.id === id);
  const [item, passed, beyond] = [0, 1, 2].map((steps) => items[from + steps * step]);
  if (!item || !passed) return [];

  const room = beyond ? Math.trunc((beyond.sortOrder - passed.sortOrder) / 2) : step * SPACING;
  if (room !== 0) return [patch(item, { sortOrder: passed.sortOrder + room })];

  const moved = [...items];
  [moved[from], moved[from + step]] = [passed, item];
  return moved.map((each, place) => patch(each, { sortOrder: place * SPACING }));
}
