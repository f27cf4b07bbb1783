import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getBaseName } from '@/lib/relative-paths';
import { createTimeSlicer, forEachInSlices } from '@/lib/time-slicing';
import type { AppDirectories, DirectoryEntry, FileEntry, FileStorage } from '@/ports/file-storage';
import { getDataDirectory, getMusicDirectory } from './app-directories';
import { documentTreeStorage, type StorageBackend } from './document-tree-storage';
import { convertPathToUri, convertUriToPath, isContentUri } from './file-uris';

const openFile = (path: string) => new File(convertPathToUri(path));
const openDirectory = (path: string) => new Directory(convertPathToUri(path));

/** Returns `null` if the file has disappeared. */
function readFileEntry(file: File): FileEntry | null {
  const { exists, size, modificationTime } = file.info();
  if (!exists) return null;
  const path = convertUriToPath(file.uri);
  const name = getBaseName(path);
  return { type: 'file', name, path, sizeBytes: size ?? 0, modifiedAt: modificationTime ?? 0 };
}

function readEntry(child: File | Directory): FileEntry | DirectoryEntry | null {
  if (child instanceof File) return readFileEntry(child);
  const path = convertUriToPath(child.uri);
  return { type: 'directory', name: getBaseName(path), path };
}

/** It is on the volume of every storage root, so that a move out of it is one atomic rename. */
function createStagingDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'partial-copies');
  // Removes what a killed process left behind.
  if (directory.exists) directory.delete();
  return directory;
}

/** Most of expo-file-system is synchronous, so long runs of calls are cut into time slices. */
function createPathStorage(): StorageBackend {
  const yieldIfDue = createTimeSlicer();
  const stagingDirectory = createStagingDirectory();
  let copyCount = 0;

  return {
    async listDirectory(directory) {
      await yieldIfDue();
      const source = openDirectory(directory);
      // Android lists a missing directory as empty.
      if (!source.exists) throw new Error(`Cannot read directory=${directory}`);
      const entries: (FileEntry | DirectoryEntry)[] = [];
      await forEachInSlices(source.list(), (child) => {
        const entry = readEntry(child);
        if (entry) entries.push(entry);
      });
      return entries;
    },

    async resolvePath(directory, relativePath) {
      const path = `${directory}/${relativePath}`;
      return openFile(path).exists || openDirectory(path).exists ? path : null;
    },

    async createDirectory(directory, relativePath) {
      const path = relativePath === '' ? directory : `${directory}/${relativePath}`;
      openDirectory(path).create({ intermediates: true, idempotent: true });
      return path;
    },

    async readBytes(path, offset, length) {
      await yieldIfDue();
      const handle = openFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    async copyFile(sourcePath, directory, name) {
      // The system may purge the cache at any time.
      stagingDirectory.create({ idempotent: true });
      const partialUri = new File(stagingDirectory, `${copyCount++}`).uri;
      const destination = openFile(`${directory}/${name}`);
      try {
        await openFile(sourcePath).copy(new File(partialUri));
        await new File(partialUri).move(destination);
      } finally {
        const partialFile = new File(partialUri);
        if (partialFile.exists) partialFile.delete();
      }
      const entry = readFileEntry(destination);
      if (entry === null) throw new Error(`name=${name} is absent from directory=${directory}`);
      return entry;
    },

    async deleteFile(path) {
      await yieldIfDue();
      const file = openFile(path);
      if (file.exists) file.delete();
    },
  };
}

function readAppDirectories(): AppDirectories {
  const dataDirectory = convertUriToPath(getDataDirectory().uri);
  return {
    musicDirectory: convertUriToPath(getMusicDirectory().uri),
    dataDirectory,
    dataDirectoryUri: convertPathToUri(dataDirectory),
  };
}

export function createPhoneFileStorage(): FileStorage {
  const pathStorage = createPathStorage();
  const getBackend = (path: string) => (isContentUri(path) ? documentTreeStorage : pathStorage);
  let appDirectories: AppDirectories | undefined;

  return {
    getAppDirectories: async () => (appDirectories ??= readAppDirectories()),
    listDirectory: (directory) => getBackend(directory).listDirectory(directory),
    resolvePath: (directory, relativePath) =>
      getBackend(directory).resolvePath(directory, relativePath),
    createDirectory: (directory, relativePath) =>
      getBackend(directory).createDirectory(directory, relativePath),
    readBytes: (path, offset, length) => getBackend(path).readBytes(path, offset, length),
    copyFile: (sourcePath, directory, name) =>
      getBackend(directory).copyFile(sourcePath, directory, name),
    deleteFile: (path) => getBackend(path).deleteFile(path),
    readText: async (path) => openFile(path).text(),
    async writeBytes(directory, name, bytes) {
      const path = `${directory}/${name}`;
      openFile(path).write(bytes);
      return path;
    },
    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
