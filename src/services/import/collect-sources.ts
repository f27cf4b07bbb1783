import { getBaseName, getExtension, joinPath } from '@/lib/relative-paths';
import { forEachInSlices } from '@/lib/time-slicing';
import type { DirectoryEntry, FileEntry, FileStorage } from '@/ports/file-storage';
import { MAX_DIRECTORY_DEPTH } from '../library/limits';
import { getFormatFromName, isCoverName, isHiddenName } from '../scan/file-types';
import { findAudioFiles, type AudioFile } from '../scan/list-roots';
import { walkDirectory, type ListedFile } from '../scan/walk-directory';
import type { SkippedFile } from './import.types';

const UNSUPPORTED_AUDIO_EXTENSIONS = new Set(
  'aac ac3 aif aifc aiff amr ape caf dts m4b m4p mka mp2 mpc oga spx tak tta wma wv'.split(' '),
);

export interface ImportSources {
  /** Each `relativePath` is the preferred destination in the storage root. */
  audioFiles: AudioFile[];
  skippedFiles: SkippedFile[];
}

/** A provider's display name can hold separators, and the scan ignores a hidden name. */
function sanitizeName(name: string): string {
  const flatName = name.replace(/[/\\]/g, '_');
  return flatName === '' || isHiddenName(flatName) ? `_${flatName.slice(1)}` : flatName;
}

/** Expands the picked entries, keeping the name and the structure of each directory. */
export async function collectSources(
  fileStorage: FileStorage,
  entries: (FileEntry | DirectoryEntry)[],
): Promise<ImportSources> {
  const files: ListedFile[] = [];
  const skippedFiles: SkippedFile[] = [];

  function addFile(file: ListedFile): void {
    // A picked cover has no album directory to go into.
    const isDirectoryCover = isCoverName(file.name) && file.relativePath !== file.name;
    if (getFormatFromName(file.name) !== null || isDirectoryCover) {
      files.push(file);
    } else {
      const isAudio = UNSUPPORTED_AUDIO_EXTENSIONS.has(getExtension(file.name));
      skippedFiles.push({ name: file.name, reason: isAudio ? 'unsupportedFormat' : 'notAudio' });
    }
  }

  async function addDirectory(directory: DirectoryEntry): Promise<void> {
    // The directory itself adds one level in the storage root.
    const listing = await walkDirectory(fileStorage, directory.path, MAX_DIRECTORY_DEPTH - 1);
    const directoryName = sanitizeName(directory.name);
    await forEachInSlices(listing.files, (file) =>
      addFile({ ...file, relativePath: joinPath(directoryName, file.relativePath) }),
    );
    for (const { relativePath, reason } of listing.skippedDirectories) {
      const name = getBaseName(relativePath);
      skippedFiles.push({ name, reason: reason === 'tooDeep' ? reason : 'copyFailed' });
    }
  }

  for (const entry of entries) {
    if (entry.type === 'directory') {
      await addDirectory(entry).catch(() =>
        skippedFiles.push({ name: entry.name, reason: 'copyFailed' }),
      );
    } else if (!isHiddenName(entry.name)) {
      const name = sanitizeName(entry.name);
      addFile({ ...entry, name, relativePath: name });
    }
  }
  return { audioFiles: await findAudioFiles('local', files), skippedFiles };
}
