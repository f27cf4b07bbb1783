export const convertGainToDb = (gain: number): number => 20 * Math.log10(gain);

/** Returns the magnitude of the Fourier transform of `samples` at `frequency`, in cycles per sample. */
export function measureMagnitude(samples: Float64Array, frequency: number): number {
  const [cosine, sine] = [Math.cos(2 * Math.PI * frequency), Math.sin(2 * Math.PI * frequency)];
  let real = 0;
  let imaginary = 0;
  // Horner's rule.
  for (let index = 0; index < samples.length; index++) {
    const nextReal = real * cosine - imaginary * sine + samples[index]!;
    imaginary = real * sine + imaginary * cosine;
    real = nextReal;
  }
  return Math.hypot(real, imaginary);
}

export function extractChannel(
  samples: Float64Array,
  channel: number,
  channelCount: number,
): Float64Array {
  return samples.filter((_sample, index) => index % channelCount === channel);
}

const BIN_WIDTH_HZ = 4;
/** The sin^8 window spreads a tone that is centred on a bin over this many bins to each side. */
const MAIN_LOBE_BIN_COUNT = 4;

/**
 * Measures THD+N from 20 Hz to 20 kHz, and the level in dBFS, of a tone at a multiple of 4 Hz. It
 * reads the middle 250 ms of mono `samples`.
 */
export function measureTone(
  samples: Float64Array,
  sampleRate: number,
  toneHz: number,
): { levelDb: number; thdNoiseDb: number } {
  const sampleCount = sampleRate / BIN_WIDTH_HZ;
  const firstIndex = Math.floor((samples.length - sampleCount) / 2);
  const window = Float64Array.from(
    { length: sampleCount },
    (_, index) => Math.sin((Math.PI * index) / sampleCount) ** 8,
  );
  const windowedSamples = window.map((weight, index) => weight * samples[firstIndex + index]!);

  let tonePower = 0;
  let residualPower = 0;
  for (let frequencyHz = 20; frequencyHz <= 20_000; frequencyHz += BIN_WIDTH_HZ) {
    const power = measureMagnitude(windowedSamples, frequencyHz / sampleRate) ** 2;
    if (Math.abs(frequencyHz - toneHz) <= MAIN_LOBE_BIN_COUNT * BIN_WIDTH_HZ) tonePower += power;
    else residualPower += power;
  }
  const windowSum = window.reduce((sum, weight) => sum + weight);
  return {
    levelDb: convertGainToDb(
      (2 * measureMagnitude(windowedSamples, toneHz / sampleRate)) / windowSum,
    ),
    thdNoiseDb: 10 * Math.log10(residualPower / tonePower),
  };
}
