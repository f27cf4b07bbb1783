import type { Database, DataTopic } from '@/database/database';
import type { Unsubscribe } from '@/ports/subscription';
import type { ScanService } from '../scan/scan.types';
import type { SettingsService } from '../settings/settings.service';

export interface ContentSources {
  database: Database;
  scan: ScanService;
  settings: SettingsService;
}

/**
 * Calls `listener` after a language change or a write to one of `topics`. The batches of a scan
 * count as one change, at its end. `isPlaylistEdit` tells that nothing but playlists changed.
 */
export function subscribeToContentChanges(
  { database, scan, settings }: ContentSources,
  topics: DataTopic[],
  listener: (change: { isPlaylistEdit: boolean }) => void,
): Unsubscribe {
  const subscriptions = [
    settings.translatorStore.subscribe(() => listener({ isPlaylistEdit: false })),
    database.subscribe((changedTopics) => {
      const isScanBatch =
        changedTopics.includes('library') && scan.store.getState().status === 'indexing';
      if (isScanBatch || !changedTopics.some((topic) => topics.includes(topic))) return;
      listener({ isPlaylistEdit: changedTopics.every((topic) => topic === 'playlists') });
    }),
    scan.store.subscribe((state, previousState) => {
      if (previousState.status === 'indexing' && state.status !== 'indexing') {
        listener({ isPlaylistEdit: false });
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
