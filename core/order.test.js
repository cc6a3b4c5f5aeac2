import { moveInOrder, nextSortOrder } from './order.js';

const items = [...'abc'].reduce(
  (list, id) => [...list, { id, sortOrder: nextSortOrder(list) }],
  [],
);

test('a move changes only the item that moved', () => {
  expect(moveInOrder(items, 'c', -1)).toMatchObject([
    { record: { id: 'c' }, fields: { sortOrder: 512 } },
  ]);
  expect(moveInOrder(items, 'b', 1)).toMatchObject([
    { record: { id: 'b' }, fields: { sortOrder: 3072 } },
  ]);
});

test('nothing moves past the end', () => {
  expect(moveInOrder(items, 'a', -1)).toEqual([]);
});
