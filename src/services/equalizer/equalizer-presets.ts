import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import * as queries from '@/database/queries/equalizer.queries';
import { createTaskQueue } from '@/lib/task-queue';
import type { EqualizerConfiguration } from '@/ports/audio-engine';
import type { Device } from '@/ports/device';
import {
  createUniqueName,
  findPlaylistNameProblem,
  normalizePlaylistName,
} from '../playlists/playlist-name';
import type { SettingsService } from '../settings/settings.service';
import { createBuiltInPresets } from './built-in-presets';
import { removePresetDraft } from './equalizer-drafts';
import type { EqualizerPreset, EqualizerState } from './equalizer.types';

interface Dependencies {
  store: StoreApi<EqualizerState>;
  database: Database;
  device: Device;
  settings: SettingsService;
}

/** Keeps `store.presets` equal to the database's presets followed by the built-in ones. */
export function createPresetRepository({ store, database, device, settings }: Dependencies) {
  // A write picks its unique name from the store, so it waits until the previous one is published.
  const enqueueTask = createTaskQueue();
  const getUserPresets = () => store.getState().presets.filter((preset) => !preset.isBuiltIn);

  function publishPresets(userPresets: EqualizerPreset[]): void {
    store.setState({ presets: [...userPresets, ...createBuiltInPresets(settings.translate)] });
  }

  function publishChanges(presetId: string, changes: Partial<EqualizerPreset>): void {
    publishPresets(
      getUserPresets().map((preset) =>
        preset.id === presetId ? { ...preset, ...changes } : preset,
      ),
    );
  }

  /** Preset names follow the rules of playlist names. */
  function resolveName(name: string, presetId: string): string {
    const problem = findPlaylistNameProblem(name);
    if (problem !== null)
      throw new Error(`Invalid preset name=${JSON.stringify(name)}: ${problem}`);
    const otherPresets = store.getState().presets.filter((preset) => preset.id !== presetId);
    return createUniqueName(
      normalizePlaylistName(name),
      otherPresets.map((preset) => preset.name),
    );
  }

  return {
    async loadPresets(): Promise<void> {
      const storedPresets = await queries.listPresets(database.orm);
      publishPresets(storedPresets.map((preset) => ({ ...preset, isBuiltIn: false })));
    },
    translateBuiltInPresets: () => publishPresets(getUserPresets()),
    createPreset: (name: string, configuration: EqualizerConfiguration) =>
      enqueueTask(async (): Promise<EqualizerPreset> => {
        const id = device.createUuid();
        const preset = { id, name: resolveName(name, id), isBuiltIn: false, configuration };
        await database.runTransaction(['equalizer'], (orm) => queries.insertPreset(orm, preset));
        publishPresets([preset, ...getUserPresets()]);
        return preset;
      }),
    updatePreset: (presetId: string, configuration: EqualizerConfiguration) =>
      enqueueTask(async () => {
        await database.runTransaction(['equalizer'], (orm) =>
          queries.updatePresetConfiguration(orm, presetId, configuration),
        );
        publishChanges(presetId, { configuration });
      }),
    renamePreset: (presetId: string, requestedName: string) =>
      enqueueTask(async () => {
        const name = resolveName(requestedName, presetId);
        await database.runTransaction(['equalizer'], (orm) =>
          queries.updatePresetName(orm, presetId, name),
        );
        publishChanges(presetId, { name });
      }),
    deletePreset: (presetId: string) =>
      enqueueTask(async () => {
        await database.runTransaction(['equalizer'], (orm) => queries.deletePreset(orm, presetId));
        store.setState((state) => removePresetDraft(state, presetId));
        publishPresets(getUserPresets().filter((preset) => preset.id !== presetId));
      }),
  };
}
