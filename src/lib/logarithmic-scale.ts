interface PositiveRange {
  min: number;
  max: number;
}

/** Returns 0 for `min` and 1 for `max`. */
export function convertToLogFraction(value: number, { min, max }: PositiveRange): number {
  return Math.log(value / min) / Math.log(max / min);
}

export function convertFromLogFraction(fraction: number, { min, max }: PositiveRange): number {
  return min * (max / min) ** fraction;
}

/** Returns `count` values at equal ratios, from `min` to `max` inclusive. */
export function createLogSequence(count: number, range: PositiveRange): number[] {
  return Array.from({ length: count }, (_, index) =>
    convertFromLogFraction(index / (count - 1), range),
  );
}
