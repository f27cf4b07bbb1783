import { parseDecimal } from '@/lib/parse-decimal';
import { clampToRange, isInRange, type Range } from '@/lib/range';
import type { EqualizerBand, EqualizerBandType } from '@/ports/audio-engine';
import {
  EDITOR_RANGES,
  IMPORT_RANGES,
  MAX_BAND_COUNT,
  MAX_CURVE_POINT_COUNT,
  MAX_TEXT_LENGTH,
} from './equalizer-limits';
import { EqualizerTextError } from './equalizer-text-error';

export interface ParsedEqualizerText {
  mode: 'curve' | 'parametric';
  /** `null` without a Preamp line. */
  preampDb: number | null;
  bands: EqualizerBand[];
  /** The number of curve points whose gain was clamped to ±12 dB. */
  clampedPointCount: number;
}

// The patterns match lines whose white space is collapsed to single spaces.
const CURVE_PATTERN = /^GraphicEQ ?: ?(.*)$/i;
const PREAMP_PATTERN = /^Preamp ?: ?(\S+?)(?: ?dB)?[ ;]*$/i;
const FILTER_PATTERN = /^Filter ?\d* ?: ?(ON|OFF)\b ?(\S*) ?(.*)$/i;
const FILTER_VALUES_PATTERN = /^Fc (\S+?) ?Hz Gain (\S+?) ?dB Q (\S+?)[ ;]*$/i;

/** Earlier AutoEq releases write LS and HS for the same shelves, and Squiglink LSQ and HSQ. */
const BAND_TYPES = new Map<string, EqualizerBandType>([
  ['PK', 'peak'],
  ['LSC', 'lowShelf'],
  ['LS', 'lowShelf'],
  ['LSQ', 'lowShelf'],
  ['HSC', 'highShelf'],
  ['HS', 'highShelf'],
  ['HSQ', 'highShelf'],
]);

/** Drops comments and blank lines, and rejoins a GraphicEQ line that was wrapped. */
function splitLines(text: string): string[] {
  const lines: string[] = [];
  let isInCurve = false;
  for (const rawLine of text.split(/[\r\n]/)) {
    // `\s` includes the byte-order mark and the no-break space.
    const line = rawLine
      .replace(/(#|\/\/).*/, '')
      .replace(/\s+/g, ' ')
      .trim();
    if (line === '') continue;
    if (isInCurve && !/^[a-z]/i.test(line)) {
      lines[lines.length - 1] += ` ${line}`;
    } else {
      lines.push(line);
      isInCurve = CURVE_PATTERN.test(line);
    }
  }
  return lines;
}

function parseValue(text: string | undefined, range: Range, context: string): number {
  const value = parseDecimal(text ?? '');
  if (value === null) throw new EqualizerTextError('malformed', context);
  if (!isInRange(value, range)) throw new EqualizerTextError('outOfRange', context);
  return value;
}

function parseFrequencyHz(text: string | undefined, context: string): number {
  // "1,250" and "16.000" are plausible both in hertz and with a thousands separator.
  if (/^([1-9]|1\d|2[0-4])[.,]\d{3}$/.test(text ?? '')) {
    throw new EqualizerTextError('ambiguousFrequency', context);
  }
  return parseValue(text, IMPORT_RANGES.freqHz, context);
}

function parseCurvePoints(text: string): EqualizerBand[] {
  const pairs = text
    .split(';')
    .map((pair) => pair.trim())
    .filter((pair) => pair !== '');
  if (pairs.length > MAX_CURVE_POINT_COUNT) throw new EqualizerTextError('tooManyPoints');
  const points = pairs.map((pair): EqualizerBand => {
    const values = pair.split(' ');
    if (values.length !== 2) throw new EqualizerTextError('malformed', pair);
    const freqHz = parseFrequencyHz(values[0], pair);
    const gainDb = parseValue(values[1], { min: -Number.MAX_VALUE, max: Number.MAX_VALUE }, pair);
    return { type: 'peak', freqHz, gainDb, q: 1 };
  });
  return points.sort((left, right) => left.freqHz - right.freqHz);
}

/** Returns `null` for a filter that is switched off or an empty slot. */
function parseFilter(line: string): EqualizerBand | null {
  const [, state, typeName = '', valuesText = ''] = FILTER_PATTERN.exec(line) ?? [];
  if (state === undefined) throw new EqualizerTextError('malformed', line);
  if (state.toUpperCase() === 'OFF' || typeName.toUpperCase() === 'NONE') return null;

  const type = BAND_TYPES.get(typeName.toUpperCase());
  if (type === undefined) throw new EqualizerTextError('unsupportedFilter', line);
  const [, frequencyText, gainText, qText] = FILTER_VALUES_PATTERN.exec(valuesText) ?? [];
  return {
    type,
    freqHz: parseFrequencyHz(frequencyText, line),
    gainDb: parseValue(gainText, IMPORT_RANGES.gainDb, line),
    q: parseValue(qText, IMPORT_RANGES.q, line),
  };
}

/**
 * Reads a `GraphicEQ:` line or AutoEq's ParametricEQ text. Throws `EqualizerTextError` for any line
 * that it does not understand, because skipping one would change the sound.
 */
export function parseEqualizerText(text: string): ParsedEqualizerText {
  if (text.length > MAX_TEXT_LENGTH) throw new EqualizerTextError('tooLong');

  let preampDb: number | null = null;
  let points: EqualizerBand[] | null = null;
  const filters: EqualizerBand[] = [];
  for (const line of splitLines(text)) {
    const curveText = CURVE_PATTERN.exec(line)?.[1];
    const preampText = PREAMP_PATTERN.exec(line)?.[1];
    if (curveText !== undefined) {
      if (points !== null) throw new EqualizerTextError('mixedFormats');
      points = parseCurvePoints(curveText);
    } else if (preampText !== undefined) {
      // Equalizer APO, which defines the format, adds up Preamp lines.
      preampDb = (preampDb ?? 0) + parseValue(preampText, IMPORT_RANGES.preampDb, line);
      if (!isInRange(preampDb, IMPORT_RANGES.preampDb))
        throw new EqualizerTextError('outOfRange', line);
    } else {
      const filter = parseFilter(line);
      if (filter !== null) filters.push(filter);
    }
  }

  if (filters.length > 0) {
    if (points !== null) throw new EqualizerTextError('mixedFormats');
    if (filters.length > MAX_BAND_COUNT) throw new EqualizerTextError('tooManyFilters');
    return { mode: 'parametric', preampDb, bands: filters, clampedPointCount: 0 };
  }
  if (points === null || points.length === 0) throw new EqualizerTextError('empty');
  const gainRange = EDITOR_RANGES.gainDb;
  return {
    mode: 'curve',
    preampDb,
    bands: points.map((point) => ({ ...point, gainDb: clampToRange(point.gainDb, gainRange) })),
    clampedPointCount: points.filter(({ gainDb }) => !isInRange(gainDb, gainRange)).length,
  };
}
