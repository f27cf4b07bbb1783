import type { Translator } from '@/i18n';
import { findActivePreset, hasUnsavedEdits } from './equalizer-drafts';
import type { EqualizerParameter } from './equalizer-limits';
import type { EqualizerState } from './equalizer.types';

export function formatSignedNumber(
  value: number,
  fractionDigitCount: number,
  { formatNumber }: Translator,
): string {
  const magnitude = Number(Math.abs(value).toFixed(fractionDigitCount));
  const sign = value < 0 ? '−' : '+';
  return `${magnitude === 0 ? '' : sign}${formatNumber(magnitude, fractionDigitCount)}`;
}

/** Returns "+4.5 dB", "105 Hz", "1.80 kHz" or, for Q, "1.40". */
export function formatParameter(
  parameter: EqualizerParameter,
  value: number,
  translator: Translator,
): string {
  const { formatNumber } = translator;
  if (parameter === 'q') return formatNumber(value, 2);
  if (parameter !== 'freqHz') return `${formatSignedNumber(value, 1, translator)} dB`;
  if (value < 1000) return `${formatNumber(value, Number.isInteger(value) ? 0 : 1)} Hz`;
  return `${formatNumber(value / 1000, value < 10_000 ? 2 : 1)} kHz`;
}

/** Returns "250" or "16k", for an axis. */
export function formatShortFrequency(freqHz: number): string {
  return freqHz < 1000 ? String(freqHz) : `${freqHz / 1000}k`;
}

/** Returns "Warm", "Warm (edited)" or, without a preset, "Custom". */
export function formatPresetName(state: EqualizerState, { translate }: Translator): string {
  const preset = findActivePreset(state);
  if (preset === undefined) return translate('equalizer.custom');
  return hasUnsavedEdits(state.activeDraft, state.presets)
    ? translate('equalizer.editedPreset', { name: preset.name })
    : preset.name;
}
