import { z } from 'zod';
import type { Database } from '@/database/database';
import { replaceQueueRows, selectQueueRows } from '@/database/queries/queue.queries';
import { createTaskQueue } from '@/lib/task-queue';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createStoredValue } from '../../settings/stored-value';
import { CONTEXT_TYPES } from '../playback.types';
import { getCurrentItem, type QueueItem } from '../queue/queue';
import type { SavedPlayback } from '../state-machine/events';
import { computeQueueSplice, EMPTY_STORED_QUEUE, type StoredQueue } from './queue-splice';

const storedStateSchema = z.object({
  currentItemId: z.number().nullable().default(null),
  positionMs: z.number().min(0).default(0),
  listenedMs: z.number().min(0).default(0),
  isPlayCounted: z.boolean().default(false),
  shuffle: z.boolean().default(false),
  repeat: z.enum(['off', 'all', 'one']).default('off'),
  context: z
    .object({ type: z.enum(CONTEXT_TYPES), id: z.string().nullable(), name: z.string().nullable() })
    .nullable()
    .default(null),
});

type StoredState = z.infer<typeof storedStateSchema>;

export interface PlaybackStorageDependencies {
  database: Database;
  keyValueStorage: KeyValueStorage;
}

export interface PlaybackStorage {
  loadPlayback(): Promise<SavedPlayback>;
  /** Call `loadPlayback` first. */
  savePlayback(playback: SavedPlayback): Promise<void>;
}

/** If the saved item is gone, as after a kill between the two writes, the queue restarts. */
function combineSavedPlayback(items: readonly QueueItem[], state: StoredState): SavedPlayback {
  const currentIndex = items.findIndex((item) => item.id === state.currentItemId);
  const hasCurrentItem = currentIndex >= 0;
  const lastItemId = items.reduce((id, item) => Math.max(id, item.id), state.currentItemId ?? 0);
  return {
    queue: {
      items,
      currentIndex: hasCurrentItem ? currentIndex : 0,
      isShuffled: state.shuffle,
      nextItemId: lastItemId + 1,
    },
    repeat: state.repeat,
    context: hasCurrentItem ? state.context : null,
    positionMs: hasCurrentItem ? state.positionMs : 0,
    listenedMs: hasCurrentItem ? state.listenedMs : 0,
    isPlayCounted: hasCurrentItem && state.isPlayCounted,
  };
}

/** Keeps the queue in SQLite and the rest of the playback state in the key-value storage. */
export function createPlaybackStorage({
  database,
  keyValueStorage,
}: PlaybackStorageDependencies): PlaybackStorage {
  const storedState = createStoredValue(keyValueStorage, 'playback', storedStateSchema);
  const enqueueTask = createTaskQueue();
  let storedQueue: StoredQueue = EMPTY_STORED_QUEUE;

  async function saveQueueItems(items: readonly QueueItem[]): Promise<void> {
    if (items === storedQueue.items) return;
    const { range, rows, result } = computeQueueSplice(storedQueue, items);
    await database.runTransaction(['queue'], (orm) => replaceQueueRows(orm, range, rows));
    storedQueue = result;
  }

  return {
    async loadPlayback() {
      const loadResult = await storedState.loadValue();
      const rows = await selectQueueRows(database.orm);
      storedQueue = { items: rows, positions: rows.map((row) => row.position) };
      const state = loadResult.status === 'loaded' ? loadResult.value : storedStateSchema.parse({});
      return combineSavedPlayback(rows, state);
    },

    savePlayback: ({ queue, context, repeat, positionMs, listenedMs, isPlayCounted }) =>
      enqueueTask(async () => {
        await saveQueueItems(queue.items);
        await storedState.saveValue({
          currentItemId: getCurrentItem(queue)?.id ?? null,
          shuffle: queue.isShuffled,
          context,
          repeat,
          positionMs,
          listenedMs,
          isPlayCounted,
        });
      }),
  };
}
