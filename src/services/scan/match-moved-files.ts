import type { Orm } from '@/database/database';
import { getTrackRows, type IndexedRow } from '@/database/queries/track-files.queries';
import { splitIntoBatches } from '@/lib/batches';
import { getBaseName } from '@/lib/relative-paths';
import { yieldToEventLoop } from '@/lib/time-slicing';
import { BATCH_SIZE } from '../library/change-tracks';
import { UNKNOWN_ALBUM } from '../library/placeholder-names';

export interface MovedFileMatcher {
  /** Returns the absent row that `row` continues, if any. Each is returned at most once. */
  takePredecessor(row: IndexedRow): IndexedRow | null;
  isTaken(trackId: string): boolean;
}

type FileStat = Pick<IndexedRow, 'sizeBytes' | 'modifiedAt'>;

const COMPARED_COLUMNS = [
  'relativePath',
  'sizeBytes',
  'modifiedAt',
  'format',
  'codec',
  'sampleRate',
  'title',
  'artist',
  'album',
  'trackNo',
] as const;

/** Retagging can shift an estimated duration slightly. */
const DURATION_TOLERANCE_MS = 1000;
/** Bounds the work when thousands of absent files share a key. */
const MAX_CANDIDATE_COUNT = 50;

/** Two rows that share a key are candidates for being the same file. */
function createMatchKeys(row: IndexedRow): string[] {
  const { relativePath, sizeBytes, modifiedAt, durationMs, title, artist, album } = row;
  const keys = [
    // Retagged in place.
    ['path', relativePath],
    // Moved or renamed.
    ...(modifiedAt === null ? [] : [['stat', sizeBytes, modifiedAt, durationMs]]),
    // Copied to another directory, or moved while only in the cloud.
    ['name', sizeBytes, getBaseName(relativePath)],
  ];
  // Retagged and moved at once, as a tagger that also renames files does.
  if (durationMs > 0) {
    keys.push(['artist', durationMs, title, artist]);
    if (album !== UNKNOWN_ALBUM) keys.push(['album', durationMs, title, album]);
    if (row.trackNo !== null) keys.push(['number', durationMs, album, artist, row.trackNo]);
  }
  return keys.map((parts) => parts.join('\n'));
}

/** Refuses a different recording that took over a path. */
function canBeSameRecording(left: IndexedRow, right: IndexedRow): boolean {
  return (
    left.durationMs === 0 ||
    right.durationMs === 0 ||
    left.title === right.title ||
    Math.abs(left.durationMs - right.durationMs) <= DURATION_TOLERANCE_MS
  );
}

function countEqualColumns(left: IndexedRow, right: IndexedRow): number {
  return COMPARED_COLUMNS.filter((column) => left[column] === right[column]).length;
}

/** Equal before and after a move or a rename. */
function createStatKey({ sizeBytes, modifiedAt }: FileStat): string {
  return `${sizeBytes}:${modifiedAt}`;
}

/** `pendingFiles` are the files that the scan has yet to index. */
export async function loadMovedFileMatcher(
  orm: Orm,
  absentIds: string[],
  pendingFiles: FileStat[] = [],
): Promise<MovedFileMatcher> {
  const availableRows = new Map<string, IndexedRow>();
  const rowsByKey = new Map<string, Set<IndexedRow>>();
  for (const batchIds of splitIntoBatches(absentIds, BATCH_SIZE)) {
    for (const row of await getTrackRows(orm, batchIds)) {
      availableRows.set(row.id, row);
      for (const key of createMatchKeys(row)) {
        rowsByKey.set(key, (rowsByKey.get(key) ?? new Set<IndexedRow>()).add(row));
      }
    }
    await yieldToEventLoop();
  }

  const pendingStatKeys = new Set(absentIds.length > 0 ? pendingFiles.map(createStatKey) : []);

  /** A row whose file was only moved waits for that file, whatever is indexed before it. */
  function isReservedForOtherFile(candidate: IndexedRow, row: IndexedRow): boolean {
    return candidate.sizeBytes !== row.sizeBytes && pendingStatKeys.has(createStatKey(candidate));
  }

  function findBestMatch(row: IndexedRow): IndexedRow | null {
    let bestMatch: IndexedRow | null = null;
    let bestScore = -1;
    for (const key of createMatchKeys(row)) {
      let candidateCount = 0;
      for (const candidate of rowsByKey.get(key) ?? []) {
        if (++candidateCount > MAX_CANDIDATE_COUNT) break;
        if (isReservedForOtherFile(candidate, row)) continue;
        const score = canBeSameRecording(candidate, row) ? countEqualColumns(candidate, row) : -1;
        if (score > bestScore) [bestMatch, bestScore] = [candidate, score];
      }
    }
    return bestMatch;
  }

  return {
    isTaken: (trackId) => !availableRows.has(trackId),
    takePredecessor(row) {
      if (availableRows.size === 0) return null;
      // An import can bring a file back under the very id of an absent row.
      const predecessor = availableRows.get(row.id) ?? findBestMatch(row);
      if (predecessor === null) return null;
      availableRows.delete(predecessor.id);
      for (const key of createMatchKeys(predecessor)) rowsByKey.get(key)?.delete(predecessor);
      return predecessor;
    },
  };
}
