import { MAX_BAND_COUNT, MAX_CURVE_POINT_COUNT, MAX_TEXT_LENGTH } from './equalizer-limits';

const DESCRIPTIONS = {
  empty: 'no GraphicEQ point or enabled Filter line',
  tooLong: `more than ${MAX_TEXT_LENGTH} characters`,
  malformed: 'expected "GraphicEQ: <Hz> <dB>; ...", "Preamp:" or "Filter:"',
  mixedFormats: 'expected either one GraphicEQ line or Filter lines',
  tooManyPoints: `more than ${MAX_CURVE_POINT_COUNT} points`,
  tooManyFilters: `more than ${MAX_BAND_COUNT} enabled filters`,
  unsupportedFilter: 'unsupported filter type; expected PK, LSC or HSC',
  outOfRange: 'value out of range',
  ambiguousFrequency: 'the separator could be a decimal or a thousands separator',
};

export type EqualizerTextProblem = keyof typeof DESCRIPTIONS;

const MAX_EXCERPT_LENGTH = 60;

export class EqualizerTextError extends Error {
  readonly problem: EqualizerTextProblem;
  /** The start of the text that caused the problem, or an empty string. */
  readonly excerpt: string;

  constructor(problem: EqualizerTextProblem, text = '') {
    const excerpt =
      text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
    const location = excerpt === '' ? '' : ` at ${JSON.stringify(excerpt)}`;
    super(`Could not read GraphicEQ line${location}: ${DESCRIPTIONS[problem]}`);
    this.name = 'EqualizerTextError';
    this.problem = problem;
    this.excerpt = excerpt;
  }
}
