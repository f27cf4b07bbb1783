import {
  ArtistSourceError,
  type ArtistInfo,
  type ArtistSource,
  type ArtistSourceFailure,
  type ArtistSourceName,
} from '@/ports/artist-source';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { loadCredentials } from '@/services/artist-info/artist-credentials';
import { isSameName, selectNamesake } from '@/services/artist-info/name-matching';

const IMAGE_BASE_URLS = { discogs: 'https://i.discogs.com', spotify: 'https://i.scdn.co' };
const HOME_PAGE_URLS = { discogs: 'https://www.discogs.com', spotify: 'https://open.spotify.com' };

interface ArtistRecord {
  name: string;
  bio: string | null;
  hasPhoto: boolean;
}

/** Fictional artists of the sample library. Two share a name, for "Wrong artist?". */
const ARTIST_RECORDS: ArtistRecord[] = [
  {
    name: 'Northfold Array',
    bio: 'An ambient trio that records tape loops in lighthouses and ferry terminals, then sets them against slow synthesizer chords.\n\nThe group began as a sound installation in a disused signal station, and still tunes every piece to the foghorn that it found there.',
    hasPhoto: true,
  },
  { name: 'Northfold Array', bio: 'A surf rock band that released one single.', hasPhoto: false },
  {
    name: 'The Tidewater Oscillators',
    bio: 'A late-night jazz group built around electric piano and upright bass, known for recording each album in one take.',
    hasPhoto: true,
  },
  {
    name: 'Trio Sinusoïde',
    bio: 'A chamber trio that plays miniatures about the sea.',
    hasPhoto: false,
  },
  { name: 'Pixel Orchard', bio: null, hasPhoto: true },
];

export interface SimulatedArtistSource extends ArtistSource {
  /** One entry for each request: an artist name, or "artist / album" for a cover. */
  requests: string[];
  /** Makes every later request fail, or succeed again with `null`. */
  setFailure(failure: ArtistSourceFailure | null): void;
}

/** Serves fixed records. Like the real one, the Spotify source needs credentials and has no biographies. */
export function createSimulatedArtistSource(
  source: ArtistSourceName,
  secretStorage: KeyValueStorage,
): SimulatedArtistSource {
  const requests: string[] = [];
  let failure: ArtistSourceFailure | null = null;

  function receiveRequest(description: string): void {
    requests.push(description);
    if (failure) throw new ArtistSourceError(failure, `Simulated failure=${failure}`, 60_000);
  }

  function createArtistInfo({ bio, hasPhoto }: ArtistRecord, index: number): ArtistInfo {
    return {
      source,
      sourceId: String(index + 1),
      pageUrl: HOME_PAGE_URLS[source],
      bio: source === 'discogs' ? bio : null,
      imageUrl: hasPhoto ? `${IMAGE_BASE_URLS[source]}/${source}-photo.jpg` : null,
    };
  }

  return {
    name: source,
    requests,
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    async isAvailable() {
      return source === 'discogs' || (await loadCredentials(secretStorage)).spotifyClientId !== '';
    },
    async fetchArtist(name, selection) {
      receiveRequest(name);
      const namesakes = ARTIST_RECORDS.flatMap((record, index) =>
        isSameName(record.name, name) ? createArtistInfo(record, index) : [],
      );
      const sourceId = selectNamesake(
        namesakes.map((info) => info.sourceId),
        selection,
      );
      return namesakes.find((info) => info.sourceId === sourceId) ?? null;
    },
    async fetchAlbumCoverUrl(artistName, albumTitle) {
      receiveRequest(`${artistName} / ${albumTitle}`);
      return `${IMAGE_BASE_URLS[source]}/cover.jpg`;
    },
    async testConnection() {
      receiveRequest('connection test');
    },
  };
}
