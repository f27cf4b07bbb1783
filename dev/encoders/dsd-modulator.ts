export const DSD64_RATE = 2_822_400;

/** One channel of DSD: 8 samples a byte, the oldest in the most significant bit. */
export type DsdChannel = Uint8Array;

/** Above this amplitude, which is the SACD reference level, the modulator can become unstable. */
export const MAX_DSD_AMPLITUDE = 0.5;

/** The cutoff, in radians a sample, at which the noise transfer function peaks at 1.5. */
const CUTOFF = 0.25;

/** Returns the denominator of a fifth-order Butterworth high-pass filter. */
function designDenominator(): number[] {
  const k = Math.tan(CUTOFF / 2);
  let denominator = [1, (k - 1) / (k + 1)];
  for (const angle of [Math.PI / 5, (2 * Math.PI) / 5]) {
    const damping = 2 * Math.cos(angle) * k;
    const scale = 1 + damping + k * k;
    const section = [1, (2 * (k * k - 1)) / scale, (1 - damping + k * k) / scale];
    const product = Array<number>(denominator.length + 2).fill(0);
    denominator.forEach((left, leftIndex) =>
      section.forEach((right, rightIndex) => (product[leftIndex + rightIndex]! += left * right)),
    );
    denominator = product;
  }
  return denominator;
}

/** A fifth-order sigma-delta modulator. `getSample` returns the signal at a time in seconds. */
export function modulateDsd(
  getSample: (timeSeconds: number) => number,
  byteCount: number,
  dsdRate = DSD64_RATE,
): DsdChannel {
  const numerator = [1, -5, 10, -10, 5, -1];
  const denominator = designDenominator();
  const state = new Float64Array(numerator.length);
  const bytes = new Uint8Array(byteCount);
  for (let bitIndex = 0; bitIndex < byteCount * 8; bitIndex++) {
    // The quantization error passes through the high-pass filter, in transposed direct form II.
    const target = getSample(bitIndex / dsdRate) + state[0]!;
    const error = (target >= 0 ? 1 : -1) - target;
    const shapedError = error + state[0]!;
    for (let index = 1; index < state.length; index++) {
      state[index - 1] =
        state[index]! + numerator[index]! * error - denominator[index]! * shapedError;
    }
    if (target >= 0) bytes[bitIndex >> 3]! |= 0x80 >> (bitIndex & 7);
  }
  return bytes;
}

/** Modulates one channel of PCM, interpolated linearly, so `sampleRate` should be high. */
export function modulatePcm(
  samples: ArrayLike<number>,
  sampleRate: number,
  dsdRate = DSD64_RATE,
): DsdChannel {
  function interpolate(timeSeconds: number): number {
    const position = timeSeconds * sampleRate;
    const index = Math.floor(position);
    const sample = samples[index] ?? 0;
    return sample + ((samples[index + 1] ?? 0) - sample) * (position - index);
  }
  return modulateDsd(interpolate, Math.floor((samples.length * dsdRate) / sampleRate / 8), dsdRate);
}
