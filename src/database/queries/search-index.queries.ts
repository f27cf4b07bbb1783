import { and, eq, gt, inArray, notExists, sql } from 'drizzle-orm';
import type { MediaKind } from '@/ports/voice-assistant';
import type { Orm } from '../database';
import { albums } from '../schema/albums';
import { artists } from '../schema/artists';
import { playlists } from '../schema/playlists';
import { indexedSearchItems } from '../schema/search-index';
import { isVisible, tracks } from '../schema/tracks';
import { isInList, upsertRows } from './sql-fragments';
import { displayedArtworkPath } from './tracks.queries';

export interface ChangedItem {
  id: string;
  title: string;
  artist: string | null;
  album: string | null;
  artworkPath: string | null;
  signature: string;
}

export interface ChangedItemOptions {
  language: string;
  /** A song's text depends on `language` only if its artist or album has one of these names. */
  translatedNames: string[];
  afterId: string;
  limit: number;
}

const ABSENT = sql<null>`null`;
const NO_CREDITS = { artist: ABSENT, album: ABSENT };

const SOURCES = {
  song: {
    table: tracks,
    filter: isVisible,
    fields: {
      title: tracks.title,
      artist: tracks.artist,
      album: tracks.album,
      artworkPath: displayedArtworkPath,
    },
  },
  album: {
    table: albums,
    filter: undefined,
    fields: {
      title: albums.title,
      artist: albums.artist,
      album: ABSENT,
      artworkPath: sql<
        string | null
      >`coalesce(${albums.artworkPath}, ${albums.fallbackArtworkPath})`,
    },
  },
  artist: {
    table: artists,
    filter: undefined,
    fields: { ...NO_CREDITS, title: artists.name, artworkPath: artists.artworkPath },
  },
  playlist: {
    table: playlists,
    filter: undefined,
    fields: { ...NO_CREDITS, title: playlists.name, artworkPath: ABSENT },
  },
};

/** Returns, in id order, the items that are new or differ from their recorded signature. */
export function listChangedItems(
  orm: Orm,
  kind: MediaKind,
  { language, translatedNames, afterId, limit }: ChangedItemOptions,
): Promise<ChangedItem[]> {
  const { table, filter, fields } = SOURCES[kind];
  const textLanguage =
    kind === 'song'
      ? sql`iif(${inArray(tracks.artist, translatedNames)} or ${inArray(tracks.album, translatedNames)}, ${language}, null)`
      : language;
  const signature = sql<string>`json_array(${textLanguage}, ${fields.title}, ${fields.artist}, ${fields.album}, ${fields.artworkPath})`;
  return orm
    .select({ id: table.id, ...fields, signature })
    .from(table)
    .leftJoin(
      indexedSearchItems,
      and(eq(indexedSearchItems.kind, kind), eq(indexedSearchItems.id, table.id)),
    )
    .where(
      and(filter, gt(table.id, afterId), sql`${indexedSearchItems.signature} is not ${signature}`),
    )
    .orderBy(table.id)
    .limit(limit);
}

/** Returns recorded ids that are no longer in the library. */
export async function listStaleItemIds(
  orm: Orm,
  kind: MediaKind,
  limit: number,
): Promise<string[]> {
  const { table, filter } = SOURCES[kind];
  const source = orm
    .select({ id: table.id })
    .from(table)
    .where(and(filter, eq(table.id, indexedSearchItems.id)));
  const rows = await orm
    .select({ id: indexedSearchItems.id })
    .from(indexedSearchItems)
    .where(and(eq(indexedSearchItems.kind, kind), notExists(source)))
    .limit(limit);
  return rows.map(({ id }) => id);
}

export async function hasIndexedItems(orm: Orm): Promise<boolean> {
  return (await orm.select().from(indexedSearchItems).limit(1)).length > 0;
}

export async function recordIndexedItems(
  orm: Orm,
  kind: MediaKind,
  items: ChangedItem[],
): Promise<void> {
  const rows = items.map(({ id, signature }) => ({ kind, id, signature }));
  await upsertRows(orm, indexedSearchItems, rows);
}

export async function deleteIndexedItems(orm: Orm, kind: MediaKind, ids: string[]): Promise<void> {
  await orm
    .delete(indexedSearchItems)
    .where(and(eq(indexedSearchItems.kind, kind), isInList(indexedSearchItems.id, ids)));
}

export async function clearIndexedItems(orm: Orm): Promise<void> {
  await orm.delete(indexedSearchItems);
}
