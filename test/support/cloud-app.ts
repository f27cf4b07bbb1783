import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAudioFile, type AudioFileOptions } from './audio-files';
import type { createTestApp } from './create-test-app';
import { createLibraryApp, listFilePaths } from './library-app';

interface CloudAppOptions extends NonNullable<Parameters<typeof createTestApp>[0]> {
  /** Audio files by relative path. The cloud files start as cloud-only. */
  localFiles?: Record<string, AudioFileOptions>;
  cloudFiles?: Record<string, AudioFileOptions>;
}

/** Until they are downloaded, these songs are titled `1`, `2` and `3`, after their files. */
export const ALBUM_FILES = {
  'Blue/1.flac': { title: 'One', artist: 'Ann', album: 'Blue', trackNo: 1 },
  'Blue/2.flac': { title: 'Two', artist: 'Ann', album: 'Blue', trackNo: 2 },
  'Blue/3.flac': { title: 'Three', artist: 'Ann', album: 'Blue', trackNo: 3 },
};

function readFiles(directory: string): Record<string, string> {
  const relativePaths = existsSync(directory) ? listFilePaths(directory) : [];
  return Object.fromEntries(
    relativePaths.map((name) => [name, readFileSync(path.join(directory, name), 'base64')]),
  );
}

/** Returns the content of each root's files by relative path, from an app's `directory`. */
export function readRoots(directory: string) {
  return {
    local: readFiles(path.join(directory, 'music')),
    cloud: {
      ...readFiles(path.join(directory, 'cloud/remote')),
      ...readFiles(path.join(directory, 'cloud/device')),
    },
  };
}

export async function createCloudApp(options: CloudAppOptions = {}) {
  const { localFiles = {}, cloudFiles = {}, ...appOptions } = options;
  const app = await createLibraryApp(localFiles, appOptions);
  const drive = app.ports.cloudDrive;
  const addCloudFile = (relativePath: string, fileOptions: AudioFileOptions) =>
    drive.addRemoteFile(relativePath, createAudioFile('flac', fileOptions));
  for (const [relativePath, file] of Object.entries(cloudFiles)) {
    await addCloudFile(relativePath, file);
  }
  await app.scan.scanLibrary();
  const listTrackIds = () => app.library.listTrackIds({ type: 'all' });

  return {
    ...app,
    drive,
    addCloudFile,
    listTrackIds,
    listDownloadStates: async () => (await app.listTracks()).map((track) => track.downloadState),
    getSwitchState: () => app.storageSwitch.store.getState(),
    getStorageMode: () => app.settings.store.getState().storageMode,
    async downloadAllTracks() {
      await app.cloud.downloadTracks(await listTrackIds());
      await app.scan.scanLibrary();
    },
    async playAllTracks() {
      const context = { type: 'all', id: null, name: null } as const;
      app.playback.playContext({ context, trackIds: await listTrackIds() });
    },
    async copyToStorage(target: 'local' | 'cloud') {
      await app.storageSwitch.reviewSwitch(target);
      await app.storageSwitch.copyFiles();
    },
  };
}
