import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import type { StorageKind } from '@/database/library.types';
import { createEventEmitter } from '@/lib/event-emitter';
import type { Device } from '@/ports/device';
import type { FilePicker } from '@/ports/file-picker';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';
import { createImportService } from '../import/import.service';
import { createPlaylistsService } from '../playlists/playlists.service';
import { createIndexer } from '../scan/indexer';
import { createScanService } from '../scan/scan.service';
import { createArtworkStore } from './artwork-store';
import { createLibraryService } from './library.service';
import type { LibraryEvent } from './library.types';
import { createStorageRoots } from './storage-roots';

interface Dependencies {
  database: Database;
  device: Device;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  mediaProbe: MediaProbe;
  settings: { store: Pick<StoreApi<{ storageMode: StorageKind | null }>, 'getState'> };
}

export function createLibraryServices(dependencies: Dependencies) {
  const storageRoots = createStorageRoots(dependencies.fileStorage);
  const shared = {
    ...dependencies,
    storageRoots,
    artworkStore: createArtworkStore(dependencies),
    libraryEvents: createEventEmitter<LibraryEvent>(),
    getActiveStorage: () => dependencies.settings.store.getState().storageMode ?? 'local',
  };
  const indexer = createIndexer(shared);
  return {
    storageRoots,
    library: createLibraryService(shared),
    scan: createScanService({ ...shared, indexer }),
    importer: createImportService({ ...shared, indexer }),
    playlists: createPlaylistsService(shared),
  };
}
