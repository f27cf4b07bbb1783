import {
  clearIndexedItems,
  deleteIndexedItems,
  hasIndexedItems,
  listChangedItems,
  listStaleItemIds,
  recordIndexedItems,
  type ChangedItem,
} from '@/database/queries/search-index.queries';
import { createCoalescedTask } from '@/lib/coalesced-task';
import type { Unsubscribe } from '@/ports/subscription';
import type { SearchItem, SystemSearchIndex } from '@/ports/system-search-index';
import type { MediaKind } from '@/ports/voice-assistant';
import { subscribeToContentChanges, type ContentSources } from '../hands-free/content-changes';
import type { MediaLoader } from '../hands-free/media-loader';
import { formatMediaLink } from '../hands-free/media-reference';
import {
  localizeName,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  VARIOUS_ARTISTS,
} from '../library/placeholder-names';
import type { StartableService } from '../startup/startup.service';

/** Change it together with the format of the items: each device then rebuilds its index. */
const INDEX_TOKEN = 'format-1';
const BATCH_SIZE = 250;
/** Songs are last, because Android drops the items past its document limit. */
const KINDS_BY_PRIORITY: MediaKind[] = ['playlist', 'artist', 'album', 'song'];

export interface SystemSearchService extends StartableService {
  /** Sends what changed since the last update. It runs by itself after the launch scan and each change. */
  updateIndex(): Promise<void>;
}

interface Dependencies extends ContentSources {
  mediaLoader: MediaLoader;
  systemSearchIndex: SystemSearchIndex;
}

/** A batch is recorded after the system accepts it, so an interrupted update resumes. */
export function createSystemSearchService(dependencies: Dependencies): SystemSearchService {
  const { database, mediaLoader, scan, settings, systemSearchIndex } = dependencies;
  const { translate } = settings;
  let isReindexRequested = false;
  /** Comparing 25,000 songs occupies the database for over 100 ms, so a playlist edit omits it. */
  let isLibraryCurrent = false;
  let isDisposed = false;
  let subscriptions: Unsubscribe[] = [];

  function createSearchItem(kind: MediaKind, item: ChangedItem): SearchItem {
    const kindLabels = kind === 'song' ? [] : [translate(`handsFree.search.${kind}`)];
    const credits = [item.artist, item.album].filter((name) => name !== null);
    return {
      id: formatMediaLink({ kind, id: item.id }),
      kind,
      title: localizeName(item.title, translate),
      subtitle: [...kindLabels, ...credits.map((name) => localizeName(name, translate))].join(
        ' · ',
      ),
      artworkPath: mediaLoader.resolveArtworkPath(item.artworkPath),
    };
  }

  async function deleteStaleItems(kind: MediaKind): Promise<void> {
    while (!isDisposed) {
      const ids = await listStaleItemIds(database.orm, kind, BATCH_SIZE);
      if (ids.length === 0) return;
      const deletedIds = ids.map((id) => formatMediaLink({ kind, id }));
      await systemSearchIndex.applyBatch({
        upsertedItems: [],
        deletedIds,
        indexToken: INDEX_TOKEN,
      });
      await database.runTransaction([], (orm) => deleteIndexedItems(orm, kind, ids));
    }
  }

  async function sendChangedItems(kind: MediaKind): Promise<void> {
    let afterId = '';
    while (!isDisposed) {
      const items = await listChangedItems(database.orm, kind, {
        language: settings.translatorStore.getState().language,
        translatedNames: [UNKNOWN_ARTIST, UNKNOWN_ALBUM, VARIOUS_ARTISTS],
        afterId,
        limit: BATCH_SIZE,
      });
      const lastItem = items.at(-1);
      if (!lastItem) return;
      const upsertedItems = items.map((item) => createSearchItem(kind, item));
      await systemSearchIndex.applyBatch({
        upsertedItems,
        deletedIds: [],
        indexToken: INDEX_TOKEN,
      });
      await database.runTransaction([], (orm) => recordIndexedItems(orm, kind, items));
      afterId = lastItem.id;
    }
  }

  /** The record and the index can be lost separately, as when a backup restores only the record. */
  async function isRecordValid(): Promise<boolean> {
    if (isReindexRequested) return false;
    const indexToken = await systemSearchIndex.getIndexToken();
    return indexToken === INDEX_TOKEN && hasIndexedItems(database.orm);
  }

  async function sendChanges(): Promise<void> {
    if (isDisposed || !(await systemSearchIndex.isIndexAvailable())) return;
    if (!(await isRecordValid())) {
      isReindexRequested = false;
      isLibraryCurrent = false;
      await database.runTransaction([], clearIndexedItems);
      await systemSearchIndex.deleteAllItems();
    }
    const kinds: MediaKind[] = isLibraryCurrent ? ['playlist'] : KINDS_BY_PRIORITY;
    isLibraryCurrent = true;
    for (const kind of kinds) await deleteStaleItems(kind);
    for (const kind of kinds) await sendChangedItems(kind);
  }

  const runUpdate = createCoalescedTask(() =>
    sendChanges().catch((error: unknown) => {
      isLibraryCurrent = false;
      console.error('Search index update failed', error);
    }),
  );

  function updateIndex(): Promise<void> {
    isLibraryCurrent = false;
    return runUpdate();
  }

  return {
    updateIndex,
    async start() {
      subscriptions = [
        subscribeToContentChanges(dependencies, ['library', 'playlists'], ({ isPlaylistEdit }) =>
          isPlaylistEdit ? runUpdate() : updateIndex(),
        ),
        // The first update follows the launch scan, so that it does not delay the first screen's reads.
        scan.store.subscribe((state, previousState) => {
          if (state.hasScanned && !previousState.hasScanned) void updateIndex();
        }),
        systemSearchIndex.subscribe(() => {
          isReindexRequested = true;
          void updateIndex();
        }),
      ];
      if (scan.store.getState().hasScanned) void updateIndex();
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Waits for the batch in progress.
      await updateIndex();
    },
  };
}
