import { createQueueRows, resolveRowMove } from './queue-rows';

const CURRENT_ITEM_ID = 1;
const ITEMS = [
  { id: 2, trackId: 'a', source: 'user' },
  { id: 3, trackId: 'b', source: 'context' },
  { id: 4, trackId: 'c', source: 'context' },
];
const ROWS = createQueueRows(ITEMS, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

test('labels each run of items with one source', () => {
  expect(ROWS.map((row) => row.source ?? row.track.id)).toEqual(['user', 'a', 'context', 'b', 'c']);
});

test('omits an item whose track is not in the library, with its label', () => {
  expect(createQueueRows(ITEMS, [{ id: 'c' }]).map((row) => row.key)).toEqual([
    'label-4',
    'item-4',
  ]);
});

test.each([
  ['within its section', 4, 3, { itemId: 4, afterItemId: 2, source: 'context' }],
  ['into the user section', 4, 2, { itemId: 4, afterItemId: 2, source: 'user' }],
  ['into the context section', 1, 3, { itemId: 2, afterItemId: 3, source: 'context' }],
  ['above the first label', 4, 0, { itemId: 4, afterItemId: CURRENT_ITEM_ID, source: 'user' }],
])('moves an item %s', (_target, fromIndex, toIndex, expectedMove) => {
  expect(resolveRowMove(ROWS, { fromIndex, toIndex }, CURRENT_ITEM_ID)).toEqual(expectedMove);
});
