import type { Translator } from '@/i18n';

// Stored in English in place of absent tags. Show stored names through `localizeName`.
export const UNKNOWN_ARTIST = 'Unknown Artist';
export const UNKNOWN_ALBUM = 'Unknown Album';
export const VARIOUS_ARTISTS = 'Various Artists';

/** Translates an artist or album name if it is a placeholder, and returns any other unchanged. */
export function localizeName(name: string, translate: Translator['translate']): string {
  if (name === UNKNOWN_ARTIST) return translate('common.unknownArtist');
  if (name === UNKNOWN_ALBUM) return translate('common.unknownAlbum');
  if (name === VARIOUS_ARTISTS) return translate('common.variousArtists');
  return name;
}
