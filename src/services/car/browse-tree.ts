import type { Database } from '@/database/database';
import type { TrackCollection } from '@/database/library.types';
import { countListRows, listTitlesAtIndices } from '@/database/queries/list-titles.queries';
import type { CarListLimits, CarPage } from '@/ports/car-screen';
import type { MediaLoader } from '../hands-free/media-loader';
import type { LibraryService } from '../library/library.types';
import { localizeName } from '../library/placeholder-names';
import type { PlaylistsService } from '../playlists/playlists.types';
import type { SettingsService } from '../settings/settings.service';
import { loadListPage, type CarList } from './car-page';
import { createCarRowFactory, DISCOGRAPHY_PREFIX } from './car-rows';
import { formatCollectionId, parseCollectionId, parseRangeId } from './node-ids';

export interface BrowseTree {
  /** Returns null if the node is unknown or no longer exists. */
  loadPage(nodeId: string, limits: CarListLimits): Promise<CarPage | null>;
  searchSongs(text: string, maxRowCount: number): Promise<CarPage>;
}

export interface BrowseTreeDependencies {
  database: Database;
  library: LibraryService;
  mediaLoader: MediaLoader;
  playlists: PlaylistsService;
  settings: SettingsService;
}

/** The deepest path is Browse, Artists, an artist, an album: four lists below Now Playing. */
export function createBrowseTree(dependencies: BrowseTreeDependencies): BrowseTree {
  const { database, library, mediaLoader, playlists, settings } = dependencies;
  const { translate } = settings;
  const rows = createCarRowFactory(mediaLoader, translate);

  function createEmptyState(key: 'noMusic' | 'noFavorites' | 'noPlaylists' | 'noSongs') {
    const title = translate(`handsFree.car.${key}`);
    return { title, message: translate(`handsFree.car.${key}Hint`) };
  }

  async function loadTrackList(collection: TrackCollection): Promise<CarList | null> {
    const title = await mediaLoader.loadCollectionName(collection);
    if (title === null) return null;
    const rowCount =
      'id' in collection
        ? (await library.getTrackSummary(collection)).rowCount
        : await countListRows(database.orm, collection.type);
    const list: CarList = {
      id: formatCollectionId(collection),
      title,
      rowCount,
      countKey: 'common.songCount',
      emptyState: createEmptyState('noSongs'),
      headerRow: rows.createShuffleRow(collection, rowCount),
      async loadRows(offset, limit) {
        const tracks = await library.listTracks(collection, { offset, limit });
        return tracks.map((track, index) => rows.createTrackRow(track, collection, offset + index));
      },
    };
    if ('id' in collection) return list;
    return {
      ...list,
      emptyState: createEmptyState(collection.type === 'all' ? 'noMusic' : 'noFavorites'),
      loadTitles: (indices) => listTitlesAtIndices(database.orm, collection.type, indices),
    };
  }

  async function loadPlaylistList(): Promise<CarList> {
    const allPlaylists = await playlists.listPlaylists();
    return {
      id: 'playlists',
      title: translate('handsFree.playlists'),
      rowCount: allPlaylists.length,
      countKey: 'handsFree.car.playlistCount',
      emptyState: createEmptyState('noPlaylists'),
      loadRows: async (offset, limit) =>
        allPlaylists.slice(offset, offset + limit).map(rows.createPlaylistRow),
      loadTitles: async (indices) => indices.map((index) => allPlaylists[index]?.name ?? ''),
    };
  }

  async function loadArtistList(): Promise<CarList> {
    return {
      id: 'artists',
      title: translate('handsFree.artists'),
      rowCount: await countListRows(database.orm, 'artists'),
      countKey: 'handsFree.car.artistCount',
      emptyState: createEmptyState('noMusic'),
      loadRows: async (offset, limit) =>
        (await library.listArtists({ offset, limit })).map(rows.createArtistRow),
      loadTitles: (indices) => listTitlesAtIndices(database.orm, 'artists', indices),
    };
  }

  async function loadAlbumList(): Promise<CarList> {
    return {
      id: 'albums',
      title: translate('handsFree.albums'),
      rowCount: await countListRows(database.orm, 'albums'),
      countKey: 'common.albumCount',
      emptyState: createEmptyState('noMusic'),
      loadRows: async (offset, limit) =>
        (await library.listAlbums({ offset, limit })).map(rows.createAlbumRow),
      loadTitles: (indices) => listTitlesAtIndices(database.orm, 'albums', indices),
    };
  }

  async function loadDiscography(artistId: string): Promise<CarList | null> {
    const artist = await library.getArtist(artistId);
    if (!artist) return null;
    const albums = await library.listArtistAlbums(artistId);
    return {
      id: DISCOGRAPHY_PREFIX + artistId,
      title: localizeName(artist.name, translate),
      rowCount: albums.length,
      countKey: 'common.albumCount',
      emptyState: createEmptyState('noSongs'),
      headerRow: rows.createMenuRow({
        nodeId: formatCollectionId({ type: 'artist', id: artistId }),
        title: translate('handsFree.allSongs'),
        subtitle: translate('common.songCount', { count: artist.trackCount }),
        icon: 'song',
      }),
      loadRows: async (offset, limit) =>
        albums.slice(offset, offset + limit).map(rows.createAlbumRow),
    };
  }

  async function loadList(listId: string): Promise<CarList | null> {
    if (listId === 'playlists') return loadPlaylistList();
    if (listId === 'artists') return loadArtistList();
    if (listId === 'albums') return loadAlbumList();
    if (listId.startsWith(DISCOGRAPHY_PREFIX)) {
      return loadDiscography(listId.slice(DISCOGRAPHY_PREFIX.length));
    }
    const collection = parseCollectionId(listId);
    return collection && loadTrackList(collection);
  }

  async function loadBrowsePage(): Promise<CarPage> {
    const title = translate('handsFree.browse');
    const [artists, albums] = await Promise.all([loadArtistList(), loadAlbumList()]);
    if (albums.rowCount === 0) return { title, rows: [], emptyState: albums.emptyState };
    const createRow = (list: CarList, icon: 'artist' | 'album') =>
      rows.createMenuRow({
        nodeId: list.id,
        title: list.title,
        subtitle: translate(list.countKey, { count: list.rowCount }),
        icon,
      });
    const menuRows = [createRow(artists, 'artist'), createRow(albums, 'album')];
    return { title, rows: menuRows, emptyState: null };
  }

  return {
    async loadPage(nodeId, limits) {
      if (nodeId === 'browse') return loadBrowsePage();
      const { listId, path } = parseRangeId(nodeId);
      const list = await loadList(listId);
      return list && loadListPage(list, path, limits, translate);
    },
    async searchSongs(text, maxRowCount) {
      const tracks = await library.listTracks(
        { type: 'all' },
        { search: text, limit: maxRowCount },
      );
      const emptyState = {
        title: translate('handsFree.voice.notFound', { name: text }),
        message: translate('handsFree.car.noResultsHint'),
      };
      return {
        title: text,
        rows: tracks.map((track) =>
          rows.createTrackRow(track, { type: 'album', id: track.albumId }, 0),
        ),
        emptyState: tracks.length === 0 ? emptyState : null,
      };
    },
  };
}
