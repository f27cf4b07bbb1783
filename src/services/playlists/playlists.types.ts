import type { ListOptions, Playlist, PlaylistEntry, PlaylistItem } from '@/database/library.types';

export const MAX_PINNED_PLAYLIST_COUNT = 4;

export interface PlaylistsService {
  /** A–Z. */
  listPlaylists(options?: ListOptions): Promise<Playlist[]>;
  listPinnedPlaylists(): Promise<Playlist[]>;
  getPlaylist(playlistId: string): Promise<Playlist | null>;
  /** Omits the entries of removed and missing tracks, which return with their tracks. */
  listItems(playlistId: string): Promise<PlaylistItem[]>;

  /** A duplicate name gets a suffix. Rejects a name that `findPlaylistNameProblem` refuses. */
  createPlaylist(name: string, trackIds?: string[]): Promise<Playlist>;
  renamePlaylist(playlistId: string, name: string): Promise<void>;
  deletePlaylist(playlistId: string): Promise<void>;
  /** Returns `false`, and changes nothing, if `MAX_PINNED_PLAYLIST_COUNT` are already pinned. */
  setPinned(playlistId: string, isPinned: boolean): Promise<boolean>;

  /** Appends one entry for each id, also for a track that the playlist already has. */
  addTracks(playlistId: string, trackIds: string[]): Promise<void>;
  /** `toIndex` is the entry's index in `listItems` after the move. */
  moveEntry(entryId: string, toIndex: number): Promise<void>;
  /** Returns the value that `restoreEntry` takes, or `null` if the entry does not exist. */
  removeEntry(entryId: string): Promise<PlaylistEntry | null>;
  restoreEntry(entry: PlaylistEntry): Promise<void>;
}
