import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveRange, type RowRange } from './list-ranges';

function listPages(rowCount: number, pageSize: number, path: number[] = []): RowRange[] {
  const { range, subranges } = resolveRange(rowCount, pageSize, path);
  expect(subranges.length).toBeLessThanOrEqual(pageSize);
  if (subranges.length === 0) return [range];
  return subranges.flatMap((_range, index) => listPages(rowCount, pageSize, [...path, index]));
}

test('the pages of any list are full, in order, and cover each row once', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      fc.integer({ min: 2, max: 500 }),
      (rowCount, pageSize) => {
        const expectedPages = Array.from(
          { length: Math.ceil(rowCount / pageSize) },
          (_value, index) => ({
            start: index * pageSize,
            end: Math.min((index + 1) * pageSize, rowCount),
          }),
        );
        expect(listPages(rowCount, pageSize)).toEqual(expectedPages);
      },
    ),
  );
});
