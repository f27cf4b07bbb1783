import { createEventEmitter } from '@/lib/event-emitter';
import { getBaseName } from '@/lib/relative-paths';
import { normalizeUnicode } from '@/lib/text-keys';
import type { CloudDrive, CloudDriveEvent, CloudFile } from '@/ports/cloud-drive';
import type { FileStorage } from '@/ports/file-storage';
import {
  getICloudDriveModule,
  type ICloudItem,
  type ItemsChange,
} from '../../../modules/icloud-drive/src';

/** Foundation reports one path both with and without `/private`. */
const removePrivatePrefix = (path: string) => path.replace(/^\/private(?=\/)/, '');

/** Returns the drive, and `fileStorage` with its writes into the container coordinated. */
export function createICloudPorts(fileStorage: FileStorage) {
  const iCloud = getICloudDriveModule();
  const { subscribe, emitEvent } = createEventEmitter<CloudDriveEvent>();
  let documentsPath: string | null = null;
  // The query lags behind this app's own copies and downloads. Keys are in NFC.
  const unreportedCopies = new Map<string, CloudFile>();
  const unreportedDownloads = new Set<string>();

  function getPath(relativePath: string): string {
    if (documentsPath === null) throw new Error('iCloud Drive is unavailable');
    return `${documentsPath}/${relativePath}`;
  }

  /** Returns `null` for a path outside the container, and `''` for its Documents directory. */
  function getRelativePath(path: string): string | null {
    if (documentsPath === null) return null;
    const prefix = `${removePrivatePrefix(documentsPath)}/`;
    const comparablePath = removePrivatePrefix(path);
    return `${comparablePath}/`.startsWith(prefix) ? comparablePath.slice(prefix.length) : null;
  }

  function describeFile(relativePath: string, stats: Pick<ICloudItem, 'sizeBytes' | 'modifiedAt'>) {
    const { sizeBytes, modifiedAt } = stats;
    return { name: getBaseName(relativePath), path: getPath(relativePath), sizeBytes, modifiedAt };
  }

  function handleItemsChange({ changedItems, hasOtherChanges }: ItemsChange): void {
    for (const { path, isDownloading, downloadedPercent } of changedItems) {
      const relativePath = getRelativePath(path);
      if (!isDownloading || relativePath === null) continue;
      emitEvent({ type: 'downloadProgressed', relativePath, fraction: downloadedPercent / 100 });
    }
    // Progress alone is no reason to scan.
    if (hasOtherChanges || changedItems.some((item) => !item.isDownloading && !item.isUploading)) {
      emitEvent({ type: 'filesChanged' });
    }
  }

  async function listFiles(): Promise<CloudFile[]> {
    const files: CloudFile[] = [];
    for (const item of await iCloud.listItems()) {
      const relativePath = getRelativePath(item.path);
      if (relativePath === null) continue;
      const key = normalizeUnicode(relativePath);
      const isDownloaded =
        item.isDownloaded ||
        (unreportedDownloads.has(key) && (await iCloud.isDownloaded(getPath(relativePath))));
      if (item.isDownloaded) unreportedDownloads.delete(key);
      unreportedCopies.delete(key);
      files.push({
        ...describeFile(relativePath, item),
        relativePath,
        isCloudOnly: !isDownloaded,
        isUploaded: item.isUploaded,
        hasConflict: item.hasConflict,
      });
    }
    return [...files, ...unreportedCopies.values()];
  }

  iCloud.addListener('onItemsChange', handleItemsChange);
  iCloud.addListener('onIdentityChange', () => {
    unreportedCopies.clear();
    emitEvent({ type: 'availabilityChanged' });
  });

  const cloudDrive: CloudDrive = {
    subscribe,
    listFiles,
    async getStatus() {
      const kind = 'systemDrive';
      const directory = (documentsPath = await iCloud.getDocumentsPath());
      if (directory === null) return { kind, availability: 'signedOut' };
      return { kind, availability: 'available', directory, directoryName: 'iCloud Drive' };
    },
    async chooseDirectory() {},
    isDownloaded: async (relativePath) => iCloud.isDownloaded(getPath(relativePath)),
    async downloadFile(relativePath) {
      await iCloud.downloadItem(getPath(relativePath));
      unreportedDownloads.add(normalizeUnicode(relativePath));
    },
    cancelDownload: async (relativePath) => iCloud.cancelDownload(getPath(relativePath)),
    async deleteFile(relativePath) {
      await iCloud.deleteItem(getPath(relativePath));
      unreportedCopies.delete(normalizeUnicode(relativePath));
    },
    listVersions: async (relativePath) => iCloud.listVersions(getPath(relativePath)),
    keepVersion: async (relativePath, keptId, comparedIds) =>
      iCloud.keepVersion(getPath(relativePath), keptId, comparedIds),
  };

  const coordinatedStorage: FileStorage = {
    ...fileStorage,
    async createDirectory(directory, relativePath) {
      if (getRelativePath(directory) === null) {
        return fileStorage.createDirectory(directory, relativePath);
      }
      const path = relativePath === '' ? directory : `${directory}/${relativePath}`;
      await iCloud.createDirectory(path);
      return path;
    },
    async copyFile(sourcePath, directory, name) {
      // `resolvePath` leaves a trailing slash on the root itself.
      const relativePath = getRelativePath(`${directory.replace(/\/$/, '')}/${name}`);
      if (relativePath === null) return fileStorage.copyFile(sourcePath, directory, name);
      const stats = await iCloud.copyItem(sourcePath, getPath(relativePath));
      const file = describeFile(relativePath, stats);
      unreportedCopies.set(normalizeUnicode(relativePath), {
        ...file,
        relativePath,
        isCloudOnly: false,
        isUploaded: false,
        hasConflict: false,
      });
      return { type: 'file', ...file };
    },
  };

  return { cloudDrive, fileStorage: coordinatedStorage };
}
