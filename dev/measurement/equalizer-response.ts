// The expected responses are written from their definitions, independently of the engine.
import type { EqualizerBand, EqualizerConfiguration } from '@/ports/audio-engine';
import { encodeWav } from '../encoders/wav-file';
import { convertGainToDb, measureMagnitude } from './spectrum';

/** Low enough that no boost reaches the limiter. */
const IMPULSE_AMPLITUDE = 2 ** -10;

/** Returns a mono WAV file of one second, with an impulse in its very first frame. */
export function encodeImpulseFile(sampleRate: number): Buffer {
  const samples = new Float64Array(sampleRate);
  samples[0] = IMPULSE_AMPLITUDE;
  return encodeWav({ samples, sampleRate, channelCount: 1, encoding: 'float32' });
}

/** Returns the response in dB that turned the impulse file into `samples`. */
export function measureResponseDb(
  samples: Float64Array,
  sampleRate: number,
  frequenciesHz: number[],
): number[] {
  return frequenciesHz.map((freqHz) =>
    convertGainToDb(measureMagnitude(samples, freqHz / sampleRate) / IMPULSE_AMPLITUDE),
  );
}

/** The direct-form coefficients of Robert Bristow-Johnson's Audio EQ Cookbook. */
function computeCookbookCoefficients(
  { type, freqHz, gainDb, q }: EqualizerBand,
  sampleRate: number,
) {
  const a = 10 ** (gainDb / 40);
  const angle = (2 * Math.PI * freqHz) / sampleRate;
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * q);
  if (type === 'peak') {
    return {
      numerator: [1 + alpha * a, -2 * cosine, 1 - alpha * a],
      denominator: [1 + alpha / a, -2 * cosine, 1 - alpha / a],
    };
  }
  // The high shelf is the low shelf with the signs of the cosine and the middle coefficients inverted.
  const sign = type === 'lowShelf' ? 1 : -1;
  const signedCosine = sign * cosine;
  const slope = 2 * Math.sqrt(a) * alpha;
  return {
    numerator: [
      a * (a + 1 - (a - 1) * signedCosine + slope),
      sign * 2 * a * (a - 1 - (a + 1) * signedCosine),
      a * (a + 1 - (a - 1) * signedCosine - slope),
    ],
    denominator: [
      a + 1 + (a - 1) * signedCosine + slope,
      sign * -2 * (a - 1 + (a + 1) * signedCosine),
      a + 1 + (a - 1) * signedCosine - slope,
    ],
  };
}

function computeBandGainDb(band: EqualizerBand, sampleRate: number, freqHz: number): number {
  const { numerator, denominator } = computeCookbookCoefficients(band, sampleRate);
  const evaluate = (polynomial: number[]) =>
    measureMagnitude(Float64Array.from(polynomial), freqHz / sampleRate);
  return convertGainToDb(evaluate(numerator) / evaluate(denominator));
}

function interpolateGainDb(points: EqualizerBand[], freqHz: number): number {
  const lower = points.findLast((point) => point.freqHz <= freqHz);
  const upper = points.find((point) => point.freqHz > freqHz);
  if (!lower || !upper) return (lower ?? upper)?.gainDb ?? 0;
  const fraction = Math.log(freqHz / lower.freqHz) / Math.log(upper.freqHz / lower.freqHz);
  return lower.gainDb + fraction * (upper.gainDb - lower.gainDb);
}

/** Includes the preamp. For the graphic mode, it is defined only at the bands' frequencies. */
export function computeExpectedResponseDb(
  { mode, preampDb, bands }: EqualizerConfiguration,
  sampleRate: number,
  frequenciesHz: number[],
): number[] {
  return frequenciesHz.map((freqHz) =>
    mode === 'parametric'
      ? bands.reduce((sumDb, band) => sumDb + computeBandGainDb(band, sampleRate, freqHz), preampDb)
      : preampDb + interpolateGainDb(bands, freqHz),
  );
}

export function computeMaxErrorDb(actualDb: number[], expectedDb: number[]): number {
  return Math.max(...expectedDb.map((gainDb, index) => Math.abs(actualDb[index]! - gainDb)));
}
