import type { StoreApi } from 'zustand/vanilla';
import type { EqualizerConfiguration } from '@/ports/audio-engine';
import type { Toasts } from '@/stores/toast.store';
import type { SettingsService } from '../settings/settings.service';
import {
  activateDraft,
  createNextBand,
  findDraft,
  hasUnsavedEdits,
  isSameConfiguration,
} from './equalizer-drafts';
import { MAX_BAND_COUNT } from './equalizer-limits';
import type { EqualizerDraft, EqualizerService, EqualizerState } from './equalizer.types';

export type EqualizerEditor = Pick<
  EqualizerService,
  | 'setEnabled'
  | 'selectMode'
  | 'setPreamp'
  | 'updateBand'
  | 'addBand'
  | 'removeBand'
  | 'selectPreset'
>;

interface Dependencies {
  store: StoreApi<EqualizerState>;
  settings: SettingsService;
  toasts: Toasts;
}

/** The commands that change the drafts. None of them writes to the database. */
export function createEqualizerEditor({ store, settings, toasts }: Dependencies): EqualizerEditor {
  const getConfiguration = () => store.getState().activeDraft.configuration;

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled !== store.getState().isEnabled)
      void settings.updateSettings({ eqEnabled: isEnabled });
  }

  function applyDraft(draft: EqualizerDraft): void {
    store.setState((state) => activateDraft(state, draft));
    setEnabled(true);
  }

  function editConfiguration(changes: Partial<EqualizerConfiguration>): void {
    const configuration = { ...getConfiguration(), ...changes };
    if (isSameConfiguration(configuration, getConfiguration())) return;
    applyDraft({ ...store.getState().activeDraft, configuration });
  }

  function offerUndo(message: string, draft: EqualizerDraft): void {
    const action = { label: settings.translate('common.undo'), onPress: () => applyDraft(draft) };
    toasts.showToast({ message, action });
  }

  return {
    setEnabled,
    selectMode(mode) {
      const draft = findDraft(store.getState(), mode);
      if (draft !== undefined) store.setState((state) => activateDraft(state, draft));
    },
    setPreamp: (preampDb) => editConfiguration({ preampDb }),
    updateBand(bandIndex, changes) {
      const { bands } = getConfiguration();
      editConfiguration({
        bands: bands.map((band, index) => (index === bandIndex ? { ...band, ...changes } : band)),
      });
    },
    addBand() {
      const { mode, bands } = getConfiguration();
      if (mode !== 'parametric' || bands.length >= MAX_BAND_COUNT) return;
      editConfiguration({ bands: [...bands, createNextBand(bands)] });
    },
    removeBand(bandIndex) {
      const { activeDraft } = store.getState();
      const { mode, bands } = activeDraft.configuration;
      if (mode !== 'parametric' || bands.length === 1) return;
      editConfiguration({ bands: bands.filter((_band, index) => index !== bandIndex) });
      offerUndo(
        settings.translate('equalizer.bandRemoved', { number: bandIndex + 1 }),
        activeDraft,
      );
    },
    selectPreset(presetId) {
      const state = store.getState();
      const preset = state.presets.find(({ id }) => id === presetId);
      if (preset === undefined) return;
      const replacedDraft = findDraft(state, preset.configuration.mode);
      applyDraft({ presetId, configuration: preset.configuration });
      if (replacedDraft !== undefined && hasUnsavedEdits(replacedDraft, state.presets)) {
        offerUndo(settings.translate('equalizer.editsDiscarded'), replacedDraft);
      }
    },
  };
}
