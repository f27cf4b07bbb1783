import fs from 'node:fs';
import path from 'node:path';
import { createEventEmitter } from '@/lib/event-emitter';
import type {
  CloudDrive,
  CloudDriveEvent,
  CloudDriveKind,
  CloudDriveStatus,
  CloudFile,
} from '@/ports/cloud-drive';
import { listRelativePaths, moveFile, readStats, resolveInside, writeFile } from './drive-files';
import { createSimulatedDownloads, type DownloadMode } from './simulated-downloads';

/** They survive a restart of the app, as the state of a real drive does. */
export interface DriveConditions {
  kind: CloudDriveKind;
  availability: CloudDriveStatus['availability'];
  downloadMode: DownloadMode;
  areUploadsPaused: boolean;
}

export interface SimulatedCloudDrive extends CloudDrive {
  getConditions(): Promise<DriveConditions>;
  setConditions(changes: Partial<DriveConditions>): Promise<void>;
  /** Offline, a download stays pending and nothing uploads. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Another device adds a file. It arrives cloud-only on the system drive. */
  addRemoteFile(relativePath: string, bytes: Uint8Array): Promise<void>;
  /** Another device saves a version that conflicts with the current one. */
  addConflict(relativePath: string, bytes: Uint8Array, modifiedAt: number): Promise<void>;
  /** The system removes the uploaded files from the device, all of them by default. */
  evictFiles(relativePaths?: string[]): Promise<void>;
  /** Makes the pending `downloadFile` calls reject. */
  failDownloads(): Promise<void>;
  /** Every `downloadFile` call since launch. */
  listDownloadRequests(): Promise<string[]>;
}

const DEFAULT_CONDITIONS: DriveConditions = {
  kind: 'systemDrive',
  availability: 'available',
  downloadMode: 'instant',
  areUploadsPaused: false,
};

/**
 * In `directory`, `device` holds the files that are on the device, `remote` the content of the
 * cloud-only ones, and `conflicts` one conflicting version for each path.
 */
export function createSimulatedCloudDrive(directory: string): SimulatedCloudDrive {
  const [deviceDirectory, remoteDirectory, conflictDirectory, statePath] = [
    path.resolve(directory, 'device'),
    path.resolve(directory, 'remote'),
    path.resolve(directory, 'conflicts'),
    path.resolve(directory, 'state.json'),
  ];
  const getDevicePath = (relativePath: string) => resolveInside(deviceDirectory, relativePath);
  const getRemotePath = (relativePath: string) => resolveInside(remoteDirectory, relativePath);
  const getConflictPath = (relativePath: string) => resolveInside(conflictDirectory, relativePath);
  fs.mkdirSync(deviceDirectory, { recursive: true });

  /** `uploadedPaths` are the files that the drive had when uploads last stopped. */
  const state: { conditions: DriveConditions; uploadedPaths: string[] } = fs.existsSync(statePath)
    ? JSON.parse(fs.readFileSync(statePath, 'utf8'))
    : { conditions: { ...DEFAULT_CONDITIONS }, uploadedPaths: [] };
  const { conditions } = state;
  const { subscribe, emitEvent } = createEventEmitter<CloudDriveEvent>();
  const downloadRequests: string[] = [];
  let isOnline = true;

  const downloads = createSimulatedDownloads({
    getMode: () => (isOnline ? conditions.downloadMode : 'stalled'),
    reportProgress: (relativePath, fraction) =>
      emitEvent({ type: 'downloadProgressed', relativePath, fraction }),
  });
  const canUpload = () => isOnline && !conditions.areUploadsPaused;
  const isUploaded = (relativePath: string) =>
    canUpload() || conditions.kind !== 'systemDrive' || state.uploadedPaths.includes(relativePath);
  const announceChange = () => emitEvent({ type: 'filesChanged' });

  function requireAvailability(): void {
    const { availability } = conditions;
    if (availability !== 'available') throw new Error(`The drive has availability=${availability}`);
  }

  function listFiles(): CloudFile[] {
    const conflictPaths = new Set(listRelativePaths(conflictDirectory));
    return [deviceDirectory, remoteDirectory].flatMap((contentDirectory) =>
      listRelativePaths(contentDirectory).map((relativePath) => ({
        ...readStats(`${contentDirectory}/${relativePath}`),
        name: path.basename(relativePath),
        path: `${deviceDirectory}/${relativePath}`,
        relativePath,
        isCloudOnly: contentDirectory === remoteDirectory,
        isUploaded: contentDirectory === remoteDirectory || isUploaded(relativePath),
        hasConflict: conflictPaths.has(relativePath),
      })),
    );
  }

  function listVersions(relativePath: string) {
    return [getDevicePath(relativePath), getConflictPath(relativePath)]
      .filter((versionPath) => fs.existsSync(versionPath))
      .map((versionPath) => ({ id: versionPath, modifiedAt: readStats(versionPath).modifiedAt }));
  }

  function applyChange(change: () => void): void {
    const [couldUpload, { kind, availability }] = [canUpload(), { ...conditions }];
    const files = listFiles();
    if (couldUpload) state.uploadedPaths = files.map((file) => file.relativePath);
    change();
    fs.writeFileSync(statePath, JSON.stringify(state));

    if (conditions.availability !== 'available') downloads.failDownloads();
    downloads.advanceDownloads();
    if (kind !== conditions.kind || availability !== conditions.availability) {
      emitEvent({ type: 'availabilityChanged' });
    } else if (canUpload() && files.some((file) => !file.isUploaded)) {
      announceChange();
    }
  }

  return {
    subscribe,
    async getStatus() {
      const { kind, availability } = conditions;
      if (availability !== 'available') return { kind, availability };
      const directoryName = kind === 'systemDrive' ? 'iCloud Drive' : 'Synced Music';
      return { kind, availability, directory: deviceDirectory, directoryName };
    },
    async chooseDirectory() {
      if (conditions.kind === 'systemDrive') return;
      applyChange(() => (conditions.availability = 'available'));
    },
    async listFiles() {
      requireAvailability();
      return listFiles();
    },
    async isDownloaded(relativePath) {
      requireAvailability();
      return fs.existsSync(getDevicePath(relativePath));
    },
    async downloadFile(relativePath) {
      requireAvailability();
      downloadRequests.push(relativePath);
      if (fs.existsSync(getDevicePath(relativePath))) return;
      await downloads.runDownload(relativePath);
      moveFile(getRemotePath(relativePath), getDevicePath(relativePath));
      announceChange();
    },
    cancelDownload: async (relativePath) => downloads.failDownload(relativePath),
    async deleteFile(relativePath) {
      requireAvailability();
      for (const getPath of [getDevicePath, getRemotePath, getConflictPath]) {
        fs.rmSync(getPath(relativePath), { force: true });
      }
      announceChange();
    },
    listVersions: async (relativePath) => listVersions(relativePath),
    async keepVersion(relativePath, keptId, comparedIds) {
      if (listVersions(relativePath).some(({ id }) => !comparedIds.includes(id))) {
        throw new Error(`path=${relativePath} has a version that is not in comparedIds`);
      }
      const conflictPath = getConflictPath(relativePath);
      if (keptId === conflictPath) moveFile(conflictPath, getDevicePath(relativePath));
      else fs.rmSync(conflictPath, { force: true });
      announceChange();
    },

    getConditions: async () => ({ ...conditions }),
    setConditions: async (changes) => applyChange(() => Object.assign(conditions, changes)),
    setOnline: async (value) => applyChange(() => (isOnline = value)),
    failDownloads: async () => downloads.failDownloads(),
    listDownloadRequests: async () => [...downloadRequests],
    async addRemoteFile(relativePath, bytes) {
      const getPath = conditions.kind === 'systemDrive' ? getRemotePath : getDevicePath;
      fs.rmSync(getDevicePath(relativePath), { force: true });
      writeFile(getPath(relativePath), bytes, Date.now());
      state.uploadedPaths.push(relativePath);
      announceChange();
    },
    async addConflict(relativePath, bytes, modifiedAt) {
      writeFile(getConflictPath(relativePath), bytes, modifiedAt);
      announceChange();
    },
    async evictFiles(relativePaths = listRelativePaths(deviceDirectory)) {
      for (const relativePath of relativePaths.filter(isUploaded)) {
        moveFile(getDevicePath(relativePath), getRemotePath(relativePath));
      }
      announceChange();
    },
  };
}
