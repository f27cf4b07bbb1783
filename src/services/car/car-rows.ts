import type { Album, Artist, Playlist, Track, TrackCollection } from '@/database/library.types';
import type { Translator } from '@/i18n';
import type { CarRow } from '@/ports/car-screen';
import type { MediaLoader } from '../hands-free/media-loader';
import { localizeName } from '../library/placeholder-names';
import { formatCollectionId, formatPlayId } from './node-ids';

/** The prefix of the list of an artist's albums. `artist/ID` is the list of the artist's songs. */
export const DISCOGRAPHY_PREFIX = 'discography/';

export function createCarRowFactory(
  { resolveArtworkPath }: MediaLoader,
  translate: Translator['translate'],
) {
  return {
    createTrackRow: (track: Track, collection: TrackCollection, index: number): CarRow => ({
      nodeId: formatPlayId({ collection, entry: { index, trackId: track.id } }),
      action: 'play',
      title: track.title,
      subtitle: localizeName(track.artist, translate),
      artworkPath: resolveArtworkPath(track.artworkPath),
      icon: 'song',
    }),
    createShuffleRow: (collection: TrackCollection, trackCount: number): CarRow => ({
      nodeId: formatPlayId({ collection, entry: null }),
      action: 'play',
      title: translate('handsFree.car.shuffle'),
      subtitle: translate('common.songCount', { count: trackCount }),
      artworkPath: null,
      icon: 'shuffle',
    }),
    createAlbumRow: (album: Album): CarRow => ({
      nodeId: formatCollectionId({ type: 'album', id: album.id }),
      action: 'openList',
      title: localizeName(album.title, translate),
      subtitle: localizeName(album.artist, translate),
      artworkPath: resolveArtworkPath(album.artworkPath),
      icon: 'album',
    }),
    createArtistRow: (artist: Artist): CarRow => ({
      nodeId: DISCOGRAPHY_PREFIX + artist.id,
      action: 'openList',
      title: localizeName(artist.name, translate),
      subtitle: translate('common.songCount', { count: artist.trackCount }),
      artworkPath: resolveArtworkPath(artist.artworkPath),
      icon: 'artist',
    }),
    createPlaylistRow: (playlist: Playlist): CarRow => ({
      nodeId: formatCollectionId({ type: 'playlist', id: playlist.id }),
      action: 'openList',
      title: playlist.name,
      subtitle: translate('common.songCount', { count: playlist.trackCount }),
      artworkPath: resolveArtworkPath(playlist.artworkPaths[0]),
      icon: 'playlist',
    }),
    createMenuRow: (row: Pick<CarRow, 'nodeId' | 'title' | 'subtitle' | 'icon'>): CarRow => ({
      ...row,
      action: 'openList',
      artworkPath: null,
    }),
  };
}
