import type { ArtistSourceName } from '@/ports/artist-source';
import type { Device } from '@/ports/device';
import type { FileStorage } from '@/ports/file-storage';
import type { ImageDownloader } from '@/ports/image-downloader';

const MAX_IMAGE_SIZE_BYTES = 5 * 1024 * 1024;

const IMAGE_DIRECTORY_NAME = 'artist-images';

/** The trailing slash ends the host, so "i.scdn.co.example" and "i.scdn.co@example" do not match. */
const IMAGE_URL_PREFIXES: Record<ArtistSourceName, string[]> = {
  discogs: ['https://i.discogs.com/', 'https://img.discogs.com/'],
  spotify: ['https://i.scdn.co/'],
};

export function isProviderImageUrl(source: ArtistSourceName, url: string): boolean {
  return IMAGE_URL_PREFIXES[source].some((prefix) => url.startsWith(prefix));
}

export interface StoredImage {
  /** Relative to the data directory. */
  relativePath: string;
  path: string;
  sizeBytes: number;
}

export interface ArtistImageDependencies {
  device: Device;
  fileStorage: FileStorage;
  imageDownloader: ImageDownloader;
}

export type ArtistImages = ReturnType<typeof createArtistImages>;

export function createArtistImages({
  device,
  fileStorage,
  imageDownloader,
}: ArtistImageDependencies) {
  const getDataDirectory = async () => (await fileStorage.getAppDirectories()).dataDirectory;
  const getImageDirectory = async () =>
    fileStorage.createDirectory(await getDataDirectory(), IMAGE_DIRECTORY_NAME);

  return {
    /** Returns `null` if `url` is not on the provider's image hosts or the download fails. */
    async downloadImage(source: ArtistSourceName, url: string): Promise<StoredImage | null> {
      if (!isProviderImageUrl(source, url)) return null;
      // A new name for each download, because image views cache by path.
      const fileName = `${device.createUuid()}.jpg`;
      const path = `${await getImageDirectory()}/${fileName}`;
      try {
        const sizeBytes = await imageDownloader.downloadImage(url, path, MAX_IMAGE_SIZE_BYTES);
        return { relativePath: `${IMAGE_DIRECTORY_NAME}/${fileName}`, path, sizeBytes };
      } catch {
        await fileStorage.deleteFile(path);
        return null;
      }
    },
    async deleteImage(relativePath: string): Promise<void> {
      await fileStorage.deleteFile(`${await getDataDirectory()}/${relativePath}`);
    },
    async deleteAllImages(): Promise<void> {
      for (const entry of await fileStorage.listDirectory(await getImageDirectory())) {
        await fileStorage.deleteFile(entry.path);
      }
    },
  };
}
