export type ArtistSourceName = 'discogs' | 'spotify';

export interface ArtistInfo {
  source: ArtistSourceName;
  sourceId: string;
  /** The artist's page at the provider, which its attribution must link to. */
  pageUrl: string;
  /** Plain text. */
  bio: string | null;
  imageUrl: string | null;
}

/** Chooses among artists of the same name. Without one, the provider's first match wins. */
export type ArtistSelection = { sourceId: string } | { afterSourceId: string };

export type ArtistSourceFailure =
  'network' | 'timeout' | 'unauthorized' | 'rateLimited' | 'unavailable';

export class ArtistSourceError extends Error {
  constructor(
    readonly failure: ArtistSourceFailure,
    message: string,
    /** For `rateLimited`: the delay until the provider accepts requests again. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** An online music database. Every request rejects with an `ArtistSourceError`. */
export interface ArtistSource {
  name: ArtistSourceName;
  /** False if the provider needs credentials and has none. */
  isAvailable(): Promise<boolean>;
  /** Returns `null` unless the provider has an artist whose normalized name equals `name`'s. */
  fetchArtist(name: string, selection?: ArtistSelection): Promise<ArtistInfo | null>;
  fetchAlbumCoverUrl(artistName: string, albumTitle: string): Promise<string | null>;
  testConnection(): Promise<void>;
}
