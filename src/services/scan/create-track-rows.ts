import type { TrackFormat } from '@/database/library.types';
import type { IndexedRow, TrackArtistRow } from '@/database/queries/track-files.queries';
import { getBaseName, getParentPath, getStem } from '@/lib/relative-paths';
import { createSearchText, createSortKey } from '@/lib/text-keys';
import type { AudioProperties } from '@/ports/media-probe';
import {
  createAlbumId,
  createAlbumKey,
  createArtistId,
  createTrackId,
  locateAlbum,
  type AlbumLocation,
} from '../library/library-keys';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '../library/placeholder-names';
import { joinNames, type TrackTags } from '../tags/interpret-tags';
import type { AudioFile } from './list-roots';
import { getDownloadState } from './plan-scan';

export interface TrackRows {
  row: IndexedRow;
  artistRows: TrackArtistRow[];
}

export interface FileContent extends Pick<IndexedRow, 'artworkPath' | 'coverSignature'> {
  tags: TrackTags;
  properties: AudioProperties | null;
  /** `false` makes the next scan read the file again. */
  isComplete: boolean;
}

const LAST_TRACK_NO = 99_999;

function getFormat(file: AudioFile, properties: AudioProperties | null): TrackFormat {
  if (properties === null) return file.format;
  return properties.container === 'ogg' && properties.codec === 'opus'
    ? 'opus'
    : properties.container;
}

function createArtistRows(trackId: string, names: string[]): TrackArtistRow[] {
  const rowsByArtistId = new Map<string, TrackArtistRow>();
  names.forEach((name, position) => {
    const artistId = createArtistId(name);
    if (!rowsByArtistId.has(artistId)) {
      rowsByArtistId.set(artistId, { trackId, artistId, name, position });
    }
  });
  return [...rowsByArtistId.values()];
}

function chooseDiscNo(tags: TrackTags, directory: string, location: AlbumLocation): number | null {
  // An album can have a title such as "LP2".
  if (tags.album === getBaseName(directory)) return tags.discNo;
  // Discs that were ripped one by one are often all tagged as disc 1, and two sides share a tag.
  const isTagAmbiguous = (tags.discNo ?? 1) === 1 || location.isSide;
  return isTagAmbiguous ? (location.discNo ?? tags.discNo) : tags.discNo;
}

export function createTrackRows(file: AudioFile, content: FileContent, addedAt: number): TrackRows {
  const { tags, properties } = content;
  const id = createTrackId(file);
  const directory = getParentPath(file.relativePath);
  const location = locateAlbum(directory);

  const title = tags.title ?? getStem(file.name);
  const albumArtist = joinNames(tags.albumArtists);
  const artist = tags.artist ?? albumArtist ?? UNKNOWN_ARTIST;
  const mainArtist = tags.artists[0] ?? tags.albumArtists[0] ?? UNKNOWN_ARTIST;
  // Until it is downloaded, a file has only its directory to tell its album.
  const directoryAlbum = file.isCloudOnly ? getBaseName(location.albumDirectory) : '';
  const album = tags.album ?? (directoryAlbum || UNKNOWN_ALBUM);
  const discNo = chooseDiscNo(tags, directory, location);

  const artistId = createArtistId(mainArtist);
  const albumArtistId = tags.albumArtists[0] ? createArtistId(tags.albumArtists[0]) : null;
  const albumKey = createAlbumKey(file.relativePath, album, artistId);

  const row: IndexedRow = {
    id,
    storage: file.storage,
    relativePath: file.relativePath,
    sizeBytes: file.sizeBytes,
    modifiedAt: content.isComplete ? file.modifiedAt : null,
    downloadState: getDownloadState(file),
    isMissing: false,
    addedAt,
    format: getFormat(file, properties),
    codec: properties?.codec ?? null,
    durationMs: Math.round(properties?.durationMs ?? 0),
    sampleRate: properties?.sampleRate ?? 0,
    bitDepth: properties?.bitDepth ?? null,
    dsdRate: properties?.bitDepth === 1 ? properties.sampleRate : null,
    channelCount: properties?.channelCount ?? null,
    title,
    artist,
    albumArtist,
    album,
    trackNo: tags.trackNo,
    discNo,
    year: tags.year,
    genre: tags.genre,
    isCompilation: tags.isCompilation,
    rgTrackGainDb: tags.rgTrackGainDb,
    rgTrackPeak: tags.rgTrackPeak,
    rgAlbumGainDb: tags.rgAlbumGainDb,
    rgAlbumPeak: tags.rgAlbumPeak,
    artworkPath: content.artworkPath,
    coverSignature: content.coverSignature,
    artistId,
    albumArtistId,
    albumKey,
    albumId: createAlbumId(albumKey, albumArtistId),
    albumOrderKey: createSortKey(`${discNo ?? 1} ${tags.trackNo ?? LAST_TRACK_NO} ${file.name}`),
    sortKey: createSortKey(title),
    searchText: createSearchText(
      ...new Set([title, artist, ...tags.artists, ...tags.albumArtists, album]),
    ),
  };
  const artistRows = createArtistRows(id, [mainArtist, ...tags.artists, ...tags.albumArtists]);
  return { row, artistRows };
}
