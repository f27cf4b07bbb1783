import type { TrackCollection } from '@/database/library.types';
import type { LibraryService } from '../library/library.types';
import { localizeName } from '../library/placeholder-names';
import type { PlaybackContext } from '../playback/playback.types';
import type { PlaylistsService } from '../playlists/playlists.types';
import type { SettingsService } from '../settings/settings.service';
import type { MediaReference } from './media-reference';

/** The argument of `playback.playContext`, with the names to announce. */
export interface PlayableMedia {
  title: string;
  artistName: string | null;
  selection: { context: PlaybackContext; trackIds: string[]; startIndex?: number };
}

/** The `load` methods return null for an item that is no longer in the library. */
export interface MediaLoader {
  loadCollectionName(collection: TrackCollection): Promise<string | null>;
  loadCollection(collection: TrackCollection): Promise<PlayableMedia | null>;
  /** A song is followed by the rest of its album. */
  loadMedia(reference: MediaReference): Promise<PlayableMedia | null>;
  /** Converts a stored artwork path to the absolute path that native code reads. */
  resolveArtworkPath(artworkPath: string | null | undefined): string | null;
}

interface Dependencies {
  library: LibraryService;
  playlists: PlaylistsService;
  settings: SettingsService;
}

export function createMediaLoader({ library, playlists, settings }: Dependencies): MediaLoader {
  const { translate } = settings;

  async function loadCollectionName(collection: TrackCollection): Promise<string | null> {
    switch (collection.type) {
      case 'all':
        return translate('handsFree.allSongs');
      case 'favorites':
        return translate('handsFree.favorites');
      case 'playlist':
        return (await playlists.getPlaylist(collection.id))?.name ?? null;
      case 'album': {
        const album = await library.getAlbum(collection.id);
        return album && localizeName(album.title, translate);
      }
      case 'artist': {
        const artist = await library.getArtist(collection.id);
        return artist && localizeName(artist.name, translate);
      }
    }
  }

  async function loadCollection(collection: TrackCollection): Promise<PlayableMedia | null> {
    const title = await loadCollectionName(collection);
    if (title === null) return null;
    const context =
      'id' in collection ? { ...collection, name: title } : { ...collection, id: null, name: null };
    const trackIds = await library.listTrackIds(collection);
    return { title, artistName: null, selection: { context, trackIds } };
  }

  async function loadSong(trackId: string): Promise<PlayableMedia | null> {
    const track = await library.getTrack(trackId);
    const album = track && (await loadCollection({ type: 'album', id: track.albumId }));
    if (!track || !album) return null;
    return {
      title: track.title,
      artistName: localizeName(track.artist, translate),
      selection: { ...album.selection, startIndex: album.selection.trackIds.indexOf(trackId) },
    };
  }

  return {
    loadCollectionName,
    loadCollection,
    loadMedia: ({ kind, id }) =>
      kind === 'song' ? loadSong(id) : loadCollection({ type: kind, id }),
    resolveArtworkPath: (artworkPath) =>
      artworkPath ? library.getArtworkFilePath(artworkPath) : null,
  };
}
