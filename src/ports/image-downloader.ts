export interface ImageDownloader {
  /**
   * Writes the JPEG or PNG image at `url` to the file `outputPath` and returns its size in bytes.
   * Rejects on a redirect, on any other content, and past `maxSizeBytes`.
   */
  downloadImage(url: string, outputPath: string, maxSizeBytes: number): Promise<number>;
}
