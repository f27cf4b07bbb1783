import type { DownloadState, Track } from '@/database/library.types';
import { getParentPath } from '@/lib/relative-paths';
import type { BackgroundTimer } from '@/ports/background-timer';
import type { CloudDrive } from '@/ports/cloud-drive';
import { locateAlbum } from '../library/library-keys';
import type { LibraryService } from '../library/library.types';
import type { NetworkService } from '../network/network.service';
import type { TrackPreparation } from '../playback/track-access';
import type { ScanService } from '../scan/scan.types';
import type { DownloadOutcome } from './cloud.types';
import type { FileTransfers } from './file-transfers';

/** A scan can be queued behind a long scan or import, which playback must not wait for. */
export const TAG_READ_TIMEOUT_MS = 3000;

const STATES_BY_OUTCOME: Record<DownloadOutcome, DownloadState> = {
  completed: 'local',
  failed: 'error',
  offline: 'cloudOnly',
  cancelled: 'cloudOnly',
};

interface Dependencies {
  backgroundTimer: BackgroundTimer;
  cloudDrive: CloudDrive;
  library: LibraryService;
  network: NetworkService;
  scan: ScanService;
  transfers: FileTransfers;
  getDirectory(): Promise<string | null>;
  /** The relative paths of the cover files that the last listing found to be cloud-only. */
  listCloudOnlyCovers(): string[];
}

export type TrackDownloads = ReturnType<typeof createTrackDownloads>;

export function createTrackDownloads({
  backgroundTimer,
  cloudDrive,
  library,
  network,
  scan,
  transfers,
  getDirectory,
  listCloudOnlyCovers,
}: Dependencies) {
  function downloadCovers(track: Track): void {
    const directory = getParentPath(track.relativePath);
    const coverDirectories = [directory, locateAlbum(directory).albumDirectory];
    for (const coverPath of listCloudOnlyCovers()) {
      if (coverDirectories.includes(getParentPath(coverPath))) {
        void transfers.downloadFile(coverPath);
      }
    }
  }

  /** Stores the outcome in the track's row. The caller scans afterwards, which reads the tags. */
  async function downloadTrack(track: Track, signal?: AbortSignal): Promise<DownloadOutcome> {
    downloadCovers(track);
    const outcome = await transfers.downloadFile(track.relativePath, signal);
    // After a cancellation, playback may still be downloading the same file.
    if (!transfers.isTransferring(track.relativePath)) {
      await library.setDownloadState([track.id], STATES_BY_OUTCOME[outcome]);
    }
    return outcome;
  }

  /** The tags hold the ReplayGain values, without which the track would start too loud. */
  async function readDownloadedTrack(track: Track): Promise<Track> {
    await new Promise<void>((resolve) => {
      const cancelTimer = backgroundTimer.startTimer(TAG_READ_TIMEOUT_MS, resolve);
      void scan.scanLibrary().then(() => {
        cancelTimer();
        resolve();
      });
    });
    return (await library.getTrack(track.id)) ?? track;
  }

  async function prepareTrack(track: Track): Promise<TrackPreparation> {
    if (track.storage === 'local') return { status: 'ready', track };
    // At launch, this waits for the first check of the drive.
    if ((await getDirectory()) === null) return { status: 'failed' };
    // The row can be stale: the system evicts files while the app is suspended.
    if (await cloudDrive.isDownloaded(track.relativePath)) {
      const isRowCurrent = track.downloadState === 'local';
      return { status: 'ready', track: isRowCurrent ? track : await readDownloadedTrack(track) };
    }
    if (!network.store.getState().isOnline) return { status: 'offline' };

    await library.setDownloadState([track.id], 'downloading');
    const outcome = await downloadTrack(track);
    if (outcome !== 'completed') return { status: outcome === 'offline' ? 'offline' : 'failed' };
    return { status: 'ready', track: await readDownloadedTrack(track) };
  }

  return { downloadTrack, prepareTrack };
}
