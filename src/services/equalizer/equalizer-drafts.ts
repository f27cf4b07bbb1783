import { z } from 'zod';
import type { EqualizerBand, EqualizerConfiguration, EqualizerMode } from '@/ports/audio-engine';
import { DEFAULT_GRAPHIC_DRAFT, DEFAULT_PARAMETRIC_DRAFT } from './built-in-presets';
import { EDITOR_RANGES } from './equalizer-limits';
import type { EqualizerDraft, EqualizerPreset, EqualizerState } from './equalizer.types';

export type EqualizerDrafts = Pick<EqualizerState, 'activeDraft' | 'inactiveDrafts'>;

const draftSchema = z.object({
  presetId: z.string().nullable(),
  configuration: z.object({
    mode: z.enum(['graphic', 'parametric', 'curve']),
    preampDb: z.number(),
    bands: z.array(
      z.object({
        type: z.enum(['peak', 'lowShelf', 'highShelf']),
        freqHz: z.number().positive(),
        gainDb: z.number(),
        q: z.number().positive(),
      }),
    ),
  }),
});

export const draftsSchema = z.object({
  activeDraft: draftSchema,
  inactiveDrafts: z.array(draftSchema),
});

/** The curve mode has no default: it has a draft only once an imported curve was selected. */
export function findDraft(
  { activeDraft, inactiveDrafts }: EqualizerDrafts,
  mode: EqualizerMode,
): EqualizerDraft | undefined {
  return [activeDraft, ...inactiveDrafts, DEFAULT_GRAPHIC_DRAFT, DEFAULT_PARAMETRIC_DRAFT].find(
    (draft) => draft.configuration.mode === mode,
  );
}

/** Makes `draft` the active one, in place of the draft of its mode. */
export function activateDraft(
  { activeDraft, inactiveDrafts }: EqualizerDrafts,
  draft: EqualizerDraft,
): EqualizerDrafts {
  return {
    activeDraft: draft,
    inactiveDrafts: [activeDraft, ...inactiveDrafts].filter(
      ({ configuration }) => configuration.mode !== draft.configuration.mode,
    ),
  };
}

/** Drops the draft of a deleted preset. If it was active, the graphic draft takes over. */
export function removePresetDraft(
  { activeDraft, inactiveDrafts }: EqualizerDrafts,
  presetId: string,
): EqualizerDrafts {
  const remainingDrafts = inactiveDrafts.filter((draft) => draft.presetId !== presetId);
  if (activeDraft.presetId !== presetId) return { activeDraft, inactiveDrafts: remainingDrafts };
  const graphicDraft = remainingDrafts.find(
    ({ configuration }) => configuration.mode === 'graphic',
  );
  return {
    activeDraft: graphicDraft ?? DEFAULT_GRAPHIC_DRAFT,
    inactiveDrafts: remainingDrafts.filter((draft) => draft !== graphicDraft),
  };
}

export function isSameConfiguration(
  left: EqualizerConfiguration,
  right: EqualizerConfiguration,
): boolean {
  const serialize = ({ mode, preampDb, bands }: EqualizerConfiguration) =>
    [mode, preampDb, bands.map(({ type, freqHz, gainDb, q }) => [type, freqHz, gainDb, q])].join();
  return serialize(left) === serialize(right);
}

export function findActivePreset({
  activeDraft,
  presets,
}: EqualizerState): EqualizerPreset | undefined {
  return presets.find((preset) => preset.id === activeDraft.presetId);
}

export function hasUnsavedEdits(draft: EqualizerDraft, presets: EqualizerPreset[]): boolean {
  const origin = presets.find((preset) => preset.id === draft.presetId) ?? DEFAULT_PARAMETRIC_DRAFT;
  return !isSameConfiguration(draft.configuration, origin.configuration);
}

/** Returns a neutral band in the middle of the widest gap between `bands`, on a log axis. */
export function createNextBand(bands: EqualizerBand[]): EqualizerBand {
  const { min, max } = EDITOR_RANGES.freqHz;
  const upperEdgesHz = [...bands.map((band) => band.freqHz), max].sort(
    (left, right) => left - right,
  );
  let widestGap = { lowerHz: min, upperHz: min };
  let lowerHz = min;
  for (const upperHz of upperEdgesHz.filter((edgeHz) => edgeHz > min && edgeHz <= max)) {
    if (upperHz / lowerHz > widestGap.upperHz / widestGap.lowerHz) widestGap = { lowerHz, upperHz };
    lowerHz = upperHz;
  }
  const freqHz = Number(Math.sqrt(widestGap.lowerHz * widestGap.upperHz).toPrecision(2));
  return { type: 'peak', freqHz, gainDb: 0, q: 1 };
}
