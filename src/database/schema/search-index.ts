import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A record of what the system search index holds, so that only changes are sent to it. */
export const indexedSearchItems = sqliteTable(
  'indexedSearchItems',
  {
    kind: text({ enum: ['song', 'album', 'artist', 'playlist'] }).notNull(),
    id: text().notNull(),
    /** The displayed fields, concatenated. */
    signature: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);
