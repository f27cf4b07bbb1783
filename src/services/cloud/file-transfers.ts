import type { StoreApi } from 'zustand/vanilla';
import type { CloudDrive } from '@/ports/cloud-drive';
import type { NetworkService } from '../network/network.service';
import type { CloudState, DownloadOutcome } from './cloud.types';

interface Transfer {
  outcome: Promise<DownloadOutcome>;
  waiterCount: number;
  isCancelled: boolean;
}

interface Dependencies {
  cloudDrive: CloudDrive;
  network: NetworkService;
  store: StoreApi<CloudState>;
}

export type FileTransfers = ReturnType<typeof createFileTransfers>;

/** Runs one download for each file, which playback, a batch and a storage switch can share. */
export function createFileTransfers({ cloudDrive, network, store }: Dependencies) {
  const transfers = new Map<string, Transfer>();
  const isOnline = () => network.store.getState().isOnline;

  function setProgress(relativePath: string, fraction: number | null): void {
    const progressByPath = new Map(store.getState().progressByPath);
    if (fraction === null) progressByPath.delete(relativePath);
    else progressByPath.set(relativePath, fraction);
    store.setState({ progressByPath });
  }

  async function runTransfer(relativePath: string): Promise<DownloadOutcome> {
    setProgress(relativePath, 0);
    try {
      await cloudDrive.downloadFile(relativePath);
      return 'completed';
    } catch {
      if (!isOnline()) return 'offline';
      return transfers.get(relativePath)?.isCancelled ? 'cancelled' : 'failed';
    } finally {
      transfers.delete(relativePath);
      setProgress(relativePath, null);
    }
  }

  function cancelTransfer(relativePath: string, transfer: Transfer): void {
    transfer.isCancelled = true;
    cloudDrive
      .cancelDownload(relativePath)
      .catch((error: unknown) => console.warn(`Cancelling path=${relativePath} failed`, error));
  }

  /** An aborted `signal` ends this wait, and the transfer too unless another caller waits for it. */
  async function downloadFile(
    relativePath: string,
    signal?: AbortSignal,
  ): Promise<DownloadOutcome> {
    const previousTransfer = transfers.get(relativePath);
    if (previousTransfer?.isCancelled) await previousTransfer.outcome;
    if (signal?.aborted) return 'cancelled';
    if (!isOnline()) return 'offline';

    const transfer = transfers.get(relativePath) ?? {
      outcome: runTransfer(relativePath),
      waiterCount: 0,
      isCancelled: false,
    };
    transfers.set(relativePath, transfer);
    transfer.waiterCount++;

    return new Promise((resolve) => {
      function stopWaiting(): void {
        if (--transfer.waiterCount === 0) cancelTransfer(relativePath, transfer);
        resolve('cancelled');
      }
      signal?.addEventListener('abort', stopWaiting);
      void transfer.outcome.then((outcome) => {
        signal?.removeEventListener('abort', stopWaiting);
        resolve(outcome);
      });
    });
  }

  return {
    downloadFile,
    isTransferring: (relativePath: string) => transfers.get(relativePath)?.isCancelled === false,
    /** Ignores the downloads that the system or another app started. */
    reportProgress(relativePath: string, fraction: number): void {
      if (store.getState().progressByPath.has(relativePath)) setProgress(relativePath, fraction);
    },
    cancelTransfers(): void {
      for (const [relativePath, transfer] of transfers) cancelTransfer(relativePath, transfer);
    },
  };
}
