import { createStore } from 'zustand/vanilla';
import type { StorageKind } from '@/database/library.types';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import type { Unsubscribe } from '@/ports/subscription';
import type { Toasts } from '@/stores/toast.store';
import type { NetworkService } from '../network/network.service';
import type { ScanService } from '../scan/scan.types';
import type { SettingsService } from '../settings/settings.service';
import { estimateCopy, runCopyPhase } from './copy-phase';
import { runDeletionPhase } from './deletion-phase';
import type {
  Interruption,
  StorageSwitchService,
  StorageSwitchState,
  SwitchEstimate,
} from './storage-switch.types';
import {
  InterruptionError,
  listFilePairs,
  type JobDependencies,
  type SwitchJob,
} from './switch-job';
import { createSwitchJournal } from './switch-journal';

type PhaseName = 'copying' | 'deleting';

const UNAVAILABLE_SOURCE: SwitchEstimate = {
  songCount: null,
  sizeBytes: 0,
  downloadBytes: 0,
  missingBytes: 0,
};

interface Dependencies extends JobDependencies {
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  scan: ScanService;
  settings: SettingsService;
  toasts: Toasts;
}

export function createStorageSwitchService(dependencies: Dependencies): StorageSwitchService {
  const { cloud, keyValueStorage, network, scan, settings, toasts } = dependencies;
  const store = createStore<StorageSwitchState>(() => ({ status: 'idle' }));
  const setState = (state: StorageSwitchState) => store.setState(state, true);
  const journal = createSwitchJournal(keyValueStorage);
  let subscriptions: Unsubscribe[] = [];
  let lastRun: { phase: PhaseName; controller: AbortController; end: Promise<void> } | null = null;

  async function activateStorage(target: StorageKind): Promise<void> {
    await settings.updateSettings({ storageMode: target });
    // Points the rows at the copies.
    await scan.scanLibrary();
  }

  async function executePhase(phase: PhaseName, job: SwitchJob): Promise<StorageSwitchState> {
    const { target } = job;
    await journal.saveValue({ target, phase });
    if (phase === 'copying') {
      const report = await runCopyPhase(job);
      await journal.saveValue({ target, phase: 'copied', report });
      await activateStorage(target);
      return { status: 'copied', target, report };
    }
    await activateStorage(target);
    const report = await runDeletionPhase(job).finally(scan.scanLibrary);
    await journal.saveValue(null);
    return { status: 'deleted', target, report };
  }

  function runPhase(phase: PhaseName, target: StorageKind): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const publishState = (state: StorageSwitchState) => {
      if (!signal.aborted) setState(state);
    };
    const reportProgress: SwitchJob['reportProgress'] = (progress) =>
      publishState({ target, ...progress });

    reportProgress({ status: phase, completedCount: 0, totalCount: 0, fraction: 0 });
    const job = { ...dependencies, target, signal, reportProgress };
    const end = executePhase(phase, job).then(publishState, (error: unknown) => {
      const interruption: Interruption =
        error instanceof InterruptionError ? error.interruption : { reason: 'failed' };
      publishState({ status: 'interrupted', target, interruption });
    });
    lastRun = { phase, controller, end };
    return end;
  }

  async function abortRun(): Promise<void> {
    lastRun?.controller.abort();
    await lastRun?.end;
  }

  async function resumeSwitch(): Promise<void> {
    const state = store.getState();
    if (state.status === 'interrupted' && lastRun) await runPhase(lastRun.phase, state.target);
  }

  function resumeAfter(reason: Interruption['reason']): void {
    const state = store.getState();
    if (state.status === 'interrupted' && state.interruption.reason === reason) void resumeSwitch();
  }

  async function switchAtOnce(target: StorageKind): Promise<void> {
    const isActive = settings.store.getState().storageMode === target;
    const message = settings.translate(
      isActive ? 'storageSwitch.nothingToMove' : `storageSwitch.switched.${target}`,
    );
    setState({ status: 'idle' });
    toasts.showToast({ message, tone: 'success' });
    await activateStorage(target);
  }

  async function estimateSwitch(target: StorageKind): Promise<SwitchEstimate | null> {
    try {
      return await estimateCopy(dependencies, await listFilePairs(dependencies, target));
    } catch (error) {
      // Leaving an unavailable drive has to remain possible.
      return error instanceof InterruptionError && target === 'local' ? UNAVAILABLE_SOURCE : null;
    }
  }

  return {
    store,
    resumeSwitch,

    async start() {
      subscriptions = [
        network.store.subscribe(({ isOnline }) => {
          if (isOnline) resumeAfter('offline');
        }),
        cloud.store.subscribe(({ drive }, { drive: previousDrive }) => {
          const hasChanged = drive?.availability !== previousDrive?.availability;
          if (hasChanged && drive?.availability === 'available') resumeAfter('driveUnavailable');
        }),
      ];
      const result = await journal.loadValue();
      if (result.status !== 'loaded' || result.value === null) return;
      const entry = result.value;
      if (entry.phase !== 'copied') return void runPhase(entry.phase, entry.target);
      await settings.updateSettings({ storageMode: entry.target });
      setState({ status: 'copied', target: entry.target, report: entry.report });
    },

    async dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await abortRun();
    },

    async reviewSwitch(target) {
      if (store.getState().status !== 'idle') return;
      const estimatingState = { status: 'estimating', target } as const;
      setState(estimatingState);
      const estimate = await estimateSwitch(target);
      if (store.getState() !== estimatingState) return;
      if (estimate?.songCount === 0) return switchAtOnce(target);
      if (estimate !== null) return setState({ status: 'reviewing', target, estimate });
      setState({ status: 'idle' });
      toasts.showToast({ message: settings.translate('storageSwitch.listFailed'), tone: 'error' });
    },

    async switchWithoutCopying() {
      const state = store.getState();
      if (state.status === 'reviewing') await switchAtOnce(state.target);
    },

    async copyFiles() {
      const state = store.getState();
      if (state.status !== 'reviewing' && state.status !== 'copied') return;
      await runPhase('copying', state.target);
    },

    async deleteOriginals() {
      const state = store.getState();
      if (state.status === 'copied') await runPhase('deleting', state.target);
    },

    async closeSwitch() {
      const state = store.getState();
      if (state.status === 'idle' || state.status === 'cancelling') return;
      if (['estimating', 'reviewing', 'deleted'].includes(state.status)) {
        return setState({ status: 'idle' });
      }
      const { target } = state;
      setState({ status: 'cancelling', target });
      await abortRun();
      try {
        await journal.saveValue(null);
        setState({ status: 'idle' });
      } catch {
        // The next launch would continue the switch, so it must not look cancelled.
        const interruption = { reason: 'failed' } as const;
        setState(
          state.status === 'copied' ? state : { status: 'interrupted', target, interruption },
        );
        toasts.showToast({ message: settings.translate('common.saveFailed'), tone: 'error' });
      }
    },
  };
}
