import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tracks } from './tracks';

export const playlists = sqliteTable('playlists', {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  pinnedToWidget: integer({ mode: 'boolean' }).notNull().default(false),
  sortKey: text().notNull(),
  searchText: text().notNull(),
});

export const playlistEntries = sqliteTable(
  'playlistEntries',
  {
    id: text().primaryKey(),
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    trackId: text()
      .notNull()
      .references(() => tracks.id, { onUpdate: 'cascade', onDelete: 'cascade' }),
    /** Ascending within a playlist, with gaps. */
    position: integer().notNull(),
  },
  (table) => [
    index('playlistEntriesByPosition').on(table.playlistId, table.position),
    index('playlistEntriesByTrackId').on(table.trackId),
  ],
);
