import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { createCoalescedTask } from '@/lib/coalesced-task';
import { createLogSequence } from '@/lib/logarithmic-scale';
import { isInRange } from '@/lib/range';
import { EDITOR_RANGES } from '@/services/equalizer/equalizer-limits';

export interface ResponsePoint {
  freqHz: number;
  gainDb: number;
}

const GRID_FREQUENCIES_HZ = createLogSequence(160, EDITOR_RANGES.freqHz);

/** Returns the engine's response for the active draft: empty at first, and `null` after a failure. */
export function useFrequencyResponse(sampleRate: number): ResponsePoint[] | null {
  const { equalizer } = useServices();
  const [points, setPoints] = useState<ResponsePoint[] | null>([]);

  useEffect(() => {
    const refreshPoints = createCoalescedTask(async () => {
      const { configuration } = equalizer.store.getState().activeDraft;
      // With the bands' own frequencies, the line reaches the tip of a narrow peak.
      const frequenciesHz = [
        ...GRID_FREQUENCIES_HZ,
        ...configuration.bands.map((band) => band.freqHz),
      ]
        .filter((freqHz) => isInRange(freqHz, EDITOR_RANGES.freqHz))
        .sort((left, right) => left - right);
      try {
        const gainsDb = await equalizer.getFrequencyResponse(
          configuration,
          sampleRate,
          frequenciesHz,
        );
        if (isSubscribed)
          setPoints(
            frequenciesHz.map((freqHz, index) => ({ freqHz, gainDb: gainsDb[index] ?? 0 })),
          );
      } catch {
        if (isSubscribed) setPoints(null);
      }
    });
    let isSubscribed = true;
    const unsubscribe = equalizer.store.subscribe((state, previousState) => {
      if (state.activeDraft.configuration.bands !== previousState.activeDraft.configuration.bands)
        void refreshPoints();
    });
    void refreshPoints();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [equalizer, sampleRate]);

  return points;
}
