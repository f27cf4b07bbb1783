import fc from 'fast-check';
import { computeQueueSplice, EMPTY_STORED_QUEUE } from './queue-splice';

const createItem = (id) => ({ id, trackId: `track${id}`, source: 'user', unshuffledIndex: 0 });

/** Applies the splice for `items` to `table`, as the database would. */
function saveItems({ table, stored }, items) {
  const { range, rows, result } = computeQueueSplice(stored, items);
  const { afterPosition = -Infinity, beforePosition = Infinity } = range;
  const keptRows = table.filter(
    ({ position }) => position <= afterPosition || position >= beforePosition,
  );
  const nextTable = [...keptRows, ...rows].sort((left, right) => left.position - right.position);
  return { table: nextTable, stored: result, writtenRowCount: rows.length };
}

const EMPTY_DATABASE = { table: [], stored: EMPTY_STORED_QUEUE };

test('the rows hold the items in order after any sequence of edits', () => {
  const edit = fc.record({ index: fc.nat(12), removedCount: fc.nat(3), insertedCount: fc.nat(3) });
  const property = fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), (edits) => {
    let database = EMPTY_DATABASE;
    let nextId = 0;
    for (const { index, removedCount, insertedCount } of edits) {
      const newItems = Array.from({ length: insertedCount }, () => createItem(nextId++));
      const items = database.stored.items.toSpliced(index, removedCount, ...newItems);
      database = saveItems(database, items);
      expect(database.table).toMatchObject(items);
    }
  });
  fc.assert(property, { seed: 20_270_110, numRuns: 300 });
});

test('positions stay distinct integers through 100 insertions at one index', () => {
  let database = saveItems(EMPTY_DATABASE, [createItem(-1), createItem(-2)]);

  for (let id = 0; id < 100; id++) {
    database = saveItems(database, database.stored.items.toSpliced(1, 0, createItem(id)));
  }

  const positions = database.table.map((row) => row.position);
  expect(new Set(positions.filter(Number.isSafeInteger)).size).toBe(102);
});

test('a removal writes no row', () => {
  const database = saveItems(EMPTY_DATABASE, [1, 2, 3].map(createItem));

  expect(saveItems(database, database.stored.items.toSpliced(1, 1)).writtenRowCount).toBe(0);
});
