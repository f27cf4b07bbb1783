import type { albums } from './schema/albums';
import type { artists } from './schema/artists';
import type { playlistEntries, playlists } from './schema/playlists';
import type { tracks } from './schema/tracks';

type ListColumn = 'sortKey' | 'searchText';

export type TrackRow = typeof tracks.$inferSelect;

export type Track = Omit<
  TrackRow,
  | ListColumn
  | 'isRemoved'
  | 'isMissing'
  | 'modifiedAt'
  | 'coverSignature'
  | 'albumKey'
  | 'albumArtistId'
  | 'albumOrderKey'
  | 'isCompilation'
>;

export type TrackFormat = Track['format'];
export type StorageKind = Track['storage'];
export type DownloadState = Track['downloadState'];

export type AlbumRow = Omit<typeof albums.$inferSelect, 'fallbackArtworkPath'>;

export type Album = Omit<AlbumRow, ListColumn | 'albumKey'>;

export type Artist = Omit<typeof artists.$inferSelect, ListColumn>;

/** The counts and the artwork cover visible tracks only. */
export interface Playlist extends Omit<typeof playlists.$inferSelect, ListColumn> {
  trackCount: number;
  durationMs: number;
  /** The first distinct pictures, at most 4, for the mosaic. */
  artworkPaths: string[];
}

export type PlaylistEntry = typeof playlistEntries.$inferSelect;

export interface PlaylistItem {
  entryId: string;
  track: Track;
}

/** An ordered set of tracks. */
export type TrackCollection =
  { type: 'all' | 'favorites' } | { type: 'album' | 'artist' | 'playlist'; id: string };

export interface SearchOptions {
  /** Text as typed. Every word must occur; case and accents are ignored. */
  search?: string;
}

export interface ListOptions extends SearchOptions {
  offset?: number;
  /** Default: every row. */
  limit?: number;
}

export interface ListSection {
  /** `A` to `Z`, or `#`, which sorts last. */
  letter: string;
  startIndex: number;
}

export interface ListSummary {
  rowCount: number;
  /** Only the letters that have rows. */
  sections: ListSection[];
}

export interface TrackListSummary extends ListSummary {
  durationMs: number;
}
