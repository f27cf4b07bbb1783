const ENGLISH_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
// "un" is absent: it is far more often an article.
const FRENCH_NUMBERS =
  'zero - deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize';
// "i", "v" and "x" are absent: they are far more often words or letters.
const ROMAN_NUMBERS = '- - ii iii iv - vi vii viii ix';
const ENGLISH_TENS = '- - twenty thirty forty fifty sixty seventy eighty ninety';
const FRENCH_TENS = '- - vingt trente quarante cinquante soixante';

function listEntries(words: string, multiplier: number): [string, number][] {
  return words
    .split(' ')
    .map((word, index): [string, number] => [word, index * multiplier])
    .filter(([word]) => word !== '-');
}

const VALUES_BY_WORD = new Map([
  ...[ENGLISH_NUMBERS, FRENCH_NUMBERS, ROMAN_NUMBERS].flatMap((words) => listEntries(words, 1)),
  ...[ENGLISH_TENS, FRENCH_TENS].flatMap((words) => listEntries(words, 10)),
]);

/** Replaces number words below 100 with digits: `['twenty', 'one']` becomes `['21']`. */
export function convertNumberWords(words: string[]): string[] {
  const convertedWords: string[] = [];
  let pendingTens = 0;
  for (const word of words) {
    const value = VALUES_BY_WORD.get(word);
    if (value !== undefined && value < 10 && pendingTens > 0) {
      convertedWords[convertedWords.length - 1] = String(pendingTens + value);
    } else {
      convertedWords.push(value === undefined ? word : String(value));
    }
    pendingTens = value !== undefined && value >= 20 ? value : 0;
  }
  return convertedWords;
}

/** Returns the words that spell `digits`, or none if it is not a number with a one-word name. */
export function listNumberSpellings(digits: string): string[] {
  return [...VALUES_BY_WORD].filter(([, value]) => String(value) === digits).map(([word]) => word);
}
