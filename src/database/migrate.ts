import type { SqlConnection } from '@/ports/sql-connection';
import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schemaVersion=${schemaVersion}; expected at most ${supportedVersion}`);
  }
}

/**
 * Applies each script past `PRAGMA user_version`, one transaction per script.
 * Rejects without writing if the file is not a database or comes from a newer release.
 */
export async function migrateDatabase(connection: SqlConnection, scripts: string[]): Promise<void> {
  const versionRows = await connection.executeStatement('PRAGMA user_version', []);
  const schemaVersion = Number(versionRows[0]?.[0]);
  if (schemaVersion > scripts.length) throw new NewerDatabaseError(schemaVersion, scripts.length);

  // A migration that rebuilds a table would otherwise cascade deletions into its child tables.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;');
  for (const [offset, script] of scripts.slice(schemaVersion).entries()) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${schemaVersion + offset + 1};`),
    );
  }
  await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA synchronous = NORMAL;');
  // 16 MB. With SQLite's default of 2 MB, joins over 25,000 tracks take 1.6 times as long.
  await connection.executeScript('PRAGMA cache_size = -16000;');
}
