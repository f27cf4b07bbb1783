import type { Database } from '@/database/database';
import {
  deleteAllArtistInfo,
  deleteCoverLookups,
  selectArtistInfo,
  selectCoverLookupAlbumIds,
  upsertArtistInfo,
  type CachedArtistInfo,
} from '@/database/queries/artist-info.queries';
import { foldText } from '@/lib/text-keys';
import type { ArtistInfo } from '@/ports/artist-source';
import type { LibraryService } from '../library/library.types';
import type { ArtistImages } from './artist-images';

export const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

interface Dependencies {
  database: Database;
  library: LibraryService;
  images: ArtistImages;
}

/** Keeps each artist's row, photo and downloaded covers consistent with one another. */
export function createArtistCache({ database, library, images }: Dependencies) {
  const getEntry = (name: string) => selectArtistInfo(database.orm, foldText(name));

  const writeEntry = (entry: CachedArtistInfo) =>
    database.runTransaction(['artistInfo'], (orm) => upsertArtistInfo(orm, entry));

  async function deleteCovers(artistName: string): Promise<void> {
    await library.clearFallbackCovers(await selectCoverLookupAlbumIds(database.orm, artistName));
    await database.runTransaction(['artistInfo'], (orm) => deleteCoverLookups(orm, artistName));
  }

  /** Keeps the entry's previous photo if the download fails. */
  async function downloadPhoto(entry: CachedArtistInfo): Promise<void> {
    const photo = entry.imageUrl && (await images.downloadImage(entry.source, entry.imageUrl));
    if (!photo) return;
    await writeEntry({
      ...entry,
      localImagePath: photo.relativePath,
      imageSizeBytes: photo.sizeBytes,
    });
    if (entry.localImagePath) await images.deleteImage(entry.localImagePath);
  }

  return {
    getEntry,
    downloadPhoto,

    /** The text is stored first, so the page does not wait for the photo. */
    async storeEntry(
      name: string,
      info: ArtistInfo,
      { fetchedAt, userOverride }: Pick<CachedArtistInfo, 'fetchedAt' | 'userOverride'>,
    ): Promise<void> {
      const artistName = foldText(name);
      const previous = await getEntry(name);
      const isSameArtist = previous?.source === info.source && previous.sourceId === info.sourceId;
      // A page never mixes two providers' content, or two artists'.
      if (previous && !isSameArtist) await deleteCovers(artistName);

      const entry = {
        ...info,
        artistName,
        fetchedAt,
        userOverride,
        localImagePath: isSameArtist ? previous.localImagePath : null,
        imageSizeBytes: isSameArtist ? previous.imageSizeBytes : 0,
      };
      await writeEntry(entry);
      if (previous?.localImagePath && !isSameArtist)
        await images.deleteImage(previous.localImagePath);
      if (entry.localImagePath === null || info.imageUrl !== previous?.imageUrl) {
        await downloadPhoto(entry);
      }
    },

    async deleteAllEntries(): Promise<void> {
      await library.clearFallbackCovers();
      await database.runTransaction(['artistInfo'], deleteAllArtistInfo);
      await images.deleteAllImages();
    },
  };
}
