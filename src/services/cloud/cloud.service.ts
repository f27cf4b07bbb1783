import { createStore } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import * as storageQueries from '@/database/queries/storage.queries';
import { listCloudOnlyTracks } from '@/database/queries/tracks.queries';
import { createTaskQueue } from '@/lib/task-queue';
import { normalizeUnicode } from '@/lib/text-keys';
import type { BackgroundTimer } from '@/ports/background-timer';
import type { CloudDrive, CloudDriveEvent, CloudFile } from '@/ports/cloud-drive';
import type { FileStorage } from '@/ports/file-storage';
import type { Unsubscribe } from '@/ports/subscription';
import type { Toasts } from '@/stores/toast.store';
import type { LibraryService } from '../library/library.types';
import type { StorageRoots } from '../library/storage-roots';
import type { NetworkService } from '../network/network.service';
import { isCoverName, isHiddenName } from '../scan/file-types';
import type { ScanService } from '../scan/scan.types';
import type { SettingsService } from '../settings/settings.service';
import type { CloudService, CloudState } from './cloud.types';
import { createDownloadBatch } from './download-batch';
import { createFileTransfers } from './file-transfers';
import { createConflictResolver } from './resolve-conflicts';
import { createTrackDownloads } from './track-downloads';

interface Dependencies {
  backgroundTimer: BackgroundTimer;
  cloudDrive: CloudDrive;
  database: Database;
  fileStorage: FileStorage;
  library: LibraryService;
  network: NetworkService;
  scan: ScanService;
  settings: SettingsService;
  storageRoots: StorageRoots;
  toasts: Toasts;
}

export function createCloudService(dependencies: Dependencies): CloudService {
  const { cloudDrive, database, network, scan, settings, storageRoots, toasts } = dependencies;
  const store = createStore<CloudState>(() => ({
    drive: null,
    progressByPath: new Map(),
    batch: null,
  }));
  const enqueueStatusCheck = createTaskQueue();
  const resolveConflicts = createConflictResolver(cloudDrive);
  // From the last listing.
  let cloudOnlyPaths = new Set<string>();
  let cloudOnlyCovers: string[] = [];
  let subscriptions: Unsubscribe[] = [];

  const transfers = createFileTransfers({ ...dependencies, store });
  const trackDownloads = createTrackDownloads({
    ...dependencies,
    transfers,
    getDirectory,
    listCloudOnlyCovers: () => cloudOnlyCovers,
  });
  const batch = createDownloadBatch({ ...dependencies, store, trackDownloads });

  /** Checks run in order, so that a slow one cannot overwrite a later result. */
  const refreshStatus = () =>
    enqueueStatusCheck(async () => {
      const drive = await cloudDrive.getStatus();
      store.setState({ drive });
      return drive;
    });

  async function getDirectory(): Promise<string | null> {
    const drive = store.getState().drive ?? (await refreshStatus());
    return drive.availability === 'available' ? drive.directory : null;
  }

  async function listFiles(): Promise<CloudFile[]> {
    const { availability } = await refreshStatus();
    if (availability !== 'available') {
      throw new Error(`Cannot list the cloud drive with availability=${availability}`);
    }
    const files = (await cloudDrive.listFiles()).filter(
      (file) => !file.relativePath.split('/').some(isHiddenName),
    );
    const cloudOnlyFiles = files.filter((file) => file.isCloudOnly);
    cloudOnlyPaths = new Set(cloudOnlyFiles.map((file) => normalizeUnicode(file.relativePath)));
    cloudOnlyCovers = cloudOnlyFiles
      .filter((file) => isCoverName(file.name))
      .map((file) => file.relativePath);
    resolveConflicts(files);
    return files;
  }

  function checkStatus(): void {
    refreshStatus().catch((error: unknown) => console.warn('Cloud drive check failed', error));
  }

  function handleDriveEvent(event: CloudDriveEvent): void {
    if (event.type === 'downloadProgressed') {
      return transfers.reportProgress(event.relativePath, event.fraction);
    }
    if (event.type === 'availabilityChanged') checkStatus();
    void scan.scanLibrary();
  }

  // Before any scan: without a cloud root, a scan would hide the cloud tracks.
  storageRoots.setCloudRoot({
    getDirectory,
    listFiles,
    deleteFile: (relativePath) => cloudDrive.deleteFile(relativePath),
    isCloudOnly: (relativePath) => cloudOnlyPaths.has(normalizeUnicode(relativePath)),
  });

  return {
    store,
    listFiles,
    downloadFile: transfers.downloadFile,
    prepareTrack: trackDownloads.prepareTrack,
    downloadTracks: batch.downloadTracks,
    cancelDownloads: () => void batch.cancelDownloads(),
    getStorageUsage: () => storageQueries.getStorageUsage(database.orm),
    hasCloudTracks: () => storageQueries.hasCloudTracks(database.orm),
    listCloudOnlyTracks: (collection) => listCloudOnlyTracks(database.orm, collection),

    async start() {
      subscriptions = [
        cloudDrive.subscribe(handleDriveEvent),
        // Offline, the system keeps a download pending, which would stall the queue.
        network.store.subscribe(({ isOnline }) => {
          if (!isOnline) transfers.cancelTransfers();
        }),
      ];
      // Not awaited: the first access to iCloud can take seconds.
      checkStatus();
      await database.runTransaction([], storageQueries.resetInterruptedDownloads);
    },

    async dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      const cancellation = batch.cancelDownloads();
      transfers.cancelTransfers();
      await cancellation;
    },

    async chooseDirectory() {
      try {
        await cloudDrive.chooseDirectory();
        return (await refreshStatus()).availability === 'available';
      } catch {
        toasts.showToast({ message: settings.translate('cloud.directory.failed'), tone: 'error' });
        return false;
      }
    },
  };
}
