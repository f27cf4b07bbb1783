import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { artistInfo, coverLookups } from '../schema/artist-info';

export type CachedArtistInfo = typeof artistInfo.$inferSelect;
export type CoverLookup = typeof coverLookups.$inferSelect;

export async function selectArtistInfo(
  orm: Orm,
  artistName: string,
): Promise<CachedArtistInfo | null> {
  const [row] = await orm.select().from(artistInfo).where(eq(artistInfo.artistName, artistName));
  return row ?? null;
}

export async function upsertArtistInfo(orm: Orm, row: CachedArtistInfo): Promise<void> {
  await orm
    .insert(artistInfo)
    .values(row)
    .onConflictDoUpdate({ target: artistInfo.artistName, set: row });
}

export async function selectCoverLookupAlbumIds(
  orm: Orm,
  artistName: string,
  fetchedAfter = -1,
): Promise<string[]> {
  const rows = await orm
    .select({ albumId: coverLookups.albumId })
    .from(coverLookups)
    .where(and(eq(coverLookups.artistName, artistName), gt(coverLookups.fetchedAt, fetchedAfter)));
  return rows.map((row) => row.albumId);
}

export async function upsertCoverLookup(orm: Orm, row: CoverLookup): Promise<void> {
  await orm
    .insert(coverLookups)
    .values(row)
    .onConflictDoUpdate({ target: coverLookups.albumId, set: row });
}

export async function deleteCoverLookups(orm: Orm, artistName: string): Promise<void> {
  await orm.delete(coverLookups).where(eq(coverLookups.artistName, artistName));
}

/** Makes every entry and cover lookup that produced no image due for a refresh. */
export async function expireEntriesWithoutImage(orm: Orm): Promise<void> {
  await orm.update(artistInfo).set({ fetchedAt: 0 }).where(isNull(artistInfo.imageUrl));
  await orm.delete(coverLookups).where(eq(coverLookups.imageSizeBytes, 0));
}

export async function selectCacheSizeBytes(orm: Orm): Promise<number> {
  const textSizeBytes = sql`length(cast(coalesce(${artistInfo.bio}, '') || ${artistInfo.pageUrl} as blob))`;
  const [entries] = await orm
    .select({ sizeBytes: sql<number>`total(${artistInfo.imageSizeBytes} + ${textSizeBytes})` })
    .from(artistInfo);
  const [covers] = await orm
    .select({ sizeBytes: sql<number>`total(${coverLookups.imageSizeBytes})` })
    .from(coverLookups);
  return (entries?.sizeBytes ?? 0) + (covers?.sizeBytes ?? 0);
}

export async function deleteAllArtistInfo(orm: Orm): Promise<void> {
  await orm.delete(artistInfo);
  await orm.delete(coverLookups);
}
