import type { CloudDrive, CloudFile, FileVersion } from '@/ports/cloud-drive';

/** The first of several equally new versions wins, so a tie keeps the current one. */
export function selectNewestVersion(versions: FileVersion[]): FileVersion {
  return versions.reduce((newest, version) =>
    version.modifiedAt > newest.modifiedAt ? version : newest,
  );
}

/**
 * Returns a function that keeps the newest version of each of `files` that has a conflict.
 * A cloud-only file waits for its download. After a failure, the next listing tries again.
 */
export function createConflictResolver(cloudDrive: CloudDrive) {
  const activePaths = new Set<string>();

  async function resolveConflict(relativePath: string): Promise<void> {
    const versions = await cloudDrive.listVersions(relativePath);
    if (versions.length < 2) return;
    const comparedIds = versions.map((version) => version.id);
    await cloudDrive.keepVersion(relativePath, selectNewestVersion(versions).id, comparedIds);
  }

  return (files: CloudFile[]): void => {
    for (const { relativePath, hasConflict, isCloudOnly } of files) {
      if (!hasConflict || isCloudOnly || activePaths.has(relativePath)) continue;
      activePaths.add(relativePath);
      resolveConflict(relativePath)
        .catch((error: unknown) => console.warn(`Conflict at path=${relativePath} remains`, error))
        .finally(() => activePaths.delete(relativePath));
    }
  };
}
