import type { ListSection } from '@/database/library.types';

export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

/** Returns the section of the letter at `fraction` of the strip, or else the next one with rows. */
export function findSectionAt(sections: ListSection[], fraction: number): ListSection | undefined {
  const letterIndex = Math.floor(fraction * INDEX_LETTERS.length);
  return (
    sections.find(({ letter }) => INDEX_LETTERS.indexOf(letter) >= letterIndex) ?? sections.at(-1)
  );
}

/** Returns at most `maxCount` evenly spaced letters, from the first to the last. */
export function selectVisibleLetters(maxCount: number): string[] {
  const count = Math.max(2, Math.min(maxCount, INDEX_LETTERS.length));
  const stride = (INDEX_LETTERS.length - 1) / (count - 1);
  return Array.from(
    { length: count },
    (_, index) => INDEX_LETTERS[Math.round(index * stride)] ?? '',
  );
}
