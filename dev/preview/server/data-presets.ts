import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from '@/services/settings/settings.schema';
import { createNodePorts } from '../../stand-ins/create-node-ports';
import type { DataPreset } from '../protocol';

export const SAMPLE_MUSIC_DIRECTORY = path.resolve(__dirname, '../../sample-library/music');

/** Replaces everything in `dataDirectory` with the content of `preset`. */
export async function writeDataPreset(dataDirectory: string, preset: DataPreset): Promise<void> {
  await rm(dataDirectory, { recursive: true, force: true });
  await mkdir(dataDirectory, { recursive: true });
  if (preset === 'freshInstall') return;

  const { ports, musicDirectory, dispose } = createNodePorts(dataDirectory);
  try {
    const settings: Partial<Settings> = { storageMode: 'local' };
    await ports.keyValueStorage.setItem('settings', JSON.stringify(settings));
    if (preset === 'sampleLibrary') {
      await cp(SAMPLE_MUSIC_DIRECTORY, musicDirectory, { recursive: true });
    }
  } finally {
    await dispose();
  }
}
