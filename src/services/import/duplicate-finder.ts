import { appendToGroup } from '@/lib/groups';
import { foldCase } from '@/lib/text-keys';
import { forEachInSlices } from '@/lib/time-slicing';
import type { MediaProbe } from '@/ports/media-probe';
import type { RootFile } from '../library/storage-roots';

export interface DuplicateFinder {
  /** Whether a stored file has the name and size of `source`. It reads no content. */
  hasCandidate(source: RootFile): boolean;
  /** Returns a stored file with the name and content of `source`. Rejects if that is unreadable. */
  findDuplicate(source: RootFile): Promise<RootFile | null>;
  addFile(file: RootFile): void;
}

/** Ignores the " (2)" that an earlier import may have appended. */
function createCandidateKey({ name, sizeBytes }: RootFile): string {
  return `${sizeBytes}:${foldCase(name).replace(/( \(\d+\))+(?=\.\w+$)/, '')}`;
}

export async function createDuplicateFinder(
  mediaProbe: MediaProbe,
  storedFiles: Iterable<RootFile>,
): Promise<DuplicateFinder> {
  const filesByKey = new Map<string, RootFile[]>();
  const digestsByPath = new Map<string, string | null>();
  const addFile = (file: RootFile) => appendToGroup(filesByKey, createCandidateKey(file), file);
  await forEachInSlices(storedFiles, addFile);

  async function getStoredDigest({ path }: RootFile): Promise<string | null> {
    if (!digestsByPath.has(path)) {
      digestsByPath.set(path, await mediaProbe.computeFileDigest(path).catch(() => null));
    }
    return digestsByPath.get(path) ?? null;
  }

  return {
    addFile,
    hasCandidate: (source) => filesByKey.has(createCandidateKey(source)),
    async findDuplicate(source) {
      const candidates = filesByKey.get(createCandidateKey(source));
      if (candidates === undefined) return null;
      const sourceDigest = await mediaProbe.computeFileDigest(source.path);
      for (const candidate of candidates) {
        // Comparing a cloud-only file would download it, so its path and size decide.
        const isDuplicate = candidate.isCloudOnly
          ? candidate.relativePath === source.relativePath
          : (await getStoredDigest(candidate)) === sourceDigest;
        if (isDuplicate) return candidate;
      }
      return null;
    },
  };
}
