import type { StorageKind } from '@/database/library.types';
import { getParentPath, getStem, joinPath } from '@/lib/relative-paths';
import { foldCase } from '@/lib/text-keys';
import { forEachInSlices } from '@/lib/time-slicing';
import type { FileStorage } from '@/ports/file-storage';
import type { RootFile } from '../library/storage-roots';
import type { AudioFile } from '../scan/list-roots';

/** Copies `source` and its covers into a storage root, and returns the copy. It never overwrites. */
export type CopyAudioFile = (source: AudioFile) => Promise<AudioFile>;

interface Destination {
  storage: StorageKind;
  directory: string;
  files: RootFile[];
}

export async function createRootWriter(
  fileStorage: FileStorage,
  destination: Destination,
): Promise<CopyAudioFile> {
  // Keys ignore case, because some file systems do.
  const filesByPath = new Map<string, RootFile>();
  const directoryPaths = new Map([['', destination.directory]]);
  const registerFile = (file: RootFile) => filesByPath.set(foldCase(file.relativePath), file);
  await forEachInSlices(destination.files, registerFile);

  async function copyFile(source: RootFile): Promise<RootFile> {
    const parentPath = getParentPath(source.relativePath);
    const stem = getStem(source.name);
    let name = source.name;
    for (let number = 2; filesByPath.has(foldCase(joinPath(parentPath, name))); number++) {
      name = `${stem} (${number})${source.name.slice(stem.length)}`;
    }

    const directory =
      directoryPaths.get(parentPath) ??
      (await fileStorage.createDirectory(destination.directory, parentPath));
    directoryPaths.set(parentPath, directory);

    const entry = await fileStorage.copyFile(source.path, directory, name);
    const copy = { ...entry, relativePath: joinPath(parentPath, entry.name) };
    registerFile(copy);
    return copy;
  }

  /** An existing cover is kept. A cover that cannot be copied does not hold back the music. */
  async function copyCover(cover: RootFile): Promise<RootFile | null> {
    return filesByPath.get(foldCase(cover.relativePath)) ?? copyFile(cover).catch(() => null);
  }

  return async (source) => {
    const coverFiles: RootFile[] = [];
    for (const cover of source.coverFiles) {
      const coverCopy = await copyCover(cover);
      if (coverCopy !== null) coverFiles.push(coverCopy);
    }
    const copy = await copyFile(source);
    return { ...copy, storage: destination.storage, format: source.format, coverFiles };
  };
}
