import type { Database } from '@/database/database';
import {
  expireEntriesWithoutImage,
  selectCacheSizeBytes,
  type CachedArtistInfo,
} from '@/database/queries/artist-info.queries';
import { createTaskQueue, type EnqueueTask } from '@/lib/task-queue';
import type { ArtistSource, ArtistSourceName } from '@/ports/artist-source';
import type { BackgroundTimer } from '@/ports/background-timer';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import type { LibraryService } from '../library/library.types';
import type { NetworkService } from '../network/network.service';
import { CACHE_LIFETIME_MS, createArtistCache } from './artist-cache';
import { loadCredentials, storeCredentials, type ArtistCredentials } from './artist-credentials';
import { createArtistImages, type ArtistImageDependencies } from './artist-images';
import {
  findFirstMatch,
  findNextMatch,
  findSameMatch,
  getSourceFailure,
  type ArtistIdentity,
  type LookupFailure,
} from './artist-lookup';
import { createCoverDownloader } from './cover-downloads';
import { isPlaceholderName } from './name-matching';

/** The methods that use the network return `null` on success. */
export interface ArtistInfoService {
  /** Returns the cached entry, expired or not. */
  getArtistInfo(name: string): Promise<CachedArtistInfo | null>;
  /** Fetches the artist unless the cache holds a fresh entry. Only the artist's page may call it. */
  refreshArtistInfo(artist: ArtistIdentity): Promise<LookupFailure | null>;
  /** "Wrong artist?" On failure the entry is unchanged. */
  selectNextMatch(artist: ArtistIdentity): Promise<LookupFailure | null>;
  /** Fetches missing album covers from the entry's source until `signal` aborts. */
  downloadMissingCovers(artist: ArtistIdentity, signal: AbortSignal): Promise<void>;
  getCacheSizeBytes(): Promise<number>;
  clearCache(): Promise<void>;
  getCredentials(): Promise<ArtistCredentials>;
  saveCredentials(changes: Partial<ArtistCredentials>): Promise<void>;
  testConnection(sourceName: ArtistSourceName): Promise<LookupFailure | null>;
}

interface Dependencies extends ArtistImageDependencies {
  /** In order of preference. */
  artistSources: ArtistSource[];
  backgroundTimer: BackgroundTimer;
  database: Database;
  library: LibraryService;
  network: NetworkService;
  secretStorage: KeyValueStorage;
}

export function createArtistInfoService(dependencies: Dependencies): ArtistInfoService {
  const { artistSources, database, device, network, secretStorage } = dependencies;
  const images = createArtistImages(dependencies);
  const cache = createArtistCache({ ...dependencies, images });
  const downloadCovers = createCoverDownloader({ ...dependencies, images });
  const enqueueCredentialTask = createTaskQueue();
  const taskQueuesByArtistId = new Map<string, EnqueueTask>();

  function enqueueForArtist<Result>(
    artist: ArtistIdentity,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const enqueueTask = taskQueuesByArtistId.get(artist.id) ?? createTaskQueue();
    taskQueuesByArtistId.set(artist.id, enqueueTask);
    return enqueueTask(task);
  }

  const isOnline = () => network.store.getState().isOnline;

  async function listAvailableSources(): Promise<ArtistSource[]> {
    const availability = await Promise.all(artistSources.map((source) => source.isAvailable()));
    return artistSources.filter((_source, index) => availability[index]);
  }

  async function findAvailableSource(name?: ArtistSourceName): Promise<ArtistSource | undefined> {
    return (await listAvailableSources()).find((source) => source.name === name);
  }

  async function refreshArtistInfo({ name }: ArtistIdentity): Promise<LookupFailure | null> {
    if (isPlaceholderName(name)) return 'notFound';
    if (!isOnline()) return 'offline';

    const entry = await cache.getEntry(name);
    const fetchedAt = device.getCurrentTimeMs();
    if (entry && fetchedAt - entry.fetchedAt < CACHE_LIFETIME_MS) {
      if (entry.localImagePath === null) await cache.downloadPhoto(entry);
      return null;
    }

    const sources = await listAvailableSources();
    const userOverride = entry?.userOverride ?? false;
    const result = await (entry && userOverride
      ? findSameMatch(sources, name, entry)
      : findFirstMatch(sources, name));
    if ('failure' in result) return result.failure;
    await cache.storeEntry(name, result.info, { fetchedAt, userOverride });
    return null;
  }

  async function selectNextMatch({ name }: ArtistIdentity): Promise<LookupFailure | null> {
    if (!isOnline()) return 'offline';
    const entry = await cache.getEntry(name);
    if (!entry) return 'notFound';

    const result = await findNextMatch(await listAvailableSources(), name, entry);
    if ('failure' in result) return result.failure;
    const fetchedAt = device.getCurrentTimeMs();
    await cache.storeEntry(name, result.info, { fetchedAt, userOverride: true });
    return null;
  }

  async function downloadMissingCovers(artist: ArtistIdentity, signal: AbortSignal): Promise<void> {
    const source = await findAvailableSource((await cache.getEntry(artist.name))?.source);
    if (source && isOnline()) await downloadCovers(artist, source, signal);
  }

  return {
    getArtistInfo: cache.getEntry,
    refreshArtistInfo: (artist) => enqueueForArtist(artist, () => refreshArtistInfo(artist)),
    selectNextMatch: (artist) => enqueueForArtist(artist, () => selectNextMatch(artist)),
    downloadMissingCovers: (artist, signal) =>
      enqueueForArtist(artist, () => downloadMissingCovers(artist, signal)),
    getCacheSizeBytes: () => selectCacheSizeBytes(database.orm),
    clearCache: cache.deleteAllEntries,
    getCredentials: () => loadCredentials(secretStorage),
    saveCredentials: (changes) =>
      enqueueCredentialTask(async () => {
        await storeCredentials(secretStorage, changes);
        // Discogs returns images only to requests with a token.
        await database.runTransaction(['artistInfo'], expireEntriesWithoutImage);
      }),
    async testConnection(sourceName) {
      if (!isOnline()) return 'offline';
      const source = await enqueueCredentialTask(() => findAvailableSource(sourceName));
      if (!source) return 'unauthorized';
      return source.testConnection().then(() => null, getSourceFailure);
    },
  };
}
