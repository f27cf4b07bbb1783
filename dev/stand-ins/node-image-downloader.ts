import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ImageDownloader } from '@/ports/image-downloader';

/** Copies the file in artist-images/ that has the URL's file name, and makes no request. */
export function createNodeImageDownloader(): ImageDownloader {
  return {
    async downloadImage(url, outputPath) {
      await copyFile(path.join(__dirname, 'artist-images', path.basename(url)), outputPath);
      return (await stat(outputPath)).size;
    },
  };
}
