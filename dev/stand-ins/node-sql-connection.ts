import SqliteDatabase from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '@/ports/sql-connection';

export interface NodeSqlConnection extends SqlConnection {
  closeConnection(): void;
}

export function createNodeSqlConnection(databasePath: string): NodeSqlConnection {
  const database = new SqliteDatabase(databasePath);
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    closeConnection() {
      database.close();
    },
  };
}
