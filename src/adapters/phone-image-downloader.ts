import { File } from 'expo-file-system';
import type { ImageDownloader } from '@/ports/image-downloader';
import { fetchImageBytes } from './artist-sources/fetch-image';
import { convertPathToUri } from './file-uris';

export const phoneImageDownloader: ImageDownloader = {
  async downloadImage(url, outputPath, maxSizeBytes) {
    const bytes = await fetchImageBytes(url, maxSizeBytes);
    new File(convertPathToUri(outputPath)).write(bytes);
    return bytes.length;
  },
};
