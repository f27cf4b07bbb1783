import type { EventSource } from './subscription';

/** iOS has a drive of its own. On Android, the user chooses a directory that a sync app maintains. */
export type CloudDriveKind = 'systemDrive' | 'chosenDirectory';

export type CloudDriveStatus = { kind: CloudDriveKind } & (
  | { availability: 'available'; directory: string; directoryName: string }
  /** `signedOut` applies to the system drive; `notChosen` and `revoked`, to a chosen directory. */
  | { availability: 'signedOut' | 'notChosen' | 'revoked' }
);

export interface CloudFile {
  name: string;
  /** Readable through `FileStorage`, unless `isCloudOnly`. */
  path: string;
  relativePath: string;
  sizeBytes: number;
  /** Whole milliseconds since the Unix epoch. */
  modifiedAt: number;
  isCloudOnly: boolean;
  /** Always `true` in a chosen directory, whose sync app reports nothing. */
  isUploaded: boolean;
  hasConflict: boolean;
}

export interface FileVersion {
  id: string;
  modifiedAt: number;
}

export type CloudDriveEvent =
  | { type: 'availabilityChanged' }
  | { type: 'filesChanged' }
  /** `fraction` is from 0 to 1. */
  | { type: 'downloadProgressed'; relativePath: string; fraction: number };

/** The methods that take a `relativePath`, and `listFiles`, reject while the drive is unavailable. */
export interface CloudDrive extends EventSource<CloudDriveEvent> {
  getStatus(): Promise<CloudDriveStatus>;
  /** Opens the directory picker. A cancellation, or the system drive, changes nothing. */
  chooseDirectory(): Promise<void>;
  /** Lists the files at every depth, and downloads none. */
  listFiles(): Promise<CloudFile[]>;
  isDownloaded(relativePath: string): Promise<boolean>;
  /** Resolves when the content is on the device. Call it once at a time for each file. */
  downloadFile(relativePath: string): Promise<void>;
  /** Makes a pending `downloadFile` reject. The system may still finish the transfer. */
  cancelDownload(relativePath: string): Promise<void>;
  /** Deletes the file on every device. Resolves also if it does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Returns the current version first, then those in conflict with it. */
  listVersions(relativePath: string): Promise<FileVersion[]>;
  /**
   * Makes `keptId` the current version and discards the others. Rejects, and changes nothing, if
   * the file has a version that is not in `comparedIds`.
   */
  keepVersion(relativePath: string, keptId: string, comparedIds: string[]): Promise<void>;
}
