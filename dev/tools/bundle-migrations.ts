// Collects drizzle-kit's SQL files into one JSON array, which Metro and Node both import.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = path.resolve(__dirname, '../../src/database/migrations');
const scripts = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.join(''),
);

writeFileSync(
  path.join(migrationsDirectory, 'scripts.json'),
  `${JSON.stringify(scripts, null, 2)}\n`,
);
