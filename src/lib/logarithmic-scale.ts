import type { Range } from './range';

// Both bounds of every range must be positive.

/** Returns 0 for `min` and 1 for `max`. */
export function convertToLogFraction(value: number, { min, max }: Range): number {
  return Math.log(value / min) / Math.log(max / min);
}

export function convertFromLogFraction(fraction: number, { min, max }: Range): number {
  return min * (max / min) ** fraction;
}

/** Returns `count` values at equal ratios, from `min` to `max` inclusive. */
export function createLogSequence(count: number, range: Range): number[] {
  return Array.from({ length: count }, (_, index) =>
    convertFromLogFraction(index / (count - 1), range),
  );
}
