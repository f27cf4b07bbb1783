import type { EventSource } from './subscription';
import type { MediaKind } from './voice-assistant';

export interface SearchItem {
  /** The item's `clarino://` link. The native side opens it when the user selects the result. */
  id: string;
  kind: MediaKind;
  title: string;
  subtitle: string;
  /** Absolute path. */
  artworkPath: string | null;
}

export interface SearchIndexBatch {
  upsertedItems: SearchItem[];
  deletedIds: string[];
  /** Stored inside the system's index, so that it disappears when the index does. */
  indexToken: string;
}

/** The system lost its index and asks for every item. */
export type SearchIndexEvent = { type: 'reindexRequested' };

/** Core Spotlight and AppSearch. */
export interface SystemSearchIndex extends EventSource<SearchIndexEvent> {
  isIndexAvailable(): Promise<boolean>;
  /** Returns the `indexToken` of the last batch, or null if the index has none. */
  getIndexToken(): Promise<string | null>;
  applyBatch(batch: SearchIndexBatch): Promise<void>;
  deleteAllItems(): Promise<void>;
}
