import type { StorageKind, TrackFormat } from '@/database/library.types';
import { getParentPath } from '@/lib/relative-paths';
import { forEachInSlices } from '@/lib/time-slicing';
import { createFileKey, locateAlbum } from '../library/library-keys';
import type { RootFile, StorageRoots } from '../library/storage-roots';
import { getFormatFromName, isCoverName } from './file-types';

export interface AudioFile extends RootFile {
  storage: StorageKind;
  /** From the extension. */
  format: TrackFormat;
  /** The picture to use if the file has no embedded one. */
  coverFile: RootFile | null;
}

export interface RootListings {
  /** Every file of each available root. */
  filesByStorage: Map<StorageKind, RootFile[]>;
  /** By file key, so that a file in both roots appears once. */
  audioFiles: Map<string, AudioFile>;
  unavailableRoots: StorageKind[];
}

export function getCoverSignature({ coverFile }: AudioFile): string {
  return coverFile === null ? '' : `${coverFile.sizeBytes}:${coverFile.modifiedAt}`;
}

/** Selects the audio files, and gives each the cover of its directory or of its album's. */
export async function findAudioFiles(
  storage: StorageKind,
  files: RootFile[],
): Promise<AudioFile[]> {
  const coversByDirectory = new Map<string, RootFile | null>();
  await forEachInSlices(files, (file) => {
    if (!isCoverName(file.name)) return;
    const directory = getParentPath(file.relativePath);
    const otherCover = coversByDirectory.get(directory);
    // Alphabetical order prefers `cover` to `folder`, whatever the order of the listing.
    if (!otherCover || file.name.toLowerCase() < otherCover.name.toLowerCase()) {
      coversByDirectory.set(directory, file);
    }
  });

  function findCover(directory: string): RootFile | null {
    let cover = coversByDirectory.get(directory);
    if (cover === undefined) {
      const isDiscDirectory = locateAlbum(directory).discNo !== null;
      cover = isDiscDirectory ? findCover(getParentPath(directory)) : null;
      coversByDirectory.set(directory, cover);
    }
    return cover;
  }

  const audioFiles: AudioFile[] = [];
  await forEachInSlices(files, (file) => {
    const format = getFormatFromName(file.name);
    if (format === null) return;
    const coverFile = findCover(getParentPath(file.relativePath));
    audioFiles.push({ ...file, storage, format, coverFile });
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
