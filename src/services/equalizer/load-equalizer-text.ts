import { createLogSequence } from '@/lib/logarithmic-scale';
import type { AudioEngine, EqualizerBand, EqualizerConfiguration } from '@/ports/audio-engine';
import { EDITOR_RANGES } from './equalizer-limits';
import { parseEqualizerText } from './parse-equalizer-text';

export interface LoadedEqualizerText {
  configuration: EqualizerConfiguration;
  clampedPointCount: number;
}

type ResponseSource = Pick<AudioEngine, 'getFrequencyResponse'>;

/** Wide treble filters change shape with the rate, so both ends of the usual span are checked. */
const CHECKED_SAMPLE_RATES = [44_100, 48_000, 192_000];
const CHECKED_FREQUENCY_COUNT = 512;

/** Returns the preamp, in steps of 0.1 dB, that cancels the peak of the bands' combined response. */
async function computePreampDb(
  bands: EqualizerBand[],
  audioEngine: ResponseSource,
): Promise<number> {
  const configuration: EqualizerConfiguration = { mode: 'parametric', preampDb: 0, bands };
  const frequenciesHz = [
    ...createLogSequence(CHECKED_FREQUENCY_COUNT, EDITOR_RANGES.freqHz),
    ...bands.map((band) => band.freqHz),
  ];
  const responsesDb = await Promise.all(
    CHECKED_SAMPLE_RATES.map((sampleRate) =>
      audioEngine.getFrequencyResponse(configuration, sampleRate, frequenciesHz),
    ),
  );
  // Rounding to 0.001 dB first keeps a floating-point error from adding a step.
  const peakDb = Number(Math.max(...responsesDb.flat()).toFixed(3));
  return peakDb > 0 ? Math.floor(-peakDb * 10) / 10 : 0;
}

/** Parses `text` and supplies a missing preamp. Throws `EqualizerTextError`. */
export async function loadEqualizerText(
  text: string,
  audioEngine: ResponseSource,
): Promise<LoadedEqualizerText> {
  const { mode, bands, clampedPointCount, ...parsedText } = parseEqualizerText(text);
  const preampDb =
    parsedText.preampDb ?? (mode === 'parametric' ? await computePreampDb(bands, audioEngine) : 0);
  return { configuration: { mode, preampDb, bands }, clampedPointCount };
}
