import type { ListSection } from '@/database/library.types';

export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

/** Returns the section of the letter at `fraction` of the strip, or else the next one with rows. */
export function findSectionAt(sections: ListSection[], fraction: number): ListSection | undefined {
  const letterIndex = Math.floor(fraction * INDEX_LETTERS.length);
  return (
    sections.find(({ letter }) => INDEX_LETTERS.indexOf(letter) >= letterIndex) ?? sections.at(-1)
  );
}

/** Returns every nth letter and the final "#", with the smallest n that fits `maxCount`. */
export function selectVisibleLetters(maxCount: number): string[] {
  const lastIndex = INDEX_LETTERS.length - 1;
  const stride = Math.ceil(lastIndex / Math.max(1, maxCount - 1));
  return INDEX_LETTERS.filter((_letter, index) => index % stride === 0 || index === lastIndex);
}
