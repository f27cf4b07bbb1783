import { getParentPath } from '@/lib/relative-paths';
import { foldCase } from '@/lib/text-keys';
import { forEachInSlices } from '@/lib/time-slicing';
import type { RootFile } from '../library/storage-roots';
import { getFormatFromName } from '../scan/file-types';
import type { AudioFile } from '../scan/list-roots';

/** Returns `''` for a file that was picked by itself. */
function getTopDirectory({ relativePath }: RootFile): string {
  return relativePath.slice(0, Math.max(0, relativePath.indexOf('/')));
}

function replaceTopDirectory<File extends RootFile>(file: File, name: string): File {
  return { ...file, relativePath: name + file.relativePath.slice(getTopDirectory(file).length) };
}

/**
 * Appends " (2)" to a picked directory whose songs would land among unrelated ones, as with two
 * albums named "Greatest Hits". A directory that already holds one of its files keeps its name.
 */
export async function chooseDirectories(
  sources: AudioFile[],
  storedFiles: RootFile[],
): Promise<AudioFile[]> {
  const sizesByPath = new Map<string, number>();
  const occupiedDirectories = new Set<string>();
  await forEachInSlices(storedFiles, ({ name, relativePath, sizeBytes }) => {
    if (getFormatFromName(name) === null) return;
    sizesByPath.set(foldCase(relativePath), sizeBytes);
    occupiedDirectories.add(getParentPath(foldCase(relativePath)));
  });

  async function isTakenByOtherMusic(name: string, directory: string): Promise<boolean> {
    let isOccupied = false;
    let hasStoredFile = false;
    await forEachInSlices(sources, (source) => {
      if (getTopDirectory(source) !== directory) return;
      const path = foldCase(replaceTopDirectory(source, name).relativePath);
      isOccupied ||= occupiedDirectories.has(getParentPath(path));
      hasStoredFile ||= sizesByPath.get(path) === source.sizeBytes;
    });
    return isOccupied && !hasStoredFile;
  }

  const newNames = new Map<string, string>();
  for (const directory of new Set(sources.map(getTopDirectory))) {
    if (directory === '') continue;
    let name = directory;
    for (let number = 2; await isTakenByOtherMusic(name, directory); number++) {
      name = `${directory} (${number})`;
    }
    if (name !== directory) newNames.set(directory, name);
  }

  return sources.map((source) => {
    const name = newNames.get(getTopDirectory(source));
    if (name === undefined) return source;
    const coverFiles = source.coverFiles.map((cover) => replaceTopDirectory(cover, name));
    return { ...replaceTopDirectory(source, name), coverFiles };
  });
}
