import { openNodeLibrary } from '../stand-ins/open-node-library';

/** Runs one scan of `musicDirectory` and returns what the library then shows. */
export async function scanDirectory(musicDirectory: string, dataDirectory: string) {
  const { library, scan, closeLibrary } = await openNodeLibrary({ musicDirectory, dataDirectory });
  try {
    const result = await scan.scanLibrary();
    if (result === null || scan.store.getState().unavailableRoots.length > 0) {
      throw new Error(`Cannot scan musicDirectory=${musicDirectory}`);
    }
    return {
      parsedCount: result.parsedCount,
      albumCount: (await library.getAlbumSummary()).rowCount,
      tracks: await library.listTracks({ type: 'all' }),
    };
  } finally {
    closeLibrary();
  }
}
