import { createNodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import { migrateDatabase } from './migrate';

const firstScript = "CREATE TABLE songs (title TEXT); INSERT INTO songs VALUES ('First');";

test('applies only the scripts past the stored version', async () => {
  const connection = createNodeSqlConnection(':memory:');
  await migrateDatabase(connection, [firstScript]);
  await migrateDatabase(connection, [firstScript, 'ALTER TABLE songs ADD year INTEGER;']);
  expect(await connection.executeStatement('SELECT * FROM songs', [])).toEqual([['First', null]]);
});

test('rolls a failing script back', async () => {
  const connection = createNodeSqlConnection(':memory:');
  await expect(
    migrateDatabase(connection, [firstScript, 'DELETE FROM songs; NOT SQL;']),
  ).rejects.toThrow();
  expect(await connection.executeStatement('SELECT * FROM songs', [])).toEqual([['First']]);
});
