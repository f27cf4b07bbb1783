export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}
