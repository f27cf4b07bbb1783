import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EqualizerTextError } from './equalizer-text-error';
import { parseEqualizerText } from './parse-equalizer-text';

const CURVE_TEXT = 'GraphicEQ: 20 -1.5; 1000 2; 20000 -0.5';
const FILTER_TEXT = [
  'Preamp: -5.6 dB',
  'Filter 1: ON LSC Fc 105 Hz Gain -2.7 dB Q 0.70',
  'Filter 2: ON PK Fc 4038 Hz Gain 5.0 dB Q 3.60',
  'Filter 3: ON HSC Fc 10000 Hz Gain 2.4 dB Q 0.70',
].join('\n');

const parsePoints = (text: string) =>
  parseEqualizerText(text).bands.map(({ freqHz, gainDb }) => [freqHz, gainDb]);
const createCurveText = (pointCount: number) =>
  `GraphicEQ: ${Array.from({ length: pointCount }, (_, index) => `${20 + index} 1`).join('; ')}`;

describe('GraphicEQ text', () => {
  test('becomes a curve with no preamp', () => {
    expect(parseEqualizerText(CURVE_TEXT)).toMatchObject({
      mode: 'curve',
      preampDb: null,
      clampedPointCount: 0,
    });
  });

  test('is sorted by frequency', () => {
    expect(parsePoints('GraphicEQ: 1000 2; 20 -1.5; 300 0')).toEqual([
      [20, -1.5],
      [300, 0],
      [1000, 2],
    ]);
  });

  test('has its gains clamped to ±12 dB', () => {
    expect(parsePoints('GraphicEQ: 20 -34.6; 100 12.1')).toEqual([
      [20, -12],
      [100, 12],
    ]);
  });

  test('counts only the points beyond ±12 dB as clamped', () => {
    expect(parseEqualizerText('GraphicEQ: 20 -34.6; 50 -12; 100 12.1').clampedPointCount).toBe(2);
  });

  test('keeps all of 127 points', () => {
    expect(parseEqualizerText(createCurveText(127)).bands).toHaveLength(127);
  });

  test('may be wrapped over several lines', () => {
    expect(parsePoints('GraphicEQ:\n20 -1.5; 1000\n2;\n20000 -0.5')).toEqual(
      parsePoints(CURVE_TEXT),
    );
  });

  test('takes the preamp of a Preamp line', () => {
    expect(parseEqualizerText(`${CURVE_TEXT}\nPreamp: -3 dB`).preampDb).toBe(-3);
  });
});

describe('ParametricEQ text', () => {
  test('becomes a preamp and one band per filter', () => {
    expect(parseEqualizerText(FILTER_TEXT)).toEqual({
      mode: 'parametric',
      preampDb: -5.6,
      clampedPointCount: 0,
      bands: [
        { type: 'lowShelf', freqHz: 105, gainDb: -2.7, q: 0.7 },
        { type: 'peak', freqHz: 4038, gainDb: 5, q: 3.6 },
        { type: 'highShelf', freqHz: 10000, gainDb: 2.4, q: 0.7 },
      ],
    });
  });

  test('keeps values outside the editor ranges', () => {
    expect(parseEqualizerText('Filter 1: ON PK Fc 14 Hz Gain -46.6 dB Q 12.5').bands).toEqual([
      { type: 'peak', freqHz: 14, gainDb: -46.6, q: 12.5 },
    ]);
  });

  test('omits filters that are off', () => {
    const text = `${FILTER_TEXT}\nFilter 4: OFF PK Fc 0 Hz Gain 0 dB Q 0\nFilter 5: ON None`;
    expect(parseEqualizerText(text).bands).toHaveLength(3);
  });

  test('adds up several Preamp lines', () => {
    expect(parseEqualizerText(`Preamp: -2 dB\n${FILTER_TEXT}`).preampDb).toBeCloseTo(-7.6);
  });
});

describe.each([
  ['GraphicEQ', CURVE_TEXT],
  ['ParametricEQ', FILTER_TEXT],
])('%s text gives the same result with', (_format, text) => {
  test.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['CRLF line ends', `${text}\n`.replaceAll('\n', '\r\n')],
    ['comment lines', `# AutoEq\n\n${text}\n// Filter 9: ON PK Fc 50 Hz Gain 9 dB Q 1`],
    ['lower case', text.toLowerCase()],
    ['upper case', text.toUpperCase()],
    ['extra spaces', `  ${text.replaceAll(' ', ' \t\u00a0').replaceAll(':', ' :')}  `],
    ['a trailing semicolon', `${text};`],
    ['decimal commas', text.replaceAll('.', ',')],
    ['typographic minus signs', text.replaceAll('-', '−')],
  ])('%s', (_variant, variantText) => {
    expect(parseEqualizerText(variantText)).toEqual(parseEqualizerText(text));
  });
});

test.each([
  ['malformed', 'foo'],
  ['malformed', 'GraphicEQ: 20 -1.5; 1000'],
  ['malformed', 'GraphicEQ: 20 -1.5 1000 2'],
  ['malformed', 'GraphicEQ: 20 NaN'],
  ['malformed', 'Filter 1: ON PK Fc 100 Hz Gain 3 dB'],
  ['malformed', `Channel: L\n${FILTER_TEXT}`],
  ['empty', ' \n# only a comment'],
  ['empty', 'GraphicEQ:'],
  ['empty', 'Preamp: -3 dB'],
  ['outOfRange', 'GraphicEQ: 0 3'],
  ['outOfRange', 'GraphicEQ: 20 1e999'],
  ['outOfRange', 'Filter 1: ON PK Fc 100 Hz Gain 3 dB Q 0'],
  ['ambiguousFrequency', 'GraphicEQ: 20 1; 1,250 3'],
  ['unsupportedFilter', 'Filter 1: ON HP Fc 30 Hz'],
  ['mixedFormats', `${CURVE_TEXT}\n${CURVE_TEXT}`],
  ['mixedFormats', `${CURVE_TEXT}\n${FILTER_TEXT}`],
])('reports %s for %j', (problem, text) => {
  expect(() => parseEqualizerText(text)).toThrow(expect.objectContaining({ problem }));
});

test.each([
  ['tooManyPoints', createCurveText(128)],
  ['tooManyFilters', 'Filter: ON PK Fc 100 Hz Gain 1 dB Q 1\n'.repeat(11)],
  ['tooLong', CURVE_TEXT.padEnd(100_001)],
])('reports %s past the limit', (problem, text) => {
  expect(() => parseEqualizerText(text)).toThrow(expect.objectContaining({ problem }));
});

test('quotes the pair that it cannot read', () => {
  expect(() => parseEqualizerText('GraphicEQ: 20 1; 30 x; 40 1')).toThrow(
    'Could not read GraphicEQ line at "30 x"',
  );
});

test('turns edited text into finite bands or an EqualizerTextError', () => {
  const edits = [
    fc.constantFrom(CURVE_TEXT, FILTER_TEXT),
    fc.nat(170),
    fc.nat(5),
    fc.string({ maxLength: 4 }),
  ] as const;
  const property = fc.property(...edits, (text, index, removedLength, insertedText) => {
    try {
      const { bands } = parseEqualizerText(
        text.slice(0, index) + insertedText + text.slice(index + removedLength),
      );
      return bands.every(({ freqHz, gainDb, q }) => freqHz > 0 && q > 0 && Number.isFinite(gainDb));
    } catch (error) {
      return error instanceof EqualizerTextError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
