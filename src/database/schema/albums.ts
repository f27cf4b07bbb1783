import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AudioCodec } from '../../ports/media-probe';
import { TRACK_FORMATS } from './tracks';

/** Derived from the visible tracks, except for `fallbackArtworkPath`. */
export const albums = sqliteTable(
  'albums',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    artist: text().notNull(),
    /** `null` for a compilation without an album artist. */
    artistId: text(),
    year: integer(),
    genre: text(),
    trackCount: integer().notNull(),
    discCount: integer().notNull(),
    durationMs: integer().notNull(),
    // The audio properties are those of the first track.
    format: text({ enum: TRACK_FORMATS }).notNull(),
    codec: text().$type<AudioCodec>(),
    sampleRate: integer().notNull(),
    bitDepth: integer(),
    dsdRate: integer(),
    artworkPath: text(),
    /** A downloaded cover, shown only while `artworkPath` is `null`. */
    fallbackArtworkPath: text(),
    albumKey: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('albumsBySortKey').on(table.sortKey, table.id),
    index('albumsByAlbumKey').on(table.albumKey),
  ],
);
