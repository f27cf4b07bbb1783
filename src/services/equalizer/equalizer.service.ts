import { createStore } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import { createCoalescedTask } from '@/lib/coalesced-task';
import type { AudioEngine } from '@/ports/audio-engine';
import type { Clipboard } from '@/ports/clipboard';
import type { Device } from '@/ports/device';
import type { FilePicker } from '@/ports/file-picker';
import type { FileStorage } from '@/ports/file-storage';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import type { Toasts } from '@/stores/toast.store';
import type { SettingsService } from '../settings/settings.service';
import { createStoredValue } from '../settings/stored-value';
import { DEFAULT_GRAPHIC_DRAFT } from './built-in-presets';
import { activateDraft, draftsSchema, findActivePreset } from './equalizer-drafts';
import { createEqualizerEditor } from './equalizer-editor';
import { MAX_TEXT_LENGTH } from './equalizer-limits';
import { createPresetRepository } from './equalizer-presets';
import { EqualizerTextError } from './equalizer-text-error';
import type { EqualizerService, EqualizerState } from './equalizer.types';
import { loadEqualizerText } from './load-equalizer-text';
import { pickEqualizerFile } from './pick-equalizer-file';

interface Dependencies {
  audioEngine: AudioEngine;
  clipboard: Clipboard;
  database: Database;
  device: Device;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  settings: SettingsService;
  toasts: Toasts;
}

const getAudibleConfiguration = ({ isEnabled, activeDraft }: EqualizerState) =>
  isEnabled ? activeDraft.configuration : null;

export function createEqualizerService(dependencies: Dependencies): EqualizerService {
  const { audioEngine, clipboard, filePicker, fileStorage, keyValueStorage, settings, toasts } =
    dependencies;
  const store = createStore<EqualizerState>(() => ({
    isEnabled: false,
    activeDraft: DEFAULT_GRAPHIC_DRAFT,
    inactiveDrafts: [],
    presets: [],
  }));
  const editor = createEqualizerEditor({ ...dependencies, store });
  const presetRepository = createPresetRepository({ ...dependencies, store });
  const storedDrafts = createStoredValue(keyValueStorage, 'equalizerDrafts', draftsSchema);
  let unsubscribeFunctions: (() => void)[] = [];
  let lastSave = Promise.resolve();

  const saveDrafts = createCoalescedTask(async () => {
    const { activeDraft, inactiveDrafts } = store.getState();
    try {
      await storedDrafts.saveValue({ activeDraft, inactiveDrafts });
    } catch {
      toasts.showToast({ message: settings.translate('common.saveFailed'), tone: 'error' });
    }
  });

  function handleStateChange(state: EqualizerState, previousState: EqualizerState): void {
    const configuration = getAudibleConfiguration(state);
    if (configuration !== getAudibleConfiguration(previousState))
      audioEngine.setEqualizer(configuration);
    if (
      state.inactiveDrafts !== previousState.inactiveDrafts ||
      state.activeDraft !== previousState.activeDraft
    ) {
      lastSave = saveDrafts();
    }
  }

  return {
    ...editor,
    store,
    async start() {
      const [drafts] = await Promise.all([
        storedDrafts.loadValue(),
        presetRepository.loadPresets(),
      ]);
      if (drafts.status === 'loaded') store.setState(drafts.value);
      unsubscribeFunctions = [
        store.subscribe(handleStateChange),
        settings.store.subscribe(({ eqEnabled }) => store.setState({ isEnabled: eqEnabled })),
        settings.translatorStore.subscribe(presetRepository.translateBuiltInPresets),
      ];
      store.setState({ isEnabled: settings.store.getState().eqEnabled });
    },
    async dispose() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      await lastSave;
    },

    async saveNewPreset(name) {
      const { configuration } = store.getState().activeDraft;
      const preset = await presetRepository.createPreset(name, configuration);
      store.setState((state) => activateDraft(state, { presetId: preset.id, configuration }));
    },
    async updateActivePreset() {
      const state = store.getState();
      const preset = findActivePreset(state);
      if (preset === undefined || preset.isBuiltIn) {
        throw new Error(
          `Cannot update presetId=${state.activeDraft.presetId}; expected a user preset`,
        );
      }
      await presetRepository.updatePreset(preset.id, state.activeDraft.configuration);
    },
    renamePreset: presetRepository.renamePreset,
    deletePreset: presetRepository.deletePreset,

    async importText(text, name) {
      const { configuration, clampedPointCount } = await loadEqualizerText(text, audioEngine);
      const preset = await presetRepository.createPreset(
        name.trim() || settings.translate('equalizer.import.defaultName'),
        configuration,
      );
      editor.selectPreset(preset.id);
      return { preset, clampedPointCount };
    },
    async readClipboardText() {
      const text = await clipboard.readText();
      if (text.length > MAX_TEXT_LENGTH) throw new EqualizerTextError('tooLong');
      return text;
    },
    pickTextFile: () => pickEqualizerFile(filePicker, fileStorage),
    getFrequencyResponse: (...parameters) => audioEngine.getFrequencyResponse(...parameters),
  };
}
