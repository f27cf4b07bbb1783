import { mapConcurrently } from '@/lib/map-concurrently';
import { joinPath } from '@/lib/relative-paths';
import { forEachInSlices } from '@/lib/time-slicing';
import type { FileEntry, FileStorage } from '@/ports/file-storage';
import { MAX_DIRECTORY_DEPTH } from '../library/limits';
import { isHiddenName } from './file-types';

const LISTING_CONCURRENCY = 4;

export interface ListedFile extends Omit<FileEntry, 'type'> {
  relativePath: string;
}

export interface DirectoryListing {
  /** The files of a directory are adjacent, except in a directory of thousands. */
  files: ListedFile[];
  skippedDirectories: { relativePath: string; reason: 'tooDeep' | 'unreadable' }[];
}

/** Lists `rootDirectory` level by level, without hidden entries. Rejects only if the root is unreadable. */
export async function walkDirectory(
  fileStorage: FileStorage,
  rootDirectory: string,
  maxDepth = MAX_DIRECTORY_DEPTH,
): Promise<DirectoryListing> {
  const listing: DirectoryListing = { files: [], skippedDirectories: [] };

  /** Collects the files of one directory and returns its subdirectories. */
  async function visitDirectory(directory: { path: string; relativePath: string }) {
    const subdirectories: (typeof directory)[] = [];
    await forEachInSlices(await fileStorage.listDirectory(directory.path), (entry) => {
      if (isHiddenName(entry.name)) return;
      const relativePath = joinPath(directory.relativePath, entry.name);
      if (entry.type === 'directory') {
        subdirectories.push({ path: entry.path, relativePath });
      } else {
        const { name, path, sizeBytes, modifiedAt } = entry;
        listing.files.push({ name, path, sizeBytes, modifiedAt, relativePath });
      }
    });
    return subdirectories;
  }

  let directories = await visitDirectory({ path: rootDirectory, relativePath: '' });
  for (let depth = 1; depth <= maxDepth && directories.length > 0; depth++) {
    const subdirectoryLists = await mapConcurrently(directories, LISTING_CONCURRENCY, (directory) =>
      visitDirectory(directory).catch(() => {
        const { relativePath } = directory;
        listing.skippedDirectories.push({ relativePath, reason: 'unreadable' });
        return [];
      }),
    );
    directories = subdirectoryLists.flat();
  }
  for (const { relativePath } of directories) {
    listing.skippedDirectories.push({ relativePath, reason: 'tooDeep' });
  }
  return listing;
}
