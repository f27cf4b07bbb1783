import type { Database } from '@/database/database';
import type { Album } from '@/database/library.types';
import {
  selectCoverLookupAlbumIds,
  upsertCoverLookup,
} from '@/database/queries/artist-info.queries';
import { foldText } from '@/lib/text-keys';
import { ArtistSourceError, type ArtistSource } from '@/ports/artist-source';
import type { BackgroundTimer } from '@/ports/background-timer';
import type { Device } from '@/ports/device';
import type { LibraryService } from '../library/library.types';
import { UNKNOWN_ALBUM } from '../library/placeholder-names';
import { CACHE_LIFETIME_MS } from './artist-cache';
import type { ArtistImages } from './artist-images';
import type { ArtistIdentity } from './artist-lookup';

interface Dependencies {
  backgroundTimer: BackgroundTimer;
  database: Database;
  device: Device;
  library: LibraryService;
  images: ArtistImages;
}

/** Returns a function that gives the artist's albums without artwork a cover from `source`. */
export function createCoverDownloader({
  backgroundTimer,
  database,
  device,
  library,
  images,
}: Dependencies) {
  async function listAlbumsWithoutCover(artist: ArtistIdentity): Promise<Album[]> {
    const requestedAlbumIds = await selectCoverLookupAlbumIds(
      database.orm,
      foldText(artist.name),
      device.getCurrentTimeMs() - CACHE_LIFETIME_MS,
    );
    return (await library.listArtistAlbums(artist.id)).filter(
      (album) =>
        album.artistId === artist.id &&
        album.artworkPath === null &&
        album.title !== UNKNOWN_ALBUM &&
        !requestedAlbumIds.includes(album.id),
    );
  }

  function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = backgroundTimer.startTimer(delayMs, resolve);
      signal.addEventListener('abort', () => {
        cancelTimer();
        resolve();
      });
    });
  }

  async function downloadCover(
    artist: ArtistIdentity,
    album: Album,
    source: ArtistSource,
  ): Promise<void> {
    const url = await source.fetchAlbumCoverUrl(artist.name, album.title);
    const image = url === null ? null : await images.downloadImage(source.name, url);
    // A failed download leaves no lookup row, so the next visit tries again.
    if (url !== null && image === null) return;

    const isStored = image !== null && (await library.setFallbackCover(album.id, image.path));
    if (image) await images.deleteImage(image.relativePath);
    await database.runTransaction(['artistInfo'], (orm) =>
      upsertCoverLookup(orm, {
        albumId: album.id,
        artistName: foldText(artist.name),
        imageSizeBytes: isStored ? image.sizeBytes : 0,
        fetchedAt: device.getCurrentTimeMs(),
      }),
    );
  }

  return async function downloadCovers(
    artist: ArtistIdentity,
    source: ArtistSource,
    signal: AbortSignal,
  ): Promise<void> {
    const albums = await listAlbumsWithoutCover(artist);
    while (albums[0] && !signal.aborted) {
      try {
        await downloadCover(artist, albums[0], source);
        albums.shift();
      } catch (error) {
        if (!(error instanceof ArtistSourceError)) throw error;
        if (error.failure !== 'rateLimited' || signal.aborted) return;
        await waitForDelay(error.retryAfterMs, signal);
      }
    }
  };
}
