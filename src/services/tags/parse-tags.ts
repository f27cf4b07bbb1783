import { parseFromTokenizer } from 'music-metadata';
import type { FileStorage } from '@/ports/file-storage';
import type { RawTag } from '@/ports/media-probe';
import { FileTokenizer } from './file-tokenizer';
import { parseRva2Frame } from './parse-rva2';

/** A container's own tag format first. ID3v1 is last because it truncates values. */
const TAG_FORMAT_PRIORITY = [
  'vorbis',
  'iTunes',
  'ID3v2.4',
  'ID3v2.3',
  'ID3v2.2',
  'APEv2',
  'exif',
  'ID3v1',
];

function toRawTags({ id, value }: { id: string; value: unknown }): RawTag[] {
  if (id === 'RVA2' && ArrayBuffer.isView(value)) return parseRva2Frame(value as Uint8Array);
  if (typeof value !== 'string' && typeof value !== 'number') return [];
  // Taggers also separate values with a NUL in ID3v2.3, which the parser splits only in some frames.
  return String(value)
    .split('\0')
    .map((text) => ({ key: id, value: text }));
}

/**
 * Returns the text and number tags of each tag format in the file, the most reliable format first.
 * Rejects if music-metadata cannot parse the file.
 */
export async function parseTags(
  fileStorage: Pick<FileStorage, 'readBytes'>,
  path: string,
  sizeBytes: number,
): Promise<RawTag[][]> {
  const { native } = await parseFromTokenizer(new FileTokenizer(fileStorage, path, sizeBytes), {
    skipCovers: true,
    // The default separator would split "AC/DC" into two artists.
    id3v23Separator: '',
  });
  // `native` is used because `common` misreads ReplayGain without a unit and prefers APEv2 to ID3v2.
  return TAG_FORMAT_PRIORITY.map((tagFormat) =>
    (native[tagFormat] ?? []).flatMap(toRawTags),
  ).filter((tags) => tags.length > 0);
}
