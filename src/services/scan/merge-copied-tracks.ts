import { findLaterCopies, mergeTrack } from '@/database/queries/track-copies.queries';
import { splitIntoBatches } from '@/lib/batches';
import { yieldToEventLoop } from '@/lib/time-slicing';
import { BATCH_SIZE, changeTracks } from '../library/change-tracks';
import { UNKNOWN_ALBUM } from '../library/placeholder-names';
import type { IndexingSession } from './indexer';
import type { ReconcileDependencies } from './reconcile-tracks';

/**
 * Completes a move that was done as a copy and then a deletion, with a scan in between. The copy
 * already has its own row, which receives the user data of the deleted file.
 */
export async function mergeCopiedTracks(
  { database, libraryEvents }: ReconcileDependencies,
  { listings, plan, isInherited }: IndexingSession,
): Promise<void> {
  const absentIds = new Set(plan.absentRecords.map(({ id }) => id));
  const deletedIds = plan.absentRecords
    .filter(({ storage }) => listings.filesByStorage.get(storage)?.length)
    .filter(({ id, isMissing }) => !isMissing && !isInherited(id))
    .map(({ id }) => id);

  for (const batchIds of splitIntoBatches(deletedIds, BATCH_SIZE)) {
    const copies = (await findLaterCopies(database.orm, batchIds, UNKNOWN_ALBUM)).filter(
      ({ copyId }) => !absentIds.has(copyId),
    );
    const copyIdsByTrackId = new Map(copies.map(({ trackId, copyId }) => [trackId, copyId]));
    const changes = [...copyIdsByTrackId].map(([previousId, id]) => ({ previousId, id }));
    if (changes.length > 0) {
      await changeTracks(database, [...copyIdsByTrackId].flat(), async (orm) => {
        for (const { previousId, id } of changes) await mergeTrack(orm, previousId, id);
      });
      libraryEvents.emitEvent({ type: 'trackIdsChanged', changes });
    }
    await yieldToEventLoop();
  }
}
