import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AudioCodec } from '../../ports/media-probe';

export const TRACK_FORMATS = ['flac', 'wav', 'm4a', 'mp3', 'opus', 'ogg', 'dsf', 'dff'] as const;

/** A query must repeat these literal terms for SQLite to use the partial index. */
export const isVisible = sql`isRemoved = 0 and isMissing = 0`;

/** Times are milliseconds since the Unix epoch. */
export const tracks = sqliteTable(
  'tracks',
  {
    /** Hash of `relativePath` and `sizeBytes`. It is updated when the file is moved or retagged. */
    id: text().primaryKey(),
    storage: text({ enum: ['local', 'cloud'] }).notNull(),
    relativePath: text().notNull(),
    sizeBytes: integer().notNull(),
    downloadState: text({ enum: ['local', 'cloudOnly', 'downloading', 'error'] }).notNull(),
    format: text({ enum: TRACK_FORMATS }).notNull(),
    /** `null`, with `durationMs` and `sampleRate` 0, if the audio is unreadable or was never opened. */
    codec: text().$type<AudioCodec>(),
    durationMs: integer().notNull(),
    sampleRate: integer().notNull(),
    bitDepth: integer(),
    dsdRate: integer(),
    channelCount: integer(),
    title: text().notNull(),
    /** Display text. `trackArtists` holds each artist separately. */
    artist: text().notNull(),
    albumArtist: text(),
    album: text().notNull(),
    trackNo: integer(),
    discNo: integer(),
    year: integer(),
    genre: text(),
    rgTrackGainDb: real(),
    rgTrackPeak: real(),
    rgAlbumGainDb: real(),
    rgAlbumPeak: real(),
    /** Relative to the data directory. */
    artworkPath: text(),
    isFavorite: integer({ mode: 'boolean' }).notNull().default(false),
    addedAt: integer().notNull(),
    playCount: integer().notNull().default(0),
    lastPlayedAt: integer(),
    /** The first artist. */
    artistId: text().notNull(),
    albumId: text().notNull(),

    /** The user removed the track. The row remains so that a scan does not add the file again. */
    isRemoved: integer({ mode: 'boolean' }).notNull().default(false),
    /** The last scan did not find the file. The row remains so that its user data can return. */
    isMissing: integer({ mode: 'boolean' }).notNull().default(false),
    /** Modification time of the file when it was last read; `null` if it never was. */
    modifiedAt: integer(),
    /** Identifies the directory's cover file (`''`: none). `null` if the picture is embedded. */
    coverSignature: text(),
    /** Tracks with equal keys are candidates for one album. */
    albumKey: text().notNull(),
    albumArtistId: text(),
    /** Orders an album by disc, track number and file name. */
    albumOrderKey: text().notNull(),
    isCompilation: integer({ mode: 'boolean' }).notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    // Covers search, counts and sections, so that they never read the wide table rows.
    index('tracksBySortKey')
      .on(table.sortKey, table.id, table.searchText, table.durationMs, table.isFavorite)
      .where(isVisible),
    index('tracksByAlbumId').on(table.albumId),
    index('tracksByAlbumKey').on(table.albumKey),
  ],
);
