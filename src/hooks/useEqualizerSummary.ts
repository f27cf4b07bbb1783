import { useStore } from 'zustand';
import { joinDetails } from '@/lib/join-details';
import { formatParameter, formatPresetName } from '@/services/equalizer/format-equalizer';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** Returns a line such as "Open-back · 5 bands · −5.5 dB", or `null` while the equalizer is off. */
export function useEqualizerSummary(): string | null {
  const translator = useTranslation();
  const state = useStore(useServices().equalizer.store);
  if (!state.isEnabled) return null;

  const { mode, bands, preampDb } = state.activeDraft.configuration;
  const countKey = mode === 'curve' ? 'equalizer.pointCount' : 'equalizer.bandCount';
  return joinDetails(
    formatPresetName(state, translator),
    translator.translate(countKey, { count: bands.length }),
    formatParameter('preampDb', preampDb, translator),
  );
}
