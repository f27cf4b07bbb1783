import { distance } from 'fastest-levenshtein';
import { foldText } from '@/lib/text-keys';
import { convertNumberWords } from './number-words';

/** The forms in which two names are compared. They omit spaces, which transcription misplaces. */
export interface NameKey {
  spelling: string;
  sound: string;
  numbers: string;
  startsWithArticle: boolean;
}

const DIFFERENT_ARTICLE_SIMILARITY = 0.99;
const SAME_SOUND_SIMILARITY = 0.95;
const SIMILARITY_LOSS_PER_EDIT = 0.06;

const LEADING_ARTICLES = new Set(['the', 'a', 'an', 'le', 'la', 'les', 'l', 'un', 'une']);
const NUMBER_SIGNS = new Set(['no', 'n', 'nr', 'number', 'numero']);
const CANONICAL_WORDS = new Map([
  ['et', 'and'],
  ['n', 'and'],
  ['okay', 'ok'],
  ['mister', 'mr'],
  ['doctor', 'dr'],
  ['saint', 'st'],
  ['pt', 'part'],
  ['vol', 'volume'],
]);

/** Merges English and French spellings of one sound. Applied in order to space-separated words. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu?|c(?!h)/g, 'k'],
  [/e?au/g, 'o'],
  [/ea/g, 'e'],
  [/e?y/g, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/([a-z]{3})(?:es|[esxh])\b/g, '$1'],
  [/ /g, ''],
];

/** Splits into folded words without punctuation. A possessive "'s" stays with its word. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/'(?=[st]\b)/g, '')
    .replace(/&/g, ' and ')
    .split(/[\s!-/:-@[-`{-~¡¿«»°]+/)
    .filter((word) => word !== '');
}

export function createNameKey(name: string): NameKey {
  const allWords = convertNumberWords(splitWords(name));
  const words = allWords
    .filter((word, index) => {
      const nextWord = allWords[index + 1];
      if (nextWord === undefined) return true;
      const isNumberSign = NUMBER_SIGNS.has(word) && /^\d/.test(nextWord);
      // "a" and "l" are not articles in an initialism such as "L.A. Woman".
      const isArticle = index === 0 && LEADING_ARTICLES.has(word) && !/^[a-z]$/.test(nextWord);
      return !isNumberSign && !isArticle;
    })
    .map((word) => CANONICAL_WORDS.get(word) ?? word);
  // A name such as "!!!" has no words.
  const text = words.join(' ') || foldText(name);
  return {
    spelling: text.replace(/ /g, ''),
    sound: SOUND_RULES.reduce((sound, [pattern, next]) => sound.replace(pattern, next), text),
    numbers: text.replace(/\D+/g, ''),
    startsWithArticle: LEADING_ARTICLES.has(allWords[0] ?? ''),
  };
}

/** One changed letter makes a short name another name, as in "Money" and "Honey". */
function getAllowedEditCount(soundLength: number): number {
  if (soundLength < 6) return 0;
  return soundLength < 14 ? 1 : 2;
}

/** Returns 1 for equal names, slightly less for a small difference, and 0 for different names. */
export function computeSimilarity(first: NameKey, second: NameKey): number {
  if (first.spelling === '' || second.spelling === '') return 0;
  if (first.spelling === second.spelling) {
    return first.startsWithArticle === second.startsWithArticle ? 1 : DIFFERENT_ARTICLE_SIMILARITY;
  }
  if (first.numbers !== second.numbers) return 0;
  const allowedEditCount = getAllowedEditCount(Math.max(first.sound.length, second.sound.length));
  if (Math.abs(first.sound.length - second.sound.length) > allowedEditCount) return 0;
  const editCount = distance(first.sound, second.sound);
  if (editCount > allowedEditCount) return 0;
  return SAME_SOUND_SIMILARITY - editCount * SIMILARITY_LOSS_PER_EDIT;
}
