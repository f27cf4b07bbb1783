import type { Database, Orm } from '@/database/database';
import * as queries from '@/database/queries/playlists.queries';
import { createSearchText, createSortKey } from '@/lib/text-keys';
import type { Device } from '@/ports/device';
import { createUniqueName, findPlaylistNameProblem, normalizePlaylistName } from './playlist-name';
import { MAX_PINNED_PLAYLIST_COUNT, type PlaylistsService } from './playlists.types';

interface Dependencies {
  database: Database;
  device: Device;
}

/** Returns the columns that store `requestedName`, made unique among the other playlists. */
async function createNameColumns(orm: Orm, playlistId: string, requestedName: string) {
  const problem = findPlaylistNameProblem(requestedName);
  if (problem) throw new Error(`Invalid playlist name="${requestedName}": ${problem}`);
  const otherNames = (await queries.listPlaylistRows(orm))
    .filter((playlist) => playlist.id !== playlistId)
    .map((playlist) => playlist.name);
  const name = createUniqueName(normalizePlaylistName(requestedName), otherNames);
  return { name, sortKey: createSortKey(name), searchText: createSearchText(name) };
}

export function createPlaylistsService({ database, device }: Dependencies): PlaylistsService {
  const runTransaction = <Result>(task: (orm: Orm) => Promise<Result>) =>
    database.runTransaction(['playlists'], task);

  const markUpdated = (orm: Orm, playlistId: string) =>
    queries.updatePlaylist(orm, playlistId, { updatedAt: device.getCurrentTimeMs() });

  async function appendTracks(orm: Orm, playlistId: string, trackIds: string[]): Promise<void> {
    const endPosition = await queries.getEndPosition(orm, playlistId);
    const entries = trackIds.map((trackId, index) => ({
      id: device.createUuid(),
      playlistId,
      trackId,
      position: endPosition + index,
    }));
    await queries.appendEntries(orm, entries);
  }

  return {
    listPlaylists: (options) => queries.listPlaylists(database.orm, options),
    listPinnedPlaylists: () => queries.listPinnedPlaylists(database.orm),
    getPlaylist: (playlistId) => queries.getPlaylist(database.orm, playlistId),
    listItems: (playlistId) => queries.listItems(database.orm, playlistId),

    createPlaylist: (name, trackIds = []) =>
      runTransaction(async (orm) => {
        const id = device.createUuid();
        const createdAt = device.getCurrentTimeMs();
        const nameColumns = await createNameColumns(orm, id, name);
        await queries.insertPlaylist(orm, { id, createdAt, updatedAt: createdAt, ...nameColumns });
        await appendTracks(orm, id, trackIds);
        const playlist = await queries.getPlaylist(orm, id);
        if (playlist === null) throw new Error(`Playlist id=${id} is absent after its insertion`);
        return playlist;
      }),

    renamePlaylist: (playlistId, name) =>
      runTransaction(async (orm) => {
        const nameColumns = await createNameColumns(orm, playlistId, name);
        await queries.updatePlaylist(orm, playlistId, nameColumns);
        await markUpdated(orm, playlistId);
      }),

    deletePlaylist: (playlistId) =>
      runTransaction((orm) => queries.deletePlaylist(orm, playlistId)),

    setPinned: (playlistId, isPinned) =>
      runTransaction(async (orm) => {
        const otherPinnedCount = (await queries.listPlaylistRows(orm)).filter(
          (playlist) => playlist.pinnedToWidget && playlist.id !== playlistId,
        ).length;
        if (isPinned && otherPinnedCount >= MAX_PINNED_PLAYLIST_COUNT) return false;
        await queries.updatePlaylist(orm, playlistId, { pinnedToWidget: isPinned });
        return true;
      }),

    addTracks: (playlistId, trackIds) =>
      runTransaction(async (orm) => {
        await appendTracks(orm, playlistId, trackIds);
        await markUpdated(orm, playlistId);
      }),

    moveEntry: (entryId, toIndex) =>
      runTransaction(async (orm) => {
        const entry = await queries.deleteEntry(orm, entryId);
        if (entry === null) return;
        const nextPosition =
          (await queries.getPositionAtIndex(orm, entry.playlistId, toIndex)) ??
          (await queries.getEndPosition(orm, entry.playlistId));
        await queries.reinsertEntry(orm, entry, nextPosition);
        await markUpdated(orm, entry.playlistId);
      }),

    removeEntry: (entryId) =>
      runTransaction(async (orm) => {
        const entry = await queries.deleteEntry(orm, entryId);
        if (entry) await markUpdated(orm, entry.playlistId);
        return entry;
      }),

    restoreEntry: (entry) =>
      runTransaction(async (orm) => {
        await queries.insertEntry(orm, entry);
        await markUpdated(orm, entry.playlistId);
      }),
  };
}
