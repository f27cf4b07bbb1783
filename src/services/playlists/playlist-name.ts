import { foldCase } from '@/lib/text-keys';

export const MAX_PLAYLIST_NAME_LENGTH = 100;

export type PlaylistNameProblem = 'blank' | 'tooLong';

export function normalizePlaylistName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The rule for both the form and the service. Length counts code points. */
export function findPlaylistNameProblem(name: string): PlaylistNameProblem | null {
  const normalizedName = normalizePlaylistName(name);
  if (/^[\s\u200b-\u200f\u2060]*$/.test(normalizedName)) return 'blank';
  return [...normalizedName].length > MAX_PLAYLIST_NAME_LENGTH ? 'tooLong' : null;
}

/** Appends " (2)", " (3)", … until the name differs from every existing one, ignoring case. */
export function createUniqueName(name: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(foldCase));
  let candidate = name;
  for (let copyNumber = 2; existingKeys.has(foldCase(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = [...name].slice(0, MAX_PLAYLIST_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return candidate;
}
