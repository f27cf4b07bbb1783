import { cpSync } from 'node:fs';
import { createPicture, writeFileWithParents } from '../support/audio-files';
import { createTemporaryDirectory } from '../support/cleanup';
import { createCloudApp, readRoots } from '../support/cloud-app';
import { waitUntil } from '../support/wait-until';

const FILES = { 'Blue/1.flac': { title: 'One' }, 'Red/2.flac': { title: 'Two' } };
const TIMEOUT_MS = 180_000;

/** Every port method through which a switch reads or changes a root, or stores its own state. */
const STEP_METHODS = {
  cloudDrive: ['getStatus', 'listFiles', 'isDownloaded', 'downloadFile', 'deleteFile'],
  fileStorage: ['listDirectory', 'getAvailableBytes', 'createDirectory', 'copyFile', 'deleteFile'],
  keyValueStorage: ['setItem'],
  mediaProbe: ['computeFileDigest'],
};

function copyDirectory(directory) {
  const copy = createTemporaryDirectory();
  cpSync(directory, copy, { recursive: true, preserveTimestamps: true });
  return copy;
}

/** Returns the directory of a stopped app whose music and user data are in the other root. */
async function createInitialState(target) {
  const app = await createCloudApp(
    target === 'cloud'
      ? { localFiles: FILES }
      : { cloudFiles: FILES, settings: { storageMode: 'cloud' } },
  );
  if (target === 'cloud') writeFileWithParents(app.getPath('Blue/cover.png'), createPicture(1));
  else await app.drive.addRemoteFile('Blue/cover.png', createPicture(1));
  const trackIds = (await app.listTrackIds()).reverse();
  const playlist = await app.playlists.createPlaylist('Road', trackIds);
  for (const trackId of trackIds) {
    await app.library.setFavorite(trackId, true);
    await app.library.recordPlay(trackId);
  }
  await app.stopApp();
  const { local, cloud } = readRoots(app.directory);
  return { directory: app.directory, files: { ...local, ...cloud }, trackIds, playlist };
}

/** Runs `runStep(callOriginal)` in place of each of `methods`, one call at a time. */
function interceptSteps(app, methods, runStep) {
  let lastStep = Promise.resolve();
  for (const [portName, methodNames] of Object.entries(methods)) {
    const port = app.ports[portName];
    for (const methodName of methodNames) {
      const original = port[methodName];
      port[methodName] = (...parameters) => {
        const step = lastStep.then(() => runStep(() => original(...parameters)));
        lastStep = step.catch(() => undefined);
        return step;
      };
    }
  }
}

/** Acts as a user who wants all the music in `target`, from whatever state the switch is in. */
async function finishSwitch(app, target) {
  const { storageSwitch } = app;
  const getStatus = () => app.getSwitchState().status;
  await waitUntil(() => !['copying', 'uploading', 'deleting'].includes(getStatus()));
  await storageSwitch.resumeSwitch();
  if (getStatus() === 'deleted') await storageSwitch.closeSwitch();
  await storageSwitch.reviewSwitch(target);
  await storageSwitch.copyFiles();
  await storageSwitch.deleteOriginals();
}

function expectEveryFile(directory, initialState) {
  const { local, cloud } = readRoots(directory);
  for (const [relativePath, content] of Object.entries(initialState.files)) {
    expect([local[relativePath], cloud[relativePath]], relativePath).toContain(content);
  }
}

async function expectUserData(app, { playlist, trackIds }) {
  await app.scan.scanLibrary();
  expect(await app.playlists.listItems(playlist.id)).toMatchObject(
    trackIds.map((id) => ({ track: { id, isFavorite: true, playCount: 1 } })),
  );
  expect(await app.listTrackIds()).toHaveLength(trackIds.length);
}

async function expectRecovery(app, target, initialState) {
  expectEveryFile(app.directory, initialState);
  await expectUserData(app, initialState);
  await finishSwitch(app, target);

  expectEveryFile(app.directory, initialState);
  await expectUserData(app, initialState);
  expect(Object.keys(readRoots(app.directory)[target])).toEqual(
    expect.arrayContaining(Object.keys(FILES)),
  );
  expect(app.getStorageMode()).toBe(target);
  await app.stopApp();
}

describe.each(['cloud', 'local'])('a switch to %s storage', (target) => {
  test(
    'survives a kill before every write',
    async () => {
      const initialState = await createInitialState(target);
      const app = await createCloudApp({ directory: initialState.directory });
      const crashDirectories = [];
      const writeMethods = {
        cloudDrive: ['downloadFile', 'deleteFile'],
        fileStorage: ['createDirectory', 'copyFile', 'deleteFile'],
        keyValueStorage: ['setItem'],
        // The states with an unverified copy, and with an open transaction.
        mediaProbe: ['computeFileDigest'],
        sqlConnection: ['executeScript'],
      };
      interceptSteps(app, writeMethods, (callOriginal) => {
        crashDirectories.push(copyDirectory(app.directory));
        return callOriginal();
      });
      await finishSwitch(app, target);
      await app.stopApp();

      expect(readRoots(app.directory)[target === 'cloud' ? 'local' : 'cloud']).toEqual({});
      for (const directory of [...crashDirectories, app.directory]) {
        expectEveryFile(directory, initialState);
        await expectRecovery(await createCloudApp({ directory }), target, initialState);
      }
    },
    TIMEOUT_MS,
  );

  test(
    'survives a failure of every step',
    async () => {
      const initialState = await createInitialState(target);
      const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
      let failingIndex = 0;
      for (let hasFailed = true; hasFailed; failingIndex++) {
        const app = await createCloudApp({ directory: copyDirectory(initialState.directory) });
        let stepCount = 0;
        let isInjecting = true;
        interceptSteps(app, STEP_METHODS, (callOriginal) => {
          if (isInjecting && stepCount++ === failingIndex) throw new Error('Injected failure');
          return callOriginal();
        });
        await finishSwitch(app, target);
        isInjecting = false;
        hasFailed = stepCount > failingIndex;
        await expectRecovery(app, target, initialState);
      }
      warn.mockRestore();
      expect(failingIndex).toBeGreaterThan(30);
    },
    TIMEOUT_MS,
  );
});
