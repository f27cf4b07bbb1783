import type { Database } from '@/database/database';
import * as albumQueries from '@/database/queries/albums.queries';
import * as artistQueries from '@/database/queries/artists.queries';
import { getTrackRows } from '@/database/queries/track-files.queries';
import * as trackQueries from '@/database/queries/tracks.queries';
import type { EventEmitter } from '@/lib/event-emitter';
import type { Device } from '@/ports/device';
import type { AppDirectories, FileStorage } from '@/ports/file-storage';
import type { ArtworkStore } from './artwork-store';
import { changeTracksInBatches } from './change-tracks';
import type { LibraryEvent, LibraryService } from './library.types';
import type { StorageRoots } from './storage-roots';

interface Dependencies {
  artworkStore: ArtworkStore;
  database: Database;
  device: Device;
  fileStorage: FileStorage;
  libraryEvents: EventEmitter<LibraryEvent>;
  storageRoots: StorageRoots;
}

export function createLibraryService({
  artworkStore,
  database,
  device,
  fileStorage,
  libraryEvents,
  storageRoots,
}: Dependencies): LibraryService {
  const { orm } = database;
  let appDirectories: AppDirectories | null = null;

  function getAppDirectories(): AppDirectories {
    if (appDirectories === null) throw new Error('LibraryService.start() has not completed');
    return appDirectories;
  }

  const resolveTrackPath: LibraryService['resolveTrackPath'] = async (track) => {
    const directory = await storageRoots.getRoot(track.storage)?.getDirectory();
    return directory ? fileStorage.resolvePath(directory, track.relativePath) : null;
  };

  const announceRemoval = (trackIds: string[]) =>
    libraryEvents.emitEvent({ type: 'tracksRemoved', trackIds, reason: 'removedByUser' });

  const setRemoved = (trackIds: string[], isRemoved: boolean) =>
    changeTracksInBatches(database, trackIds, (orm, batchIds) =>
      trackQueries.updateTracks(orm, batchIds, { isRemoved }),
    );

  return {
    subscribe: libraryEvents.subscribe,
    async start() {
      appDirectories = await fileStorage.getAppDirectories();
    },

    listTracks: (collection, options) => trackQueries.listTracks(orm, collection, options),
    listTrackIds: (collection, options) => trackQueries.listTrackIds(orm, collection, options),
    getTrackSummary: (collection, options) =>
      trackQueries.getTrackSummary(orm, collection, options),
    listTrackNames: (options) => trackQueries.listTrackNames(orm, options),
    getTrack: async (trackId) => (await trackQueries.getTracks(orm, [trackId]))[0] ?? null,
    getTracks: (trackIds) => trackQueries.getTracks(orm, trackIds),
    listTrackArtists: (trackId) => artistQueries.listTrackArtists(orm, trackId),
    listRemovedTracks: () => trackQueries.listRemovedTracks(orm),

    listAlbums: (options) => albumQueries.listAlbums(orm, options),
    getAlbumSummary: (options) => albumQueries.getAlbumSummary(orm, options),
    getAlbum: (albumId) => albumQueries.getAlbum(orm, albumId),

    listArtists: (options) => artistQueries.listArtists(orm, options),
    getArtistSummary: (options) => artistQueries.getArtistSummary(orm, options),
    getArtist: (artistId) => artistQueries.getArtist(orm, artistId),
    listArtistAlbums: (artistId) => albumQueries.listArtistAlbums(orm, artistId),

    resolveTrackPath,
    getArtworkUri: (artworkPath) => `${getAppDirectories().dataDirectoryUri}/${artworkPath}`,
    getArtworkFilePath: (artworkPath) => `${getAppDirectories().dataDirectory}/${artworkPath}`,

    setFavorite: (trackId, isFavorite) =>
      database.runTransaction(['favorites'], (orm) =>
        trackQueries.updateTracks(orm, [trackId], { isFavorite }),
      ),
    recordPlay: (trackId) =>
      database.runTransaction(['playCounts'], (orm) =>
        trackQueries.recordPlay(orm, trackId, device.getCurrentTimeMs()),
      ),
    setDownloadState: (trackIds, downloadState) =>
      database.runTransaction(['library'], (orm) =>
        trackQueries.updateTracks(orm, trackIds, { downloadState }),
      ),

    async removeTracks(trackIds) {
      await setRemoved(trackIds, true);
      announceRemoval(trackIds);
    },
    restoreTracks: (trackIds) => setRemoved(trackIds, false),

    async deleteTrackFiles(trackIds) {
      const deletedIds: string[] = [];
      const hiddenIds: string[] = [];
      try {
        for (const { id, storage, relativePath } of await getTrackRows(orm, trackIds)) {
          const root = storageRoots.getRoot(storage);
          if (root === null) throw new Error(`No root for storage=${storage}`);
          const otherStorage = storage === 'local' ? 'cloud' : 'local';
          const hasCopy =
            storageRoots.getRoot(otherStorage)?.isCloudOnly?.(relativePath) ||
            (await resolveTrackPath({ storage: otherStorage, relativePath })) !== null;
          await root.deleteFile(relativePath);
          // A storage switch can leave a second copy, which the next scan would add again.
          (hasCopy ? hiddenIds : deletedIds).push(id);
        }
      } finally {
        // Also after a failure, so that no visible row outlives its file.
        await changeTracksInBatches(database, deletedIds, trackQueries.deleteTracks);
        await setRemoved(hiddenIds, true);
        announceRemoval([...deletedIds, ...hiddenIds]);
      }
      await artworkStore.deleteUnreferencedArtwork();
    },

    setFallbackCover: (albumId, imagePath) =>
      artworkStore.addArtwork(async (extractArtwork) => {
        const artworkPath = await extractArtwork(imagePath);
        if (artworkPath === null) return false;
        await database.runTransaction(['library'], (orm) =>
          albumQueries.setFallbackArtwork(orm, [albumId], artworkPath),
        );
        return true;
      }),
    async clearFallbackCovers(albumIds) {
      await database.runTransaction(['library'], (orm) =>
        albumQueries.setFallbackArtwork(orm, albumIds, null),
      );
      await artworkStore.deleteUnreferencedArtwork();
    },
  };
}
