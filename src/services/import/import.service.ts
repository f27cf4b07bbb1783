import { createStore } from 'zustand/vanilla';
import { groupItems } from '@/lib/groups';
import type { FilePicker } from '@/ports/file-picker';
import type { DirectoryEntry, FileEntry } from '@/ports/file-storage';
import { collectSources } from './collect-sources';
import { importFiles, type ImportDependencies } from './import-files';
import type { ImportResult, ImportService, ImportState } from './import.types';

type PickedEntry = FileEntry | DirectoryEntry;

interface Dependencies extends ImportDependencies {
  filePicker: FilePicker;
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { filePicker, fileStorage, indexer } = dependencies;
  const store = createStore<ImportState>(() => ({ status: 'idle' }));
  const setState = (state: ImportState) => store.setState(state, true);
  let isRunning = false;
  let isCancelling = false;

  async function copyEntries(entries: PickedEntry[], result: ImportResult): Promise<void> {
    setState({ status: 'preparing' });
    const { audioFiles: sources, skippedFiles } = await collectSources(fileStorage, entries);
    result.skippedFiles = skippedFiles;
    if (sources.length === 0) return;
    await indexer.runSession((session) =>
      importFiles(dependencies, session, {
        sources,
        result,
        isCancelled: () => isCancelling,
        reportProgress: (processedCount) =>
          setState({ status: 'copying', processedCount, totalCount: sources.length, isCancelling }),
      }),
    );
  }

  async function runImport(selectEntries: () => Promise<PickedEntry[]>): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    isCancelling = false;
    const result: ImportResult = {
      outcome: 'completed',
      addedCount: 0,
      restoredCount: 0,
      skippedFiles: [],
      missingBytes: 0,
    };
    let entries: PickedEntry[] = [];
    try {
      entries = await selectEntries();
      if (entries.length === 0) return;
      await copyEntries(entries, result);
    } catch (error) {
      console.warn('Import failed', error);
      if (result.outcome !== 'insufficientSpace') result.outcome = 'failed';
    } finally {
      await releaseEntries(entries);
      isRunning = false;
    }
    const skippedFiles = [
      ...groupItems(result.skippedFiles, (file) => file.reason).values(),
    ].flat();
    setState({ status: 'finished', result: { ...result, skippedFiles } });
  }

  async function releaseEntries(entries: PickedEntry[]): Promise<void> {
    const paths = entries.filter((entry) => entry.type === 'file').map((entry) => entry.path);
    await filePicker
      .releaseFiles(paths)
      .catch((error: unknown) => console.warn('Releasing the picked files failed', error));
  }

  return {
    store,
    importEntries: (entries) => runImport(async () => entries),
    importPickedFiles: () => runImport(() => filePicker.pickFiles()),
    importPickedDirectory: () =>
      runImport(async () => {
        const directory = await filePicker.pickDirectory();
        return directory === null ? [] : [directory];
      }),
    cancelImport() {
      isCancelling = true;
      const state = store.getState();
      if (state.status === 'copying') setState({ ...state, isCancelling });
    },
    dismissResult() {
      if (store.getState().status === 'finished') setState({ status: 'idle' });
    },
  };
}
