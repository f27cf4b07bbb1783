import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createDatabase } from '@/database/database';
import type { SqlConnection } from '@/ports/sql-connection';
import { createLibraryServices } from '@/services/library/create-library-services';
import { createHostMediaProbe } from '../engine/host-media-probe';
import { createNodeFilePicker } from './node-file-picker';
import { createNodeFileStorage } from './node-file-storage';
import { createNodeSqlConnection } from './node-sql-connection';
import { createSimulatedDevice } from './simulated-device';

interface NodeLibraryOptions {
  musicDirectory: string;
  dataDirectory: string;
  wrapConnection?: (connection: SqlConnection) => SqlConnection;
}

/** Opens the production library services alone, for tools and benchmarks. It starts no scan. */
export async function openNodeLibrary({
  musicDirectory,
  dataDirectory,
  wrapConnection = (connection) => connection,
}: NodeLibraryOptions) {
  mkdirSync(dataDirectory, { recursive: true });
  const connection = createNodeSqlConnection(path.join(dataDirectory, 'library.db'));
  const database = createDatabase(wrapConnection(connection));
  await database.openDatabase();
  const services = createLibraryServices({
    database,
    device: createSimulatedDevice(['en']),
    filePicker: createNodeFilePicker(),
    fileStorage: createNodeFileStorage({ musicDirectory, dataDirectory }),
    mediaProbe: createHostMediaProbe(),
    settings: { store: { getState: () => ({ storageMode: 'local' }) } },
  });
  await services.library.start();
  return { ...services, database, closeLibrary: connection.closeConnection };
}
