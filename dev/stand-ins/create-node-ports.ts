import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createHostEngine } from '../engine/host-engine';
import { createSimulatedCloudDrive } from './cloud/simulated-cloud-drive';
import { createNodeFileStorage } from './node-file-storage';
import { createNodeImageDownloader } from './node-image-downloader';
import { createNodeKeyValueStorage } from './node-key-value-storage';
import { createNodeSqlConnection } from './node-sql-connection';

export type NodePorts = ReturnType<typeof createNodePorts>['ports'];

interface NodePortOptions {
  /** The URI at which an image view can load `directory`'s `data` subdirectory. */
  dataDirectoryUri?: string;
}

/** The ports that need Node. `directory` holds `music` (the local root), `cloud` and `data`. */
export function createNodePorts(directory: string, options: NodePortOptions = {}) {
  const musicDirectory = path.join(directory, 'music');
  const dataDirectory = path.join(directory, 'data');
  mkdirSync(musicDirectory, { recursive: true });
  mkdirSync(dataDirectory, { recursive: true });

  const engine = createHostEngine();
  const sqlConnection = createNodeSqlConnection(path.join(dataDirectory, 'library.db'));

  return {
    ports: {
      audioEngine: engine.audioEngine,
      cloudDrive: createSimulatedCloudDrive(path.join(directory, 'cloud')),
      fileStorage: createNodeFileStorage({ musicDirectory, dataDirectory, ...options }),
      imageDownloader: createNodeImageDownloader(),
      keyValueStorage: createNodeKeyValueStorage(path.join(directory, 'preferences')),
      mediaProbe: engine.mediaProbe,
      secretStorage: createNodeKeyValueStorage(path.join(directory, 'secrets')),
      sqlConnection,
    },
    audioOutput: engine.output,
    musicDirectory,
    dataDirectory,
    async dispose(): Promise<void> {
      await engine.dispose();
      sqlConnection.closeConnection();
    },
  };
}
