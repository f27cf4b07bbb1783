import type { Translator } from '@/i18n';
import { splitIntoBatches } from '@/lib/batches';
import type { CarListLimits, CarPage, CarRow } from '@/ports/car-screen';
import { resolveRange, type RowRange } from './list-ranges';
import { formatRangeId } from './node-ids';

export interface CarList {
  id: string;
  title: string;
  rowCount: number;
  countKey:
    | 'common.songCount'
    | 'common.albumCount'
    | 'handsFree.car.artistCount'
    | 'handsFree.car.playlistCount';
  emptyState: NonNullable<CarPage['emptyState']>;
  /** Shown first on the list's top page. */
  headerRow?: CarRow;
  loadRows(offset: number, limit: number): Promise<CarRow[]>;
  /** Only for a list in A–Z order, whose ranges are labelled by name instead of by position. */
  loadTitles?(indices: number[]): Promise<string[]>;
}

/** One header or back row, and two ranges. */
const MIN_ROW_COUNT = 3;
const MAX_BOUNDARY_TITLE_LENGTH = 14;

function shortenTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_BOUNDARY_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_BOUNDARY_TITLE_LENGTH).join('').trimEnd()}…`;
}

async function loadRangeTitles({ loadTitles }: CarList, ranges: RowRange[]): Promise<string[]> {
  if (!loadTitles) return ranges.map(({ start, end }) => `${start + 1} – ${end}`);
  const titles = await loadTitles(ranges.flatMap(({ start, end }) => [start, end - 1]));
  return splitIntoBatches(titles, 2).map((titlePair) => titlePair.map(shortenTitle).join(' – '));
}

/** Returns the rows at `requestedPath`, or their ranges if they exceed `maxRowCount`. */
export async function loadListPage(
  list: CarList,
  requestedPath: number[],
  { maxRowCount, rangeAction }: CarListLimits,
  translate: Translator['translate'],
): Promise<CarPage> {
  if (!(maxRowCount >= MIN_ROW_COUNT)) {
    throw new Error(`Unsupported maxRowCount=${maxRowCount}; expected at least ${MIN_ROW_COUNT}`);
  }
  const { title } = list;
  if (list.rowCount === 0) return { title, rows: [], emptyState: list.emptyState };

  const { range, subranges, path } = resolveRange(list.rowCount, maxRowCount - 1, requestedPath);
  const rows: CarRow[] = [];
  if (path.length === 0 && list.headerRow) rows.push(list.headerRow);
  if (path.length > 0 && rangeAction === 'replaceList') {
    rows.push({
      nodeId: formatRangeId(list.id, path.slice(0, -1)),
      action: 'replaceList',
      title: translate('handsFree.car.back'),
      subtitle: null,
      artworkPath: null,
      icon: 'back',
    });
  }

  if (subranges.length === 0) {
    rows.push(...(await list.loadRows(range.start, range.end - range.start)));
    return { title, rows, emptyState: null };
  }
  const rangeTitles = await loadRangeTitles(list, subranges);
  const rangeRows = subranges.map(({ start, end }, index): CarRow => ({
    nodeId: formatRangeId(list.id, [...path, index]),
    action: rangeAction,
    title: rangeTitles[index] ?? '',
    subtitle: translate(list.countKey, { count: end - start }),
    artworkPath: null,
    icon: 'range',
  }));
  return { title, rows: [...rows, ...rangeRows], emptyState: null };
}
