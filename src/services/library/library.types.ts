import type {
  Album,
  Artist,
  DownloadState,
  ListOptions,
  ListSummary,
  SearchOptions,
  Track,
  TrackCollection,
  TrackListSummary,
} from '@/database/library.types';
import type { EventSource } from '@/ports/subscription';

export interface TrackIdChange {
  previousId: string;
  id: string;
}

/** Emitted after the change is committed. */
export type LibraryEvent =
  /** The tracks are no longer visible. With `rootUnavailable` they are expected to return. */
  | {
      type: 'tracksRemoved';
      trackIds: string[];
      reason: 'removedByUser' | 'fileMissing' | 'rootUnavailable';
    }
  /** Moved or retagged files took over existing rows. */
  | { type: 'trackIdsChanged'; changes: TrackIdChange[] }
  /** A scan or an import ended. */
  | { type: 'indexingFinished' };

export type TrackName = Pick<
  Track,
  'id' | 'title' | 'artist' | 'album' | 'genre' | 'artistId' | 'isFavorite' | 'playCount'
>;

/** Reads return visible tracks only: neither removed by the user nor missing from storage. */
export interface LibraryService extends EventSource<LibraryEvent> {
  start(): Promise<void>;

  /** `all` and `favorites` are A–Z; an album or artist is in disc and track order. */
  listTracks(collection: TrackCollection, options?: ListOptions): Promise<Track[]>;
  listTrackIds(collection: TrackCollection, options?: SearchOptions): Promise<string[]>;
  /** `sections` is meaningful for `all` and `favorites` only. */
  getTrackSummary(collection: TrackCollection, options?: SearchOptions): Promise<TrackListSummary>;
  /** A lighter projection of `listTracks({ type: 'all' })`, for matching and indexing. */
  listTrackNames(options?: ListOptions): Promise<TrackName[]>;
  getTrack(trackId: string): Promise<Track | null>;
  /** Keeps the order and the repeats of `trackIds`, and omits tracks that are not visible. */
  getTracks(trackIds: string[]): Promise<Track[]>;
  /** The track's artists, then its album artists. */
  listTrackArtists(trackId: string): Promise<Artist[]>;

  listAlbums(options?: ListOptions): Promise<Album[]>;
  getAlbumSummary(options?: SearchOptions): Promise<ListSummary>;
  getAlbum(albumId: string): Promise<Album | null>;

  listArtists(options?: ListOptions): Promise<Artist[]>;
  getArtistSummary(options?: SearchOptions): Promise<ListSummary>;
  getArtist(artistId: string): Promise<Artist | null>;
  /** Every album with a track of the artist, oldest first. */
  listArtistAlbums(artistId: string): Promise<Album[]>;

  /** The path that the engine opens, or `null` if the file or its storage root is absent. */
  resolveTrackPath(track: Pick<Track, 'storage' | 'relativePath'>): Promise<string | null>;
  /** Converts a stored `artworkPath` to a URI for an image view. */
  getArtworkUri(artworkPath: string): string;
  /** Converts a stored `artworkPath` to an absolute file system path. */
  getArtworkFilePath(artworkPath: string): string;

  setFavorite(trackId: string, isFavorite: boolean): Promise<void>;
  recordPlay(trackId: string): Promise<void>;
  setDownloadState(trackIds: string[], downloadState: DownloadState): Promise<void>;

  /** Hides the tracks and keeps their files. A scan does not add them again. */
  removeTracks(trackIds: string[]): Promise<void>;
  /** Deletes the files, with their rows and playlist entries. */
  deleteTrackFiles(trackIds: string[]): Promise<void>;
  /** The removed tracks whose files still exist, A–Z. */
  listRemovedTracks(): Promise<Track[]>;
  restoreTracks(trackIds: string[]): Promise<void>;

  /**
   * Stores a copy of the JPEG or PNG file at `imagePath` as the album's cover. Artwork from the
   * album's own files takes precedence. Returns `false` if the file is not such an image.
   */
  setFallbackCover(albumId: string, imagePath: string): Promise<boolean>;
  /** Clears the fallback covers of `albumIds`, or of every album if it is omitted. */
  clearFallbackCovers(albumIds?: string[]): Promise<void>;
}
