import fs from 'node:fs';
import path from 'node:path';

/** Returns the relative paths of the files at every depth, or none if `directory` is absent. */
export function listRelativePaths(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`.slice(directory.length + 1));
}

/** Throws if `relativePath` leaves `directory`. */
export function resolveInside(directory: string, relativePath: string): string {
  const resolvedPath = path.resolve(directory, relativePath);
  if (!resolvedPath.startsWith(directory + path.sep)) {
    throw new Error(`Refused relativePath=${relativePath}; expected a path in ${directory}`);
  }
  return resolvedPath;
}

export function moveFile(sourcePath: string, destinationPath: string): void {
  fs.mkdirSync(path.dirname(destinationPath), { recursive: true });
  fs.renameSync(sourcePath, destinationPath);
}

export function writeFile(filePath: string, bytes: Uint8Array, modifiedAt: number): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, bytes);
  fs.utimesSync(filePath, new Date(modifiedAt), new Date(modifiedAt));
}

export function readStats(filePath: string): { sizeBytes: number; modifiedAt: number } {
  const { size, mtimeMs } = fs.statSync(filePath);
  return { sizeBytes: size, modifiedAt: Math.floor(mtimeMs) };
}
