import type { ZodType } from 'zod';
import { createTaskQueue } from '@/lib/task-queue';
import type { KeyValueStorage } from '@/ports/key-value-storage';

export type LoadResult<Value> =
  { status: 'loaded'; value: Value } | { status: 'absent' } | { status: 'unreadable' };

export interface StoredValue<Value> {
  loadValue(): Promise<LoadResult<Value>>;
  /** Call `loadValue` first. */
  saveValue(value: Value): Promise<void>;
}

const MAX_SLOT_COUNT = 8;

/**
 * A JSON value validated by `schema`. Text that cannot be read is never overwritten: the value
 * moves on to the next slot (`key.1`, `key.2`, …).
 */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  const enqueueTask = createTaskQueue();
  let writableKey: string | null = null;

  async function readSlot(slotKey: string): Promise<LoadResult<Value>> {
    try {
      const text = await storage.getItem(slotKey);
      if (text === null) return { status: 'absent' };
      return { status: 'loaded', value: schema.parse(JSON.parse(text)) };
    } catch {
      return { status: 'unreadable' };
    }
  }

  return {
    async loadValue() {
      for (let slotIndex = 0; slotIndex < MAX_SLOT_COUNT; slotIndex++) {
        const slotKey = slotIndex === 0 ? key : `${key}.${slotIndex}`;
        const result = await readSlot(slotKey);
        if (result.status === 'unreadable') continue;
        writableKey = slotKey;
        return result.status === 'absent' && slotIndex > 0 ? { status: 'unreadable' } : result;
      }
      return { status: 'unreadable' };
    },
    saveValue: (value) =>
      enqueueTask(async () => {
        if (writableKey === null) throw new Error(`No writable slot for key=${key}`);
        await storage.setItem(writableKey, JSON.stringify(value));
      }),
  };
}
