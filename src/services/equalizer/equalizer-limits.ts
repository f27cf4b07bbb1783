import { clampToRange, type Range } from '@/lib/range';
import type { EqualizerConfiguration } from '@/ports/audio-engine';

export type EqualizerParameter = 'preampDb' | 'freqHz' | 'gainDb' | 'q';

export type ParameterRanges = Record<EqualizerParameter, Range>;

export const MAX_BAND_COUNT = 10;
export const MAX_CURVE_POINT_COUNT = 127;
export const MAX_GAIN_DB = 12;

/** AutoEq's files are under 2 KB. The limit applies to characters of text and to bytes of a file. */
export const MAX_TEXT_LENGTH = 100_000;

export const EDITOR_RANGES: ParameterRanges = {
  preampDb: { min: -MAX_GAIN_DB, max: MAX_GAIN_DB },
  freqHz: { min: 20, max: 20_000 },
  gainDb: { min: -MAX_GAIN_DB, max: MAX_GAIN_DB },
  q: { min: 0.1, max: 10 },
};

/** Wider than the editor's, because clamping one of two opposing filters can add tens of dB. */
export const IMPORT_RANGES: ParameterRanges = {
  preampDb: { min: -60, max: 60 },
  freqHz: { min: 1, max: 100_000 },
  gainDb: { min: -60, max: 60 },
  q: { min: 0.01, max: 100 },
};

/** Widens the editor's ranges to hold `configurations`, so that editing never makes a value jump. */
export function getEditableRanges(configurations: EqualizerConfiguration[]): ParameterRanges {
  const bands = configurations.flatMap(({ mode, bands }) => (mode === 'parametric' ? bands : []));
  const widenRange = ({ min, max }: Range, values: number[]): Range => ({
    min: Math.min(min, ...values),
    max: Math.max(max, ...values),
  });
  const widenBandRange = (parameter: 'freqHz' | 'gainDb' | 'q') =>
    widenRange(
      EDITOR_RANGES[parameter],
      bands.map((band) => band[parameter]),
    );
  return {
    preampDb: widenRange(
      EDITOR_RANGES.preampDb,
      configurations.map(({ preampDb }) => preampDb),
    ),
    freqHz: widenBandRange('freqHz'),
    gainDb: widenBandRange('gainDb'),
    q: widenBandRange('q'),
  };
}

/** Rounds a value from a gesture to a step that is easy to hit, within `range`. */
export function snapParameter(parameter: EqualizerParameter, value: number, range: Range): number {
  if (parameter === 'freqHz') return clampToRange(Math.round(Number(value.toPrecision(3))), range);
  if (parameter === 'q') return clampToRange(Number(value.toPrecision(2)), range);
  return clampToRange(Math.round(value * 2) / 2 + 0, range);
}
