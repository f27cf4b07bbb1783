import type { Translator } from '@/i18n';
import type { EqualizerConfiguration } from '@/ports/audio-engine';
import type { EqualizerDraft, EqualizerPreset } from './equalizer.types';

const GRAPHIC_FREQUENCIES_HZ = [31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000];

const GAINS_DB_BY_PRESET_ID = {
  flat: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  warm: [2.5, 3, 2.5, 1.5, 0.5, 0, -0.5, -1.5, -2, -2],
  bassBoost: [6, 5.5, 4, 1.5, 0, 0, 0, 0, 0, 0],
  vocal: [-3, -2, -1, 0, 1, 2.5, 3, 2, 0, -1],
  bright: [0, 0, 0, 0, 0, 0, 1, 2.5, 4, 4.5],
  car: [4, 3.5, 1, -1.5, -1, 0, 1, 2, 2.5, 2],
  lateNight: [-6, -4, -1.5, 0, 0.5, 1, 1.5, 1, 0, -1],
};

type BuiltInPresetId = keyof typeof GAINS_DB_BY_PRESET_ID;

/** The preamp cancels the largest boost, so the limiter rarely has to act. */
function createGraphicConfiguration(gainsDb: number[]): EqualizerConfiguration {
  return {
    mode: 'graphic',
    preampDb: 0 - Math.max(0, ...gainsDb),
    bands: GRAPHIC_FREQUENCIES_HZ.map((freqHz, index) => ({
      type: 'peak',
      freqHz,
      gainDb: gainsDb[index] ?? 0,
      q: 1,
    })),
  };
}

export function createBuiltInPresets(translate: Translator['translate']): EqualizerPreset[] {
  return (Object.keys(GAINS_DB_BY_PRESET_ID) as BuiltInPresetId[]).map((id) => ({
    id,
    name: translate(`equalizer.builtInPresets.${id}`),
    isBuiltIn: true,
    configuration: createGraphicConfiguration(GAINS_DB_BY_PRESET_ID[id]),
  }));
}

export const DEFAULT_GRAPHIC_DRAFT: EqualizerDraft = {
  presetId: 'flat',
  configuration: createGraphicConfiguration(GAINS_DB_BY_PRESET_ID.flat),
};

export const DEFAULT_PARAMETRIC_DRAFT: EqualizerDraft = {
  presetId: null,
  configuration: {
    mode: 'parametric',
    preampDb: 0,
    bands: [
      { type: 'lowShelf', freqHz: 80, gainDb: 0, q: 0.7 },
      { type: 'peak', freqHz: 250, gainDb: 0, q: 1 },
      { type: 'peak', freqHz: 1000, gainDb: 0, q: 1 },
      { type: 'peak', freqHz: 3000, gainDb: 0, q: 1 },
      { type: 'highShelf', freqHz: 9000, gainDb: 0, q: 0.7 },
    ],
  },
};
