import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createTaskQueue } from '@/lib/task-queue';
import type { SqlConnection, SqlValue } from '@/ports/sql-connection';

const DATABASE_FILE_NAME = 'library.db';

export function createPhoneSqlConnection(directoryUri: string): SqlConnection {
  // A statement takes several native calls; a write between them could change its rows.
  const enqueueTask = createTaskQueue();
  let database: SQLiteDatabase | undefined;
  const getDatabase = async () =>
    (database ??= await openDatabaseAsync(DATABASE_FILE_NAME, {}, directoryUri));

  return {
    executeScript: (sql) => enqueueTask(async () => (await getDatabase()).execAsync(sql)),
    executeStatement: (sql, parameters) =>
      enqueueTask(async () => {
        const statement = await (await getDatabase()).prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      }),
  };
}
