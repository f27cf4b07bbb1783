import type { TrackFormat } from '@/database/library.types';
import { TRACK_FORMATS } from '@/database/schema/tracks';
import { getExtension } from '@/lib/relative-paths';

const COVER_FILE_NAME = /^(?:cover|folder)\.(?:jpe?g|png)$/i;

/** Includes AppleDouble files, such as `._track.flac`. A leading ellipsis is part of a title. */
export function isHiddenName(name: string): boolean {
  return name.startsWith('.') && !name.startsWith('...');
}

export function isCoverName(name: string): boolean {
  return COVER_FILE_NAME.test(name);
}

/** Returns `null` if the extension is not that of a supported audio format. */
export function getFormatFromName(name: string): TrackFormat | null {
  const extension = getExtension(name);
  return TRACK_FORMATS.find((format) => format === extension) ?? null;
}
