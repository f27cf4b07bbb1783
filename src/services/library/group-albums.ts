import type { AlbumRow } from '@/database/library.types';
import type { TrackGroup } from '@/database/queries/track-groups.queries';
import { groupItems } from '@/lib/groups';
import { createSearchText, createSortKey, foldText } from '@/lib/text-keys';
import { createAlbumId, createArtistId } from './library-keys';
import { UNKNOWN_ARTIST, VARIOUS_ARTISTS } from './placeholder-names';

const GUEST_CREDIT = / [([]?(?:feat\.?|ft\.?|featuring) .*$/;

/** A track without an album artist joins the album of its own artist, or else the only tagged one. */
function chooseAlbumArtistId(group: TrackGroup, taggedIds: string[]): string | null {
  if (group.albumArtistId !== null) return group.albumArtistId;
  if (taggedIds.includes(group.artistId)) return group.artistId;
  return taggedIds.length === 1 ? (taggedIds[0] ?? null) : null;
}

/**
 * Distributes the track groups of one album key over album ids: one album for each album artist
 * and, if `hasSeveralEditions`, for each audio format.
 */
export function groupAlbums(
  groups: TrackGroup[],
  hasSeveralEditions: boolean,
): Map<string, TrackGroup[]> {
  const taggedIds = [...new Set(groups.flatMap((group) => group.albumArtistId ?? []))];
  return groupItems(groups, (group) =>
    createAlbumId(
      group.albumKey,
      chooseAlbumArtistId(group, taggedIds),
      hasSeveralEditions ? group.edition : '',
    ),
  );
}

function chooseCredit(groups: TrackGroup[]): Pick<AlbumRow, 'artist' | 'artistId'> {
  for (const { albumArtist, albumArtistId } of groups) {
    if (albumArtist !== null) return { artist: albumArtist, artistId: albumArtistId };
  }
  const creditedGroups = groups.filter((group) => group.artist !== UNKNOWN_ARTIST);
  const [mainGroup] = creditedGroups.sort(
    (left, right) => left.artist.length - right.artist.length,
  );
  if (mainGroup === undefined) {
    return { artist: UNKNOWN_ARTIST, artistId: createArtistId(UNKNOWN_ARTIST) };
  }
  const getMainName = (group: TrackGroup) => foldText(group.artist).replace(GUEST_CREDIT, '');
  const mainName = getMainName(mainGroup);
  const isCompilation = creditedGroups.some(
    (group) =>
      group.artistId !== mainGroup.artistId &&
      (group.isCompilation || getMainName(group) !== mainName),
  );
  return isCompilation
    ? { artist: VARIOUS_ARTISTS, artistId: null }
    : { artist: mainGroup.artist, artistId: mainGroup.artistId };
}

/** `groups` is in track order. */
export function createAlbumRow(id: string, groups: TrackGroup[]): AlbumRow {
  const firstGroup = groups.find((group) => group.codec !== null) ?? groups[0];
  if (firstGroup === undefined) throw new Error(`Album id=${id} has no tracks`);
  const { albumKey, album: title, format, codec, sampleRate, bitDepth, dsdRate } = firstGroup;
  const credit = chooseCredit(groups);
  return {
    id,
    albumKey,
    title,
    ...credit,
    format,
    codec,
    sampleRate,
    bitDepth,
    dsdRate,
    year: groups.find((group) => group.year !== null)?.year ?? null,
    genre: groups.find((group) => group.genre !== null)?.genre ?? null,
    artworkPath: groups.find((group) => group.artworkPath !== null)?.artworkPath ?? null,
    trackCount: groups.reduce((sum, group) => sum + group.trackCount, 0),
    durationMs: groups.reduce((sum, group) => sum + group.durationMs, 0),
    discCount: new Set(groups.flatMap((group) => group.discNumberList.split(','))).size,
    sortKey: `${createSortKey(title)}\t${createSortKey(credit.artist)}`,
    searchText: createSearchText(title, credit.artist),
  };
}
