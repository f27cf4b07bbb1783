import { and, count, eq, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { tracks } from '../schema/tracks';

export interface TrackTotals {
  trackCount: number;
  sizeBytes: number;
}

/** The visible tracks by location. Each track counts once, even if both roots hold its file. */
export interface StorageUsage {
  local: TrackTotals;
  downloaded: TrackTotals;
  cloudOnly: TrackTotals;
}

export async function getStorageUsage(orm: Orm): Promise<StorageUsage> {
  const location = sql<keyof StorageUsage>`case
    when ${tracks.storage} = 'local' then 'local'
    when ${tracks.downloadState} = 'local' then 'downloaded'
    else 'cloudOnly' end`;
  const rows = await orm
    .select({ location, trackCount: count(), sizeBytes: sql<number>`sum(${tracks.sizeBytes})` })
    .from(tracks)
    .where(and(eq(tracks.isMissing, false), eq(tracks.isRemoved, false)))
    .groupBy(location);

  const noTracks = { trackCount: 0, sizeBytes: 0 };
  const usage = { local: noTracks, downloaded: noTracks, cloudOnly: noTracks };
  for (const { location, ...totals } of rows) usage[location] = totals;
  return usage;
}

/** Includes the tracks that are hidden while the cloud drive is unavailable. */
export async function hasCloudTracks(orm: Orm): Promise<boolean> {
  const rows = await orm
    .select({ id: tracks.id })
    .from(tracks)
    .where(and(eq(tracks.storage, 'cloud'), eq(tracks.isRemoved, false)))
    .limit(1);
  return rows.length > 0;
}

/** Clears the `downloading` state that a killed process left behind. */
export async function resetInterruptedDownloads(orm: Orm): Promise<void> {
  await orm
    .update(tracks)
    .set({ downloadState: 'cloudOnly' })
    .where(eq(tracks.downloadState, 'downloading'));
}
