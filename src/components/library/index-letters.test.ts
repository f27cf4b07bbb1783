import { expect, test } from 'vitest';
import { INDEX_LETTERS, findSectionAt, selectVisibleLetters } from './index-letters';

const sections = [
  { letter: 'B', startIndex: 0 },
  { letter: 'M', startIndex: 40 },
];
const getFraction = (letter) => (INDEX_LETTERS.indexOf(letter) + 0.5) / INDEX_LETTERS.length;

test('a letter without rows selects the next section', () => {
  expect(findSectionAt(sections, getFraction('C'))?.letter).toBe('M');
});

test('a letter after the last section selects the last section', () => {
  expect(findSectionAt(sections, getFraction('Z'))?.letter).toBe('M');
});

test('a drag above the strip selects the first section', () => {
  expect(findSectionAt(sections, -0.5)?.letter).toBe('B');
});

test('a short strip keeps its first and last letters', () => {
  expect(selectVisibleLetters(3)).toEqual(['A', 'N', '#']);
});
