import type { StorageKind } from '@/database/library.types';
import type { FileStorage } from '@/ports/file-storage';
import { walkDirectory, type ListedFile } from '../scan/walk-directory';

export interface RootFile extends ListedFile {
  /** The content is not on the device. Opening `path` would download it, so nothing does. */
  isCloudOnly?: boolean;
}

export interface StorageRoot {
  /** Returns `null` while the root is unavailable. */
  getDirectory(): Promise<string | null>;
  /** Lists the files at every depth, except hidden ones. Rejects while the root is unavailable. */
  listFiles(): Promise<RootFile[]>;
  /** Resolves also if the file does not exist. Rejects while the root is unavailable. */
  deleteFile(relativePath: string): Promise<void>;
  /** Whether the last listing found the file to be cloud-only, in which case it may have no path. */
  isCloudOnly?(relativePath: string): boolean;
}

export interface StorageRoots {
  /** Returns `null` for the cloud root until one is set. */
  getRoot(storage: StorageKind): StorageRoot | null;
  setCloudRoot(root: StorageRoot | null): void;
}

/** A root whose files are all on the device. */
export function createDirectoryRoot(
  fileStorage: FileStorage,
  getDirectory: StorageRoot['getDirectory'],
): StorageRoot {
  async function requireDirectory(): Promise<string> {
    const directory = await getDirectory();
    if (directory === null) throw new Error('The storage root is unavailable');
    return directory;
  }

  return {
    getDirectory,
    listFiles: async () => (await walkDirectory(fileStorage, await requireDirectory())).files,
    async deleteFile(relativePath) {
      const path = await fileStorage.resolvePath(await requireDirectory(), relativePath);
      if (path !== null) await fileStorage.deleteFile(path);
    },
  };
}

export function createStorageRoots(fileStorage: FileStorage): StorageRoots {
  const localRoot = createDirectoryRoot(
    fileStorage,
    async () => (await fileStorage.getAppDirectories()).musicDirectory,
  );
  let cloudRoot: StorageRoot | null = null;
  return {
    getRoot: (storage) => (storage === 'local' ? localRoot : cloudRoot),
    setCloudRoot(root) {
      cloudRoot = root;
    },
  };
}
