import type { DirectoryEntry, FileEntry } from './file-storage';

/** The system's document picker. `FileStorage` and `MediaProbe` can read the returned paths. */
export interface FilePicker {
  /** Allows several files of any type. Returns an empty array if the user cancels. */
  pickFiles(): Promise<FileEntry[]>;
  pickTextFile(): Promise<FileEntry | null>;
  pickDirectory(): Promise<DirectoryEntry | null>;
  /** Deletes the temporary copies that the picker made of `paths`, never the user's own files. */
  releaseFiles(paths: string[]): Promise<void>;
}
