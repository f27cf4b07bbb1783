import { z } from 'zod';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createStoredValue } from '../settings/stored-value';
import { SKIP_REASONS } from './storage-switch.types';

const target = z.enum(['local', 'cloud']);

const report = z.object({
  songCount: z.number(),
  sizeBytes: z.number(),
  skippedCount: z.number(),
  skippedFiles: z.array(z.object({ name: z.string(), reason: z.enum(SKIP_REASONS) })),
});

/** It holds no file list: each phase compares the two roots again, so repeating one is safe. */
const entrySchema = z.union([
  z.object({ target, phase: z.enum(['copying', 'deleting']) }),
  z.object({ target, phase: z.literal('copied'), report }),
]);

export function createSwitchJournal(keyValueStorage: KeyValueStorage) {
  return createStoredValue(keyValueStorage, 'storageSwitch', entrySchema.nullable());
}
