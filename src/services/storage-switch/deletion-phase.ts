import { getParentPath, joinPath } from '@/lib/relative-paths';
import type { SkipReason, SwitchReport } from './storage-switch.types';
import {
  downloadCloudFile,
  getSourceStorage,
  hasSameContent,
  listFilePairs,
  processSongs,
  requireRoot,
  runStep,
  throwIfAborted,
  type FilePair,
  type FilePairs,
  type Phase,
  type SwitchJob,
} from './switch-job';

const isUploading = ({ copy }: FilePair) => copy?.isUploaded === false;

/** Lists the roots again after each change of the drive, until every copy has uploaded. */
async function waitForUploads(job: SwitchJob): Promise<FilePairs> {
  let notifyChange = () => {};
  const handleChange = () => notifyChange();
  const unsubscribe = job.cloudDrive.subscribe((event) => {
    if (event.type !== 'downloadProgressed') handleChange();
  });
  job.signal.addEventListener('abort', handleChange);
  try {
    for (;;) {
      throwIfAborted(job.signal);
      // Created before the listing, so that a change during it is not missed.
      const nextChange = new Promise<void>((resolve) => (notifyChange = resolve));
      const pairs = await listFilePairs(job, job.target);
      if (![...pairs.songs, ...pairs.covers].some(isUploading)) return pairs;

      const totalCount = pairs.songs.filter(({ copy }) => copy !== null).length;
      const completedCount = totalCount - pairs.songs.filter(isUploading).length;
      const fraction = completedCount / Math.max(1, totalCount);
      job.reportProgress({ status: 'uploading', completedCount, totalCount, fraction });
      await nextChange;
    }
  } finally {
    unsubscribe();
    job.signal.removeEventListener('abort', handleChange);
  }
}

/**
 * Deletes each source file that has an identical, uploaded copy in the target root. It compares
 * the content again, because either file may have changed since the copy phase.
 */
export async function runDeletionPhase(job: SwitchJob): Promise<SwitchReport> {
  const { songs, covers } = await waitForUploads(job);
  const sourceRoot = requireRoot(job, getSourceStorage(job.target));

  async function processPair(pair: FilePair): Promise<SkipReason | null> {
    const { source, copy, isPathTaken } = pair;
    if (copy === null) return isPathTaken ? 'nameTaken' : 'copyMissing';
    // Another version may yet replace the one that is compared here.
    if (source.hasConflict || copy.hasConflict) return 'nameTaken';
    if (!(await downloadCloudFile(job, pair))) return 'downloadFailed';
    if (!(await hasSameContent(job, source.path, copy.path))) return 'nameTaken';
    throwIfAborted(job.signal);
    await sourceRoot.deleteFile(source.relativePath);
    return null;
  }

  const phase: Phase = { status: 'deleting', failureReason: 'deleteFailed', processPair };
  const { report, skippedSongs } = await processSongs(job, phase, songs);
  for (const cover of covers) {
    const directoryPrefix = joinPath(getParentPath(cover.source.relativePath), '');
    const isInUse = skippedSongs.some(({ source }) =>
      source.relativePath.startsWith(directoryPrefix),
    );
    if (!isInUse) await runStep(job, phase, cover);
  }
  return report;
}
