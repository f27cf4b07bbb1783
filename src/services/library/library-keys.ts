import { hashText } from '@/lib/hash-text';
import { getBaseName, getParentPath, joinPath } from '@/lib/relative-paths';
import { foldText, normalizeUnicode } from '@/lib/text-keys';
import { UNKNOWN_ALBUM } from './placeholder-names';

interface FileIdentity {
  relativePath: string;
  sizeBytes: number;
}

/** Matches "CD1", "Disc 2 - Bonus", "Disque 3" and "Album (Disc 1)". */
const DISC_DIRECTORY_NAME =
  /^(?:(.*?)[\s._([-]+)?(?:cd|dis[ck]|disque)[\s._-]*(\d{1,3})(?:$|[)\]]|\s*[-–:([](?!\d)|\s*\(\d{4}\)|\s+of\s)/i;

/**
 * Matches "Disc 1 The Early Years" and a tagger's name for a medium, such as "Digital Media 02",
 * but not a format, such as "CD 16 bit" or "SACD 5.1".
 */
const MEDIUM_DIRECTORY_NAME =
  /^(?:cd|dis[ck]|disque|sacd|(?:12 )?vinyl|digital media)[\s._-]*(\d{1,2})(?:$|[\s._]+(?!bit|khz)[a-z])/i;

/** Matches "LP1", "Disc One" and "CD Two - Live". "Album LP2" is usually a title, so it does not. */
const RECORD_DIRECTORY_NAME = /^(?:cd|dis[ck]|lp)[\s._-]*(\d{1,2}|[a-z]+)(?:$|\s*[-–:([](?!\d))/i;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');

/** Matches "Side A" and "Side B - Live". */
const SIDE_DIRECTORY_NAME = /^side[\s._-]*([a-h])(?:$|\s*[-–:([])/i;
const SIDE_LETTERS = 'abcdefgh';

export interface AlbumLocation {
  /** Equal for all disc directories of an album. */
  albumDirectory: string;
  /** The number in the name of a disc directory, otherwise `null`. */
  discNo: number | null;
  /** `true` for one side of a record, which counts as a disc. */
  isSide?: true;
}

function parseRecordNumber(name: string): number | undefined {
  const text = RECORD_DIRECTORY_NAME.exec(name)?.[1]?.toLowerCase() ?? '';
  return NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) + 1 : Number(text) || undefined;
}

/** In a disc directory, such as "LP2", the sides are numbered 3 and 4 whatever their letters. */
function locateSide(parentPath: string, letter: string): AlbumLocation {
  const { albumDirectory, discNo: recordNo } = locateAlbum(parentPath);
  const letterIndex = SIDE_LETTERS.indexOf(letter.toLowerCase());
  const sideIndex = recordNo ? 2 * (recordNo - 1) + (letterIndex % 2) : letterIndex;
  return { albumDirectory, discNo: sideIndex + 1, isSide: true };
}

export function locateAlbum(directory: string): AlbumLocation {
  const name = getBaseName(directory);
  const sideLetter = SIDE_DIRECTORY_NAME.exec(name)?.[1];
  if (sideLetter !== undefined) return locateSide(getParentPath(directory), sideLetter);
  const discMatch = DISC_DIRECTORY_NAME.exec(name);
  const albumName = discMatch?.[1];
  const discNo = discMatch?.[2] ?? MEDIUM_DIRECTORY_NAME.exec(name)?.[1] ?? parseRecordNumber(name);
  if (discNo === undefined) return { albumDirectory: directory, discNo: null };
  const parentPath = getParentPath(directory);
  const albumDirectory = albumName ? joinPath(parentPath, albumName) : parentPath;
  return { albumDirectory, discNo: Number(discNo) };
}

/** Equal for a file and its copy in the other storage root. */
export function createFileKey({ relativePath, sizeBytes }: FileIdentity): string {
  return `${sizeBytes}:${normalizeUnicode(relativePath)}`;
}

export function createTrackId(file: FileIdentity): string {
  return hashText(createFileKey(file));
}

export function createArtistId(name: string): string {
  return hashText(foldText(name));
}

/** Tracks without an album title are grouped by artist, since they are not a compilation. */
export function createAlbumKey(relativePath: string, album: string, artistId: string): string {
  const { albumDirectory } = locateAlbum(getParentPath(relativePath));
  const title = album === UNKNOWN_ALBUM ? artistId : foldText(album);
  return hashText(`${normalizeUnicode(albumDirectory)}\n${title}`);
}

export function createAlbumId(
  albumKey: string,
  albumArtistId: string | null,
  edition = '',
): string {
  return hashText(`${albumKey}\n${albumArtistId ?? ''}\n${edition}`);
}
