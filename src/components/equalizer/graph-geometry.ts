import { convertFromLogFraction, convertToLogFraction } from '@/lib/logarithmic-scale';
import { EDITOR_RANGES, MAX_GAIN_DB } from '@/services/equalizer/equalizer-limits';

export interface GraphGeometry {
  width: number;
  height: number;
  /** The dB axis runs from `-axisLimitDb` to `axisLimitDb`. */
  axisLimitDb: number;
}

/** The space between each end of the dB axis and the edge of the graph. */
const GRAPH_INSET = 24;

const AXIS_STEP_DB = 6;
/** A curve may pass the end of the axis by this much, into the inset. */
const AXIS_TOLERANCE_DB = 2;

export function computeAxisLimitDb(gainsDb: number[]): number {
  const peakDb = Math.max(0, ...gainsDb.map(Math.abs)) - AXIS_TOLERANCE_DB;
  return Math.max(MAX_GAIN_DB, Math.ceil(peakDb / AXIS_STEP_DB) * AXIS_STEP_DB);
}

export function convertFrequencyToX(freqHz: number, { width }: GraphGeometry): number {
  return convertToLogFraction(freqHz, EDITOR_RANGES.freqHz) * width;
}

export function convertXToFrequency(x: number, { width }: GraphGeometry): number {
  return convertFromLogFraction(x / width, EDITOR_RANGES.freqHz);
}

export function convertGainToY(gainDb: number, { height, axisLimitDb }: GraphGeometry): number {
  return height / 2 - (gainDb / axisLimitDb) * (height / 2 - GRAPH_INSET);
}

export function convertYToGain(y: number, { height, axisLimitDb }: GraphGeometry): number {
  return ((height / 2 - y) / (height / 2 - GRAPH_INSET)) * axisLimitDb;
}
