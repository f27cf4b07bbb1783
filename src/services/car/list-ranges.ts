export interface RowRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface ResolvedRange {
  range: RowRange;
  /** The part of the requested path that exists. It is shorter if the list has shrunk. */
  path: number[];
  /** Empty if `range` fits on one page. */
  subranges: RowRange[];
}

/** More ranges than this take a driver too long to read. */
const MAX_SUBRANGE_COUNT = 20;

/** Splits evenly, into as few levels as possible. Every page but the last is full. */
function splitRange({ start, end }: RowRange, pageSize: number): RowRange[] {
  const pageCount = Math.ceil((end - start) / pageSize);
  if (pageCount <= 1) return [];
  const maxSubrangeCount = Math.min(pageSize, MAX_SUBRANGE_COUNT);
  let levelCount = 1;
  while (maxSubrangeCount ** levelCount < pageCount) levelCount++;
  let subrangeCount = 2;
  while (subrangeCount ** levelCount < pageCount) subrangeCount++;

  const subrangeSize = Math.ceil(pageCount / subrangeCount) * pageSize;
  const subranges: RowRange[] = [];
  for (let subrangeStart = start; subrangeStart < end; subrangeStart += subrangeSize) {
    subranges.push({ start: subrangeStart, end: Math.min(subrangeStart + subrangeSize, end) });
  }
  return subranges;
}

/** Follows `path`, a subrange index for each level, down from the whole list. */
export function resolveRange(rowCount: number, pageSize: number, path: number[]): ResolvedRange {
  let range = { start: 0, end: rowCount };
  let subranges = splitRange(range, pageSize);
  let depth = 0;
  for (const subrangeIndex of path) {
    const subrange = subranges[subrangeIndex];
    if (!subrange) break;
    range = subrange;
    subranges = splitRange(range, pageSize);
    depth++;
  }
  return { range, subranges, path: path.slice(0, depth) };
}
