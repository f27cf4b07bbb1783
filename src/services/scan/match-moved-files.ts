import type { Orm } from '@/database/database';
import { getTrackRows, type IndexedRow } from '@/database/queries/track-files.queries';
import { appendToGroup, splitIntoBatches } from '@/lib/batches';
import { getBaseName } from '@/lib/relative-paths';
import { yieldToEventLoop } from '@/lib/time-slicing';
import { BATCH_SIZE } from '../library/change-tracks';
import { UNKNOWN_ALBUM } from '../library/placeholder-names';

export interface MovedFileMatcher {
  /** Returns the absent row that `row` continues, if any. Each is returned at most once. */
  takePredecessor(row: IndexedRow): IndexedRow | null;
  isTaken(trackId: string): boolean;
}

const COMPARED_COLUMNS = [
  'relativePath',
  'sizeBytes',
  'modifiedAt',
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

/** Two rows that share a key are candidates for being the same file. The surest key is first. */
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

export async function loadMovedFileMatcher(
  orm: Orm,
  absentIds: string[],
): Promise<MovedFileMatcher> {
  const rowsByKey = new Map<string, IndexedRow[]>();
  for (const batchIds of splitIntoBatches(absentIds, BATCH_SIZE)) {
    for (const row of await getTrackRows(orm, batchIds)) {
      for (const key of createMatchKeys(row)) appendToGroup(rowsByKey, key, row);
    }
    await yieldToEventLoop();
  }
  const takenIds = new Set<string>();

  function listCandidates(key: string): IndexedRow[] {
    const candidates: IndexedRow[] = [];
    for (const row of rowsByKey.get(key) ?? []) {
      if (candidates.length === MAX_CANDIDATE_COUNT) break;
      if (!takenIds.has(row.id)) candidates.push(row);
    }
    return candidates;
  }

  return {
    isTaken: (trackId) => takenIds.has(trackId),
    takePredecessor(row) {
      if (takenIds.size === absentIds.length) return null;
      const [predecessor] = [...new Set(createMatchKeys(row).flatMap(listCandidates))]
        .filter((candidate) => canBeSameRecording(candidate, row))
        .map((candidate) => ({ candidate, score: countEqualColumns(candidate, row) }))
        .sort((left, right) => right.score - left.score);
      if (predecessor === undefined) return null;
      takenIds.add(predecessor.candidate.id);
      return predecessor.candidate;
    },
  };
}
