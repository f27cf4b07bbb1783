import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tracks } from './tracks';

/** Derived from the visible tracks. */
export const artists = sqliteTable(
  'artists',
  {
    /** Hash of the folded name. */
    id: text().primaryKey(),
    name: text().notNull(),
    trackCount: integer().notNull(),
    albumCount: integer().notNull(),
    /** The artwork of one of the artist's tracks. */
    artworkPath: text(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('artistsBySortKey').on(table.sortKey, table.id)],
);

/** One row for each artist and album artist of a track. */
export const trackArtists = sqliteTable(
  'trackArtists',
  {
    trackId: text()
      .notNull()
      .references(() => tracks.id, { onUpdate: 'cascade', onDelete: 'cascade' }),
    artistId: text().notNull(),
    /** The spelling in this track's tags. */
    name: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.trackId, table.artistId] }),
    index('trackArtistsByArtistId').on(table.artistId),
  ],
);
