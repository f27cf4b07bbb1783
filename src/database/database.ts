import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createEventEmitter } from '@/lib/event-emitter';
import { createTaskQueue } from '@/lib/task-queue';
import type { SqlConnection } from '@/ports/sql-connection';
import type { EventSource } from '@/ports/subscription';
import { migrateDatabase } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { runInTransaction } from './transaction';

export type Orm = SqliteRemoteDatabase;

/** A group of stored data. A write names the topics that it changes, and readers of those refresh. */
export type DataTopic =
  'library' | 'favorites' | 'playCounts' | 'playlists' | 'queue' | 'equalizer' | 'artistInfo';

export interface Database extends EventSource<DataTopic[]> {
  /** For reads only: a write outside `runTransaction` could join another caller's transaction. */
  orm: Orm;
  openDatabase(): Promise<void>;
  /** Runs `task` atomically, after every earlier transaction. Calls must not nest. */
  runTransaction<Result>(topics: DataTopic[], task: (orm: Orm) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const changes = createEventEmitter<DataTopic[]>();
  const enqueueTask = createTaskQueue();
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For `get`, Drizzle expects the single row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  return {
    orm,
    subscribe: changes.subscribe,
    openDatabase: () => enqueueTask(() => migrateDatabase(connection, migrationScripts)),
    async runTransaction(topics, task) {
      try {
        return await enqueueTask(() => runInTransaction(connection, () => task(orm)));
      } finally {
        // Also after a rollback: reads share the connection and may have seen uncommitted rows.
        changes.emitEvent(topics);
      }
    },
  };
}
