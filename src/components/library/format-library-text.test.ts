import { expect, test } from 'vitest';
import { createTranslator } from '@/i18n';
import { formatSongTotals, formatTotalDuration } from './format-library-text';

const { translate } = createTranslator('en');
const MINUTE_MS = 60_000;

test.each([
  [40_000, '40 s'],
  [59_600, '1 min'],
  [48 * MINUTE_MS, '48 min'],
  [59.6 * MINUTE_MS, '1 h 00 min'],
  [247 * MINUTE_MS, '4 h 07 min'],
  [6 * 24 * 60 * MINUTE_MS, '6 days'],
])('a total of %d ms reads "%s"', (durationMs, expectedText) => {
  expect(formatTotalDuration(durationMs, translate)).toBe(expectedText);
});

test('totals omit an unknown duration', () => {
  expect(formatSongTotals(2184, 0, translate)).toBe('2,184 songs');
});
