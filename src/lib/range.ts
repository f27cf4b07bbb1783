export interface Range {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
