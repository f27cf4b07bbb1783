import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, statSync, type Dirent, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { forEachInSlices } from '@/lib/time-slicing';
import type { DirectoryEntry, FileEntry, FileStorage } from '@/ports/file-storage';

interface NodeFileStorageOptions {
  musicDirectory: string;
  dataDirectory: string;
  /** Default: the `file:` URL of `dataDirectory`. */
  dataDirectoryUri?: string;
}

function createFileEntry(filePath: string, stats: Stats): FileEntry {
  return {
    type: 'file',
    name: path.basename(filePath),
    path: filePath,
    sizeBytes: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
  };
}

export function readEntry(entryPath: string): FileEntry | DirectoryEntry {
  const stats = statSync(entryPath);
  if (!stats.isDirectory()) return createFileEntry(entryPath, stats);
  return { type: 'directory', name: path.basename(entryPath), path: entryPath };
}

/** Returns `null` for a device, a pipe, a broken link, and a link to a directory, which could loop. */
function readChild(directory: string, child: Dirent): FileEntry | DirectoryEntry | null {
  const childPath = `${directory}/${child.name}`;
  if (child.isDirectory()) return { type: 'directory', name: child.name, path: childPath };
  try {
    const stats = statSync(childPath);
    return stats.isFile() ? createFileEntry(childPath, stats) : null;
  } catch {
    return null;
  }
}

/** Like the phone's adapter, it reads attributes and bytes synchronously, between yields. */
export function createNodeFileStorage({
  musicDirectory,
  dataDirectory,
  dataDirectoryUri = pathToFileURL(dataDirectory).href,
}: NodeFileStorageOptions): FileStorage {
  let directoryCreation: Promise<unknown> | undefined;

  return {
    async getAppDirectories() {
      // Only once, so that a test can take the music directory away.
      await (directoryCreation ??= Promise.all([
        fs.mkdir(musicDirectory, { recursive: true }),
        fs.mkdir(dataDirectory, { recursive: true }),
      ]));
      return { musicDirectory, dataDirectory, dataDirectoryUri };
    },

    async listDirectory(directory) {
      const entries: (FileEntry | DirectoryEntry)[] = [];
      await forEachInSlices(await fs.readdir(directory, { withFileTypes: true }), (child) => {
        const entry = readChild(directory, child);
        if (entry) entries.push(entry);
      });
      return entries;
    },

    async resolvePath(directory, relativePath) {
      const resolvedPath = path.join(directory, relativePath);
      return fs.access(resolvedPath).then(
        () => resolvedPath,
        () => null,
      );
    },

    async createDirectory(directory, relativePath) {
      const createdPath = path.join(directory, relativePath);
      await fs.mkdir(createdPath, { recursive: true });
      return createdPath;
    },

    async readBytes(filePath, offset, length) {
      await setImmediate();
      const descriptor = openSync(filePath, 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },

    readText: (filePath) => fs.readFile(filePath, 'utf8'),

    async writeBytes(directory, name, bytes) {
      const filePath = path.join(directory, name);
      await fs.writeFile(filePath, bytes);
      return filePath;
    },

    async copyFile(sourcePath, directory, name) {
      const destinationPath = path.join(directory, name);
      const partialPath = path.join(directory, `.${randomUUID()}.partial`);
      try {
        await fs.copyFile(sourcePath, partialPath);
        // Unlike `rename`, `link` refuses to replace an existing file.
        await fs.link(partialPath, destinationPath);
      } finally {
        await fs.rm(partialPath, { force: true });
      }
      return createFileEntry(destinationPath, await fs.stat(destinationPath));
    },

    deleteFile: (filePath) => fs.rm(filePath, { force: true }),

    async getAvailableBytes() {
      const { bavail, bsize } = await fs.statfs(dataDirectory);
      return bavail * bsize;
    },
  };
}
