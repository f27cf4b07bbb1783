import { getParentPath } from '@/lib/relative-paths';
import { sumSizeBytes } from '@/lib/sum-size-bytes';
import { normalizeUnicode } from '@/lib/text-keys';
import { RESERVED_BYTES } from '../import/import-files';
import type { RootFile } from '../library/storage-roots';
import type { SkipReason, SwitchEstimate, SwitchReport } from './storage-switch.types';
import {
  downloadCloudFile,
  hasSameContent,
  InterruptionError,
  listFilePairs,
  processSongs,
  requireRoot,
  runStep,
  type FilePair,
  type FilePairs,
  type JobDependencies,
  type Phase,
  type SwitchJob,
} from './switch-job';

/** A copy under another name would be a second track, so such a file stays in the source root. */
const isBlocked = ({ copy, isPathTaken }: FilePair) => copy === null && isPathTaken;

const getSource = ({ source }: FilePair) => source;

export async function estimateCopy(
  { fileStorage }: JobDependencies,
  { songs, covers }: FilePairs,
): Promise<SwitchEstimate> {
  const pairs = [...songs, ...covers].filter((pair) => !isBlocked(pair));
  const copyBytes = sumSizeBytes(pairs.filter(({ copy }) => !copy).map(getSource));
  const downloadBytes = sumSizeBytes(
    pairs.filter(({ source, copy }) => source.isCloudOnly || copy?.isCloudOnly).map(getSource),
  );
  const requiredBytes = copyBytes + downloadBytes;
  const spareBytes = (await fileStorage.getAvailableBytes()) - RESERVED_BYTES;
  return {
    songCount: songs.length,
    sizeBytes: sumSizeBytes(songs.map(getSource)),
    downloadBytes,
    missingBytes: requiredBytes === 0 ? 0 : Math.max(0, requiredBytes - spareBytes),
  };
}

async function requireSpace(job: SwitchJob, pairs: FilePairs): Promise<void> {
  const { missingBytes } = await estimateCopy(job, pairs);
  if (missingBytes > 0) throw new InterruptionError({ reason: 'insufficientSpace', missingBytes });
}

/** Gives every song and cover of the source root a verified copy in the target root. */
export async function runCopyPhase(job: SwitchJob): Promise<SwitchReport> {
  const { fileStorage, target } = job;
  const pairs = await listFilePairs(job, target);
  await requireSpace(job, pairs);
  const targetRoot = requireRoot(job, target);
  const rootDirectory = await targetRoot.getDirectory();
  const directoriesByPath = new Map<string, string | null>();

  /** Returns `null` if the file system altered a name, as Android does with `?` or `:`. */
  async function createDirectory(relativePath: string): Promise<string | null> {
    if (rootDirectory === null) throw new InterruptionError({ reason: 'driveUnavailable' });
    if (!directoriesByPath.has(relativePath)) {
      await fileStorage.createDirectory(rootDirectory, relativePath);
      const directory = await fileStorage.resolvePath(rootDirectory, relativePath);
      directoriesByPath.set(relativePath, directory);
    }
    return directoriesByPath.get(relativePath) ?? null;
  }

  /** Returns whether the copy is good. A bad one is deleted, or it could replace the original. */
  async function createVerifiedCopy({ name, path, relativePath }: RootFile): Promise<boolean> {
    const directory = await createDirectory(getParentPath(relativePath));
    if (directory === null) return false;
    const copy = await fileStorage.copyFile(path, directory, name);
    if (normalizeUnicode(copy.name) !== normalizeUnicode(name)) {
      await fileStorage.deleteFile(copy.path);
      return false;
    }
    const isVerified = await hasSameContent(job, path, copy.path).catch(() => false);
    if (!isVerified) await targetRoot.deleteFile(relativePath);
    return isVerified;
  }

  async function processPair(pair: FilePair): Promise<SkipReason | null> {
    const { source, copy } = pair;
    if (isBlocked(pair)) return 'nameTaken';
    if (!(await downloadCloudFile(job, pair))) return 'downloadFailed';
    if (copy) return (await hasSameContent(job, source.path, copy.path)) ? null : 'nameTaken';
    if (await createVerifiedCopy(source).catch(() => false)) return null;
    // A platform error does not reliably name a full disk, so the free space tells.
    if ((await fileStorage.getAvailableBytes()) < source.sizeBytes + RESERVED_BYTES) {
      await requireSpace(job, await listFilePairs(job, target));
    }
    return 'copyFailed';
  }

  const phase: Phase = { status: 'copying', failureReason: 'copyFailed', processPair };
  const { report } = await processSongs(job, phase, pairs.songs);
  for (const cover of pairs.covers) await runStep(job, phase, cover);
  return report;
}
