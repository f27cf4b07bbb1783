import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tracks } from './tracks';

export const queueItems = sqliteTable(
  'queueItems',
  {
    /** Play order. Positions are sparse, so an edit does not renumber the other rows. */
    position: integer().primaryKey(),
    id: integer().notNull(),
    trackId: text()
      .notNull()
      .references(() => tracks.id, { onUpdate: 'cascade', onDelete: 'cascade' }),
    source: text({ enum: ['user', 'context'] }).notNull(),
    unshuffledIndex: integer().notNull(),
  },
  (table) => [index('queueItemsByTrackId').on(table.trackId)],
);
