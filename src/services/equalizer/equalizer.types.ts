import type { StoreApi } from 'zustand/vanilla';
import type { EqualizerBand, EqualizerConfiguration, EqualizerMode } from '@/ports/audio-engine';

export interface EqualizerPreset {
  id: string;
  name: string;
  isBuiltIn: boolean;
  configuration: EqualizerConfiguration;
}

/** What the editor of one mode shows, saved or not. */
export interface EqualizerDraft {
  /** The preset that the configuration started from. */
  presetId: string | null;
  configuration: EqualizerConfiguration;
}

export interface EqualizerState {
  isEnabled: boolean;
  /** The draft that is shown and, if `isEnabled`, heard. */
  activeDraft: EqualizerDraft;
  /** At most one for each other mode, so that switching modes loses no edits. */
  inactiveDrafts: EqualizerDraft[];
  /** The user's presets, newest first, then the built-in ones with translated names. */
  presets: EqualizerPreset[];
}

export interface EqualizerImportResult {
  preset: EqualizerPreset;
  clampedPointCount: number;
}

/**
 * An edit, a selection and an import also switch the equalizer on. Methods that return a promise
 * reject if the database write fails. A name that is taken gets " (2)".
 */
export interface EqualizerService {
  store: StoreApi<EqualizerState>;
  start(): Promise<void>;
  dispose(): Promise<void>;

  setEnabled(isEnabled: boolean): void;
  selectMode(mode: EqualizerMode): void;
  setPreamp(preampDb: number): void;
  updateBand(bandIndex: number, changes: Partial<EqualizerBand>): void;
  /** Appends a neutral parametric band in the widest gap between the others, up to 10 bands. */
  addBand(): void;
  /** Removes a parametric band and offers Undo. */
  removeBand(bandIndex: number): void;

  /** Offers Undo if that discards unsaved edits. */
  selectPreset(presetId: string): void;
  saveNewPreset(name: string): Promise<void>;
  /** Stores the active draft in the user preset that it started from. */
  updateActivePreset(): Promise<void>;
  renamePreset(presetId: string, name: string): Promise<void>;
  deletePreset(presetId: string): Promise<void>;

  /** Saves and selects a new preset, or rejects with `EqualizerTextError` and saves nothing. */
  importText(text: string, name: string): Promise<EqualizerImportResult>;
  /** This and `pickTextFile` reject with `EqualizerTextError` past `MAX_TEXT_LENGTH`. */
  readClipboardText(): Promise<string>;
  /** Returns the text of a file that the user picks and a name for it, or `null` on cancel. */
  pickTextFile(): Promise<{ name: string; text: string } | null>;

  /** Returns the engine's response in dB, without the preamp. */
  getFrequencyResponse(
    configuration: EqualizerConfiguration,
    sampleRate: number,
    frequenciesHz: number[],
  ): Promise<number[]>;
}
