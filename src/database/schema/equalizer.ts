import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's presets. The built-in ones are code, and the active one is in key-value storage. */
export const eqPresets = sqliteTable('eqPresets', {
  id: text().primaryKey(),
  name: text().notNull(),
  mode: text({ enum: ['graphic', 'parametric', 'curve'] }).notNull(),
  preampDb: real().notNull(),
  /** Ascending in order of creation. */
  position: integer().notNull(),
});

export const eqBands = sqliteTable(
  'eqBands',
  {
    presetId: text()
      .notNull()
      .references(() => eqPresets.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    type: text({ enum: ['peak', 'lowShelf', 'highShelf'] }).notNull(),
    freqHz: real().notNull(),
    gainDb: real().notNull(),
    q: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.presetId, table.position] })],
);
