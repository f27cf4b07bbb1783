import { createSearchText } from '@/lib/text-keys';
import { splitWords } from './name-similarity';
import { convertNumberWords, listNumberSpellings } from './number-words';

/** The candidate query costs one substring search for each fragment and row. */
const MAX_FRAGMENT_COUNT = 14;
const MAX_INITIALISM_LENGTH = 6;

function splitWord(word: string): string[] {
  if (word.length <= 3) return [word];
  if (word.length <= 5) return [word, word.slice(0, 2), word.slice(-2)];
  return [...(word.match(/.{3}/g) ?? []), word.slice(-3)];
}

/** Returns substrings of `text`, most of which occur in the stored name despite a misspelling. */
export function createSearchFragments(text: string): string[] {
  const spokenWords = splitWords(text);
  const [firstWord] = spokenWords;
  if (firstWord === undefined) return [createSearchText(text)];

  const numbers = convertNumberWords(spokenWords).filter((word) => /^\d+$/.test(word));
  const fragments = new Set([
    // Ranks the exact name above the many that contain the same short words.
    createSearchText(text),
    ...spokenWords.flatMap(splitWord),
    ...numbers,
    ...numbers.flatMap(listNumberSpellings),
  ]);
  if (spokenWords.length === 1 && firstWord.length <= MAX_INITIALISM_LENGTH) {
    fragments.add([...firstWord].join('.'));
  }
  // Longer fragments are more selective.
  return [...fragments]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_FRAGMENT_COUNT);
}
