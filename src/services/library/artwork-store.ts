import type { Database } from '@/database/database';
import { listReferencedArtworkPaths } from '@/database/queries/track-files.queries';
import { joinPath } from '@/lib/relative-paths';
import { createTaskQueue } from '@/lib/task-queue';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';

const ARTWORK_DIRECTORY_NAME = 'artwork';

/** Stores the picture of an audio or image file. Returns its `artworkPath`, or `null` if none. */
export type ExtractArtwork = (sourcePath: string) => Promise<string | null>;

export interface ArtworkStore {
  /**
   * Runs `task`, which must commit the paths that it extracts before it resolves. No clean-up runs
   * meanwhile, since it would see those pictures as unreferenced.
   */
  addArtwork<Result>(task: (extractArtwork: ExtractArtwork) => Promise<Result>): Promise<Result>;
  deleteUnreferencedArtwork(): Promise<void>;
}

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  mediaProbe: MediaProbe;
}

export function createArtworkStore({
  database,
  fileStorage,
  mediaProbe,
}: Dependencies): ArtworkStore {
  const enqueueTask = createTaskQueue();

  async function createArtworkDirectory(): Promise<string> {
    const { dataDirectory } = await fileStorage.getAppDirectories();
    return fileStorage.createDirectory(dataDirectory, ARTWORK_DIRECTORY_NAME);
  }

  return {
    addArtwork: (task) =>
      enqueueTask(async () => {
        const directory = await createArtworkDirectory();
        return task(async (sourcePath) => {
          const name = await mediaProbe.extractArtwork(sourcePath, directory);
          return name === null ? null : joinPath(ARTWORK_DIRECTORY_NAME, name);
        });
      }),

    deleteUnreferencedArtwork: () =>
      enqueueTask(async () => {
        // In a transaction, so that it cannot see a deletion that is then rolled back.
        const referencedPaths = new Set(
          await database.runTransaction([], listReferencedArtworkPaths),
        );
        for (const entry of await fileStorage.listDirectory(await createArtworkDirectory())) {
          const isReferenced = referencedPaths.has(joinPath(ARTWORK_DIRECTORY_NAME, entry.name));
          if (entry.type === 'file' && !isReferenced) await fileStorage.deleteFile(entry.path);
        }
      }),
  };
}
