import { patch } from './changes.js';
import { compareText } from './text.js';

export const byAge = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const bySortOrder = (a, b) => a.sortOrder - b.sortOrder || byAge(a, b);

export const nextSortOrder = (items) =>
  items.reduce((next, item) => Math.max(next, item.sortOrder + 1), 0);

/** Swaps an item with its neighbour in a sorted list: `step` is -1 for up and 1 for down. */
export function moveInOrder(items, id, step) {
  const from = items.findIndex((item) => item.id === id);
  if (from < 0 || !items[from + step]) return [];
  const moved = [...items];
  [moved[from], moved[from + step]] = [items[from + step], items[from]];

  // The places keep their numbers, so two records change, unless two devices gave out the same one.
  let sortOrder = -Infinity;
  return moved.flatMap((item, place) => {
    sortOrder = Math.max(items[place].sortOrder, sortOrder + 1);
    return item.sortOrder === sortOrder ? [] : [patch(item, { sortOrder })];
  });
}
