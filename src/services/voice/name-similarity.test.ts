import { expect, test } from 'vitest';
import { computeSimilarity, createNameKey } from './name-similarity';

const compareNames = (first: string, second: string) =>
  computeSimilarity(createNameKey(first), createNameKey(second));

test.each([
  ['Émilie', 'emilie'],
  ['R.E.M.', 'rem'],
  ['L.A. Woman', 'L A woman'],
  ['Earth, Wind & Fire', 'earth wind and fire'],
  ['Led Zeppelin IV', 'led zeppelin four'],
  ['Prélude n° 4', 'prelude numéro quatre'],
  ['Don’t Stop', 'dont stop'],
  ['!!!', '!!!'],
  ['東京事変', '東京事変'],
])('"%s" equals "%s"', (storedName, spokenName) => {
  expect(compareNames(storedName, spokenName)).toBe(1);
});

test.each([
  ['Nina Simone', 'Neena Simone'],
  ['The Kinks', 'Kinks'],
])('"%s" matches "%s", but below the exact name', (storedName, spokenName) => {
  const similarity = compareNames(storedName, spokenName);
  expect(similarity).toBeGreaterThan(0.8);
  expect(similarity).toBeLessThan(1);
});

test.each([
  ['Fire', 'Wire'],
  ['Led Zeppelin II', 'Led Zeppelin III'],
  ['Nocturne No. 12', 'Nocturne No. 2'],
  ['I Love You', 'I Hate You'],
  ['', ''],
])('"%s" differs from "%s"', (storedName, spokenName) => {
  expect(compareNames(storedName, spokenName)).toBe(0);
});
