import type { StorageKind } from '@/database/library.types';
import { sumSizeBytes } from '@/lib/sum-size-bytes';
import { foldCase } from '@/lib/text-keys';
import type { CloudDrive, CloudFile } from '@/ports/cloud-drive';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';
import type { CloudService } from '../cloud/cloud.types';
import { createFileKey } from '../library/library-keys';
import type { RootFile, StorageRoot, StorageRoots } from '../library/storage-roots';
import { findAudioFiles } from '../scan/list-roots';
import type {
  Interruption,
  SkipReason,
  SwitchProgress,
  SwitchReport,
} from './storage-switch.types';

// What the copy phase and the deletion phase share.

const MAX_LISTED_SKIP_COUNT = 50;

export interface JobDependencies {
  cloud: CloudService;
  cloudDrive: CloudDrive;
  fileStorage: FileStorage;
  mediaProbe: MediaProbe;
  storageRoots: StorageRoots;
}

export interface SwitchJob extends JobDependencies {
  target: StorageKind;
  signal: AbortSignal;
  reportProgress(progress: SwitchProgress): void;
}

type SwitchFile = RootFile & Partial<Pick<CloudFile, 'isUploaded' | 'hasConflict'>>;

export interface FilePair {
  source: SwitchFile;
  /** The file of the target root that has the same track id. Its content may still differ. */
  copy: SwitchFile | null;
  /** Whether the target root has any file at this path, ignoring case. */
  isPathTaken: boolean;
}

export interface FilePairs {
  songs: FilePair[];
  covers: FilePair[];
}

/** Stops a phase, as opposed to the failure of one file. */
export class InterruptionError extends Error {
  constructor(readonly interruption: Interruption) {
    super(`Storage switch interrupted with reason=${interruption.reason}`);
  }
}

export function getSourceStorage(target: StorageKind): StorageKind {
  return target === 'local' ? 'cloud' : 'local';
}

export function requireRoot({ storageRoots }: JobDependencies, storage: StorageKind): StorageRoot {
  const root = storageRoots.getRoot(storage);
  if (root === null) throw new Error(`No root for storage=${storage}`);
  return root;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The storage switch was aborted');
}

export async function listFilePairs(
  dependencies: JobDependencies,
  target: StorageKind,
): Promise<FilePairs> {
  const filesByStorage: Record<StorageKind, SwitchFile[]> = {
    cloud: await dependencies.cloud.listFiles().catch(() => {
      throw new InterruptionError({ reason: 'driveUnavailable' });
    }),
    local: await requireRoot(dependencies, 'local').listFiles(),
  };
  const targetFiles = filesByStorage[target];
  const copiesByKey = new Map(targetFiles.map((file) => [createFileKey(file), file]));
  const takenPaths = new Set(targetFiles.map((file) => foldCase(file.relativePath)));
  const createPair = (source: SwitchFile): FilePair => ({
    source,
    copy: copiesByKey.get(createFileKey(source)) ?? null,
    isPathTaken: takenPaths.has(foldCase(source.relativePath)),
  });

  const sourceStorage = getSourceStorage(target);
  const songs = await findAudioFiles(sourceStorage, filesByStorage[sourceStorage]);
  const covers = new Set(songs.flatMap((song) => song.coverFiles));
  return { songs: songs.map(createPair), covers: [...covers].map(createPair) };
}

/** Returns whether the pair's cloud file is on the device, after downloading it if necessary. */
export async function downloadCloudFile(job: SwitchJob, pair: FilePair): Promise<boolean> {
  const cloudFile = job.target === 'cloud' ? pair.copy : pair.source;
  // Asks again, because the system can evict a file at any time after the listing.
  if (cloudFile === null || (await job.cloudDrive.isDownloaded(cloudFile.relativePath)))
    return true;
  const outcome = await job.cloud.downloadFile(cloudFile.relativePath, job.signal);
  if (outcome === 'offline') throw new InterruptionError({ reason: 'offline' });
  return outcome === 'completed';
}

/** Reads both files in full. Rejects if either is unreadable. */
export async function hasSameContent(
  { mediaProbe }: JobDependencies,
  leftPath: string,
  rightPath: string,
): Promise<boolean> {
  const leftDigest = await mediaProbe.computeFileDigest(leftPath);
  return leftDigest === (await mediaProbe.computeFileDigest(rightPath));
}

export interface Phase {
  status: SwitchProgress['status'];
  /** The reason to report when `processPair` rejects. */
  failureReason: SkipReason;
  /** Returns `null` on success. */
  processPair(pair: FilePair): Promise<SkipReason | null>;
}

/** Processes one pair. A failure skips the file, unless it concerns every file. */
export async function runStep(
  job: SwitchJob,
  phase: Phase,
  pair: FilePair,
): Promise<SkipReason | null> {
  throwIfAborted(job.signal);
  const skipReason = await phase.processPair(pair).catch((error: unknown) => {
    if (error instanceof InterruptionError) throw error;
    return phase.failureReason;
  });
  throwIfAborted(job.signal);
  if (skipReason !== null && (await job.cloudDrive.getStatus()).availability !== 'available') {
    throw new InterruptionError({ reason: 'driveUnavailable' });
  }
  return skipReason;
}

export async function processSongs(
  job: SwitchJob,
  phase: Phase,
  songs: FilePair[],
): Promise<{ report: SwitchReport; skippedSongs: FilePair[] }> {
  const report: SwitchReport = { songCount: 0, sizeBytes: 0, skippedCount: 0, skippedFiles: [] };
  const skippedSongs: FilePair[] = [];
  const totalBytes = sumSizeBytes(songs.map((song) => song.source));
  let processedBytes = 0;

  for (const [completedCount, song] of songs.entries()) {
    const fraction = processedBytes / Math.max(1, totalBytes);
    job.reportProgress({
      status: phase.status,
      completedCount,
      totalCount: songs.length,
      fraction,
    });
    const { name, sizeBytes } = song.source;
    const reason = await runStep(job, phase, song);
    processedBytes += sizeBytes;
    if (reason === null) {
      report.songCount++;
      report.sizeBytes += sizeBytes;
    } else {
      report.skippedCount = skippedSongs.push(song);
      if (report.skippedCount <= MAX_LISTED_SKIP_COUNT) report.skippedFiles.push({ name, reason });
    }
  }
  return { report, skippedSongs };
}
