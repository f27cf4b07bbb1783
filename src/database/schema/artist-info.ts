import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ArtistSourceName } from '../../ports/artist-source';

export const artistInfo = sqliteTable('artistInfo', {
  /** The folded name. */
  artistName: text().primaryKey(),
  source: text().$type<ArtistSourceName>().notNull(),
  sourceId: text().notNull(),
  pageUrl: text().notNull(),
  bio: text(),
  imageUrl: text(),
  /** Relative to the data directory. */
  localImagePath: text(),
  imageSizeBytes: integer().notNull(),
  /** Milliseconds since the Unix epoch. */
  fetchedAt: integer().notNull(),
  userOverride: integer({ mode: 'boolean' }).notNull(),
});

/** One row for each album whose cover was requested, found or not, so that it is not requested again. */
export const coverLookups = sqliteTable(
  'coverLookups',
  {
    albumId: text().primaryKey(),
    artistName: text().notNull(),
    /** 0 if the source had no cover. */
    imageSizeBytes: integer().notNull(),
    fetchedAt: integer().notNull(),
  },
  (table) => [index('coverLookupsByArtistName').on(table.artistName)],
);
