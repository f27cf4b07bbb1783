import { z } from 'zod';
import { createEventEmitter } from '@/lib/event-emitter';
import type { CloudDrive, CloudDriveEvent } from '@/ports/cloud-drive';
import type { FilePicker } from '@/ports/file-picker';
import type { FileStorage } from '@/ports/file-storage';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createDirectoryRoot } from '@/services/library/storage-roots';
import { createStoredValue } from '@/services/settings/stored-value';

const directorySchema = z.object({ name: z.string(), path: z.string() });

type ChosenDirectory = z.infer<typeof directorySchema>;

interface Dependencies {
  filePicker: FilePicker;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
}

/**
 * Android's drive: a directory that the user's sync app maintains. That app does the transfers and
 * settles the conflicts, so every file here counts as downloaded and uploaded.
 */
export function createDirectoryDrive({
  filePicker,
  fileStorage,
  keyValueStorage,
}: Dependencies): CloudDrive {
  const kind = 'chosenDirectory';
  const { subscribe, emitEvent } = createEventEmitter<CloudDriveEvent>();
  const storedDirectory = createStoredValue(keyValueStorage, 'cloudDirectory', directorySchema);
  const root = createDirectoryRoot(fileStorage, async () => (await loadDirectory())?.path ?? null);

  async function loadDirectory(): Promise<ChosenDirectory | null> {
    const result = await storedDirectory.loadValue();
    return result.status === 'loaded' ? result.value : null;
  }

  return {
    subscribe,
    async getStatus() {
      const directory = await loadDirectory();
      if (directory === null) return { kind, availability: 'notChosen' };
      const { name, path } = directory;
      // A revoked grant, a deleted directory and an uninstalled provider all fail this read.
      return fileStorage.listDirectory(path).then(
        () => ({ kind, availability: 'available', directory: path, directoryName: name }),
        () => ({ kind, availability: 'revoked' }),
      );
    },
    async chooseDirectory() {
      // The picker persists the grant.
      const directory = await filePicker.pickDirectory();
      if (directory === null) return;
      await loadDirectory();
      await storedDirectory.saveValue({ name: directory.name, path: directory.path });
      emitEvent({ type: 'availabilityChanged' });
    },
    listFiles: async () =>
      (await root.listFiles()).map((file) => ({
        ...file,
        isCloudOnly: false,
        isUploaded: true,
        hasConflict: false,
      })),
    deleteFile: root.deleteFile,
    isDownloaded: async () => true,
    async downloadFile() {},
    async cancelDownload() {},
    listVersions: async () => [],
    async keepVersion() {},
  };
}
