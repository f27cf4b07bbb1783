import { mkdirSync, readdirSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { writeAudioFile, type AudioFileOptions } from './audio-files';
import { createTemporaryDirectory } from './cleanup';
import { createTestApp } from './create-test-app';

type AudioFiles = Record<string, AudioFileOptions>;

export function writeAudioFiles(directory: string, files: AudioFiles): void {
  for (const [relativePath, options] of Object.entries(files)) {
    writeAudioFile(path.join(directory, relativePath), options);
  }
}

/** Returns a temporary directory, outside any app, that holds `files`. */
export function createSourceDirectory(files: AudioFiles = {}): string {
  const directory = createTemporaryDirectory();
  writeAudioFiles(directory, files);
  return directory;
}

/** Returns the sorted relative paths of all files under `directory`, hidden ones included. */
export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => statSync(path.join(directory, relativePath)).isFile())
    .sort();
}

/** Starts a test app that has indexed `files`, which are keyed by their path in the music directory. */
export async function createLibraryApp(
  files: AudioFiles = {},
  options: Parameters<typeof createTestApp>[0] = {},
) {
  const app = await createTestApp(options);
  const { library, scan, importer } = app.services;
  const getPath = (relativePath: string) => path.join(app.musicDirectory, relativePath);
  const listTracks = (search = '') => library.listTracks({ type: 'all' }, { search });

  await scan.scanLibrary();
  writeAudioFiles(app.musicDirectory, files);
  await scan.scanLibrary();

  function getImportResult() {
    const state = importer.store.getState();
    if (state.status !== 'finished') throw new Error(`Import status=${state.status}`);
    return state.result;
  }

  return {
    ...app,
    ...app.services,
    getPath,
    listTracks,
    listTitles: async (search = '') => (await listTracks(search)).map((track) => track.title),
    listArtworkFiles: () => listFilePaths(path.join(app.dataDirectory, 'artwork')),
    async getTrack(title: string) {
      const track = (await listTracks()).find((candidate) => candidate.title === title);
      if (!track) throw new Error(`No visible track has title=${title}`);
      return track;
    },
    async listPlaylistTitles(id: string) {
      return (await app.services.playlists.listItems(id)).map((item) => item.track.title);
    },
    /** Rewrites a file with a later modification time, as a tag editor does. */
    rewriteFile(relativePath: string, fileOptions: AudioFileOptions) {
      const { atime, mtimeMs } = statSync(getPath(relativePath));
      writeAudioFile(getPath(relativePath), fileOptions);
      utimesSync(getPath(relativePath), atime, new Date(mtimeMs + 5000));
    },
    movePath(sourcePath: string, destinationPath: string) {
      mkdirSync(path.dirname(getPath(destinationPath)), { recursive: true });
      renameSync(getPath(sourcePath), getPath(destinationPath));
    },
    deletePath: (relativePath: string) => rmSync(getPath(relativePath), { recursive: true }),
    async importFiles(directory: string, relativePaths = listFilePaths(directory)) {
      app.ports.filePicker.selectPaths(relativePaths.map((name) => path.join(directory, name)));
      await importer.importPickedFiles();
      return getImportResult();
    },
    async importDirectory(directory: string) {
      app.ports.filePicker.selectPaths([directory]);
      await importer.importPickedDirectory();
      return getImportResult();
    },
  };
}
