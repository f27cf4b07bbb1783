export interface FileEntry {
  type: 'file';
  name: string;
  path: string;
  sizeBytes: number;
  /** Whole milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface DirectoryEntry {
  type: 'directory';
  name: string;
  path: string;
}

export interface AppDirectories {
  /** The local storage root. On iOS, the Files app shows it. */
  musicDirectory: string;
  /** Holds the database and the artwork. It is outside `musicDirectory` and is never purged. */
  dataDirectory: string;
  /** `dataDirectory` as a URI that an image view can load, without a trailing slash. */
  dataDirectoryUri: string;
}

/**
 * A `path` or `directory` is an absolute file system path without percent-encoding or, on Android,
 * a `content://` URI. A URI cannot be joined with a name: use `resolvePath`.
 * A `relativePath` has `/` separators.
 */
export interface FileStorage {
  /** Creates the directories if they do not exist. */
  getAppDirectories(): Promise<AppDirectories>;
  /** Returns the direct children in any order. Rejects if `directory` cannot be read. */
  listDirectory(directory: string): Promise<(FileEntry | DirectoryEntry)[]>;
  /** Returns the path of a file or directory, or `null` if it does not exist. */
  resolvePath(directory: string, relativePath: string): Promise<string | null>;
  /** Creates any missing directories of `relativePath` and returns the path of the last. */
  createDirectory(directory: string, relativePath: string): Promise<string>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Decodes the whole file as UTF-8. */
  readText(path: string): Promise<string>;
  /** Replaces any existing file and returns its path. `directory` must not be a URI. */
  writeBytes(directory: string, name: string, bytes: Uint8Array): Promise<string>;
  /** Copies atomically: `name` appears complete or not at all. Rejects if `name` exists. */
  copyFile(sourcePath: string, directory: string, name: string): Promise<FileEntry>;
  /** Resolves also if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}
