import type { StorageKind, TrackFormat } from '@/database/library.types';
import { appendToGroup } from '@/lib/groups';
import { getParentPath } from '@/lib/relative-paths';
import { forEachInSlices } from '@/lib/time-slicing';
import { createFileKey, locateAlbum } from '../library/library-keys';
import type { RootFile, StorageRoots } from '../library/storage-roots';
import { getFormatFromName, isCoverName } from './file-types';

export interface AudioFile extends RootFile {
  storage: StorageKind;
  /** From the extension. */
  format: TrackFormat;
  /** The pictures to try, in order, if the file has no embedded one. A directory shares one array. */
  coverFiles: RootFile[];
}

export interface RootListings {
  /** Every file of each available root. */
  filesByStorage: Map<StorageKind, RootFile[]>;
  /** By file key, so that a file in both roots appears once. */
  audioFiles: Map<string, AudioFile>;
  unavailableRoots: StorageKind[];
}

export function getCoverSignature({ coverFiles }: AudioFile): string {
  return coverFiles.map(({ sizeBytes, modifiedAt }) => `${sizeBytes}:${modifiedAt}`).join();
}

/** Alphabetical order prefers `cover` to `folder`, whatever the order of the listing. */
function compareCovers(left: RootFile, right: RootFile): number {
  return left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1;
}

/** Selects the audio files, and gives each the covers of its directory and of its album's. */
export async function findAudioFiles(
  storage: StorageKind,
  files: RootFile[],
): Promise<AudioFile[]> {
  const ownCoversByDirectory = new Map<string, RootFile[]>();
  await forEachInSlices(files, (file) => {
    if (!isCoverName(file.name)) return;
    appendToGroup(ownCoversByDirectory, getParentPath(file.relativePath), file);
  });

  const coversByDirectory = new Map<string, RootFile[]>();
  function findCovers(directory: string): RootFile[] {
    let covers = coversByDirectory.get(directory);
    if (covers === undefined) {
      const ownCovers = (ownCoversByDirectory.get(directory) ?? []).sort(compareCovers);
      const isDiscDirectory = locateAlbum(directory).discNo !== null;
      covers = isDiscDirectory ? ownCovers.concat(findCovers(getParentPath(directory))) : ownCovers;
      coversByDirectory.set(directory, covers);
    }
    return covers;
  }

  const audioFiles: AudioFile[] = [];
  await forEachInSlices(files, (file) => {
    const format = getFormatFromName(file.name);
    if (format === null) return;
    const coverFiles = findCovers(getParentPath(file.relativePath));
    audioFiles.push({ ...file, storage, format, coverFiles });
  });
  return audioFiles;
}

/** Of two copies of a file, the one on the device wins, and then the one in `activeStorage`. */
export async function listRoots(
  storageRoots: StorageRoots,
  activeStorage: StorageKind,
): Promise<RootListings> {
  const listings: RootListings = {
    filesByStorage: new Map(),
    audioFiles: new Map(),
    unavailableRoots: [],
  };
  for (const storage of [activeStorage, activeStorage === 'local' ? 'cloud' : 'local'] as const) {
    const root = storageRoots.getRoot(storage);
    if (root === null) continue;
    const files = await root.listFiles().catch(() => null);
    if (files === null) {
      listings.unavailableRoots.push(storage);
      continue;
    }
    listings.filesByStorage.set(storage, files);
    await forEachInSlices(await findAudioFiles(storage, files), (file) => {
      const fileKey = createFileKey(file);
      const otherCopy = listings.audioFiles.get(fileKey);
      if (!otherCopy || (otherCopy.isCloudOnly && !file.isCloudOnly)) {
        listings.audioFiles.set(fileKey, file);
      }
    });
  }
  return listings;
}
