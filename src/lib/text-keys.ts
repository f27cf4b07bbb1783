const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Lower-case characters that Unicode does not decompose, with what a user types for them. */
const TYPED_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(TYPED_EQUIVALENTS).join('')}]`, 'g');

const LEADING_PUNCTUATION = /^[\s!-/:-@[-`{-~¡¿«]+/;
const NUMBER_WIDTH = 10;
/** Follows `z` in byte order, so that the `#` section is last. */
const NON_LETTER_PREFIX = '~';

/** Returns the NFC form. Hermes normalizes through the platform, so ASCII text skips the call. */
export function normalizeUnicode(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFC') : text;
}

/** Makes texts equal that differ only in case or Unicode normalization. */
export function foldCase(text: string): string {
  return normalizeUnicode(text).toLowerCase();
}

/** Makes texts equal that differ only in case, accents, ligatures, quote style or white space. */
export function foldText(text: string): string {
  const foldedText = NON_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_ACCENTS, '')
        .replace(REPLACEABLE_CHARACTERS, (character) => TYPED_EQUIVALENTS[character] ?? character)
    : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}

/** Apostrophes are dropped, so that "dont" finds "Don’t". */
export function createSearchText(...fields: string[]): string {
  return foldText(fields.join(' ')).replace(/'/g, '');
}

export function splitSearchWords(search: string): string[] {
  return [...new Set(createSearchText(search).split(' '))].filter((word) => word !== '');
}

/** Returns a key whose byte order is A–Z order, with numbers compared by value. */
export function createSortKey(text: string): string {
  const foldedText = foldText(text);
  const key = (foldedText.replace(LEADING_PUNCTUATION, '') || foldedText).replace(
    /\d+/g,
    (digits) => digits.padStart(NUMBER_WIDTH, '0'),
  );
  return /^[a-z]/.test(key) ? key : NON_LETTER_PREFIX + key;
}

export function getSectionLetter(sortKey: string): string {
  return sortKey.startsWith(NON_LETTER_PREFIX) ? '#' : sortKey.charAt(0).toUpperCase();
}
