import type { TranslationKey } from '@/i18n';
import type { DriveConditions } from '../../stand-ins/cloud/simulated-cloud-drive';
import { clickButton, findText, longPressText, openAlbum } from '../library-steps';
import type { Scene, SceneContext } from '../scene';

const ALBUM = 'Winter Sessions 1';
const FIRST_SONG = '01 First Frost';
const ANDROID = { kind: 'chosenDirectory' } as const;

const waitForText = (context: SceneContext, key: TranslationKey) =>
  findText(context, context.translate(key)).waitFor();

const clickText = (context: SceneContext, key: TranslationKey) =>
  findText(context, context.translate(key)).click();

function setConditions({ runInApp }: SceneContext, conditions: Partial<DriveConditions>) {
  return runInApp(async ({ ports, services }, changes) => {
    await ports.cloudDrive.setConditions(changes);
    await services.scan.scanLibrary();
  }, conditions);
}

async function addAlbum(context: SceneContext, conditions: Partial<DriveConditions> = {}) {
  await context.runInApp(async ({ ports, services }) => {
    await ports.otherDevice.addAlbum();
    await services.scan.scanLibrary();
  });
  await setConditions(context, conditions);
  await context.page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

async function copyToCloud(context: SceneContext): Promise<void> {
  await clickText(context, 'settings.storage.cloud');
  await clickText(context, 'storageSwitch.review.confirm');
  await waitForText(context, 'storageSwitch.copied.keep');
}

async function reviewSwitchToDevice(context: SceneContext, conditions: Partial<DriveConditions>) {
  await context.runInApp(({ services }) =>
    services.settings.updateSettings({ storageMode: 'cloud' }),
  );
  await addAlbum(context, conditions);
  await clickText(context, 'settings.storage.local');
  await waitForText(context, 'storageSwitch.review.skip');
}

async function deleteOriginals(context: SceneContext): Promise<void> {
  await copyToCloud(context);
  await clickText(context, 'storageSwitch.copied.delete');
  await clickText(context, 'storageSwitch.confirmDeletion.confirm');
}

const createFirstRunScene = (name: string, conditions: Partial<DriveConditions>): Scene => ({
  name: `first-run-${name}`,
  dataPreset: 'freshInstall',
  setUp: (context) => setConditions(context, conditions),
});

const createStorageScene = (name: string, setUp: NonNullable<Scene['setUp']>): Scene => ({
  name,
  path: '/settings',
  async setUp(context) {
    await clickText(context, 'settings.storage.label');
    await waitForText(context, 'cloud.page.location');
    await setUp(context);
  },
});

export const scenes: Scene[] = [
  createFirstRunScene('signed-out', { availability: 'signedOut' }),
  createFirstRunScene('android', { ...ANDROID, availability: 'notChosen' }),
  {
    name: 'album',
    async setUp(context) {
      await addAlbum(context);
      await openAlbum(context, ALBUM);
    },
  },
  {
    name: 'album-downloading',
    async setUp(context) {
      await addAlbum(context, { downloadMode: 'stalled' });
      await openAlbum(context, ALBUM);
      await context.page
        .getByText(context.translate('cloud.download.collection', { count: 4 }))
        .click();
      await findText(context, context.translate('ui.percent', { count: 40 })).waitFor();
    },
  },
  {
    name: 'playing-download',
    dataPreset: 'emptyLibrary',
    async setUp(context) {
      await addAlbum(context, { downloadMode: 'stalled' });
      await findText(context, FIRST_SONG).click();
      await findText(context, context.translate('ui.percent', { count: 40 })).waitFor();
    },
  },
  {
    name: 'download-failed',
    dataPreset: 'emptyLibrary',
    async setUp(context) {
      await addAlbum(context, { downloadMode: 'failing' });
      await longPressText(context, FIRST_SONG);
      await clickText(context, 'cloud.download.action');
      await waitForText(context, 'common.retry');
    },
  },
  {
    name: 'offline',
    dataPreset: 'emptyLibrary',
    async setUp(context) {
      await addAlbum(context);
      await context.runInApp(async ({ ports }) => ports.networkMonitor.setOnline(false));
      await waitForText(context, 'library.downloadState.unavailable');
    },
  },
  {
    name: 'signed-out',
    async setUp(context) {
      await addAlbum(context, { availability: 'signedOut' });
      await waitForText(context, 'cloud.problem.signedOut.title');
    },
  },
  {
    name: 'revoked-empty',
    dataPreset: 'emptyLibrary',
    async setUp(context) {
      await addAlbum(context, { ...ANDROID, availability: 'revoked' });
      await waitForText(context, 'cloud.problem.revoked.title');
    },
  },
  createStorageScene('storage', addAlbum),
  createStorageScene('storage-android', (context) => setConditions(context, ANDROID)),
  createStorageScene('switch-review', (context) => reviewSwitchToDevice(context, {})),
  createStorageScene('switch-signed-out', (context) =>
    reviewSwitchToDevice(context, { availability: 'signedOut' }),
  ),
  createStorageScene('switch-no-space', async (context) => {
    await context.runInApp(async ({ ports }) => {
      ports.fileStorage.getAvailableBytes = async () => 0;
    });
    await reviewSwitchToDevice(context, {});
  }),
  createStorageScene('switch-copying', async (context) => {
    await reviewSwitchToDevice(context, { downloadMode: 'stalled' });
    await context.runInApp(({ ports }) => ports.cloudDrive.setConditions({ downloadMode: 'slow' }));
    await clickText(context, 'storageSwitch.review.confirm');
    const counts = { completed: 1, total: 4 };
    await findText(context, context.translate('storageSwitch.progress.copying', counts)).waitFor();
  }),
  createStorageScene('switch-paused', async (context) => {
    await reviewSwitchToDevice(context, {});
    await context.runInApp(async ({ ports }) => ports.networkMonitor.setOnline(false));
    await clickText(context, 'storageSwitch.review.confirm');
    await waitForText(context, 'storageSwitch.interrupted.offline');
  }),
  createStorageScene('switch-skipped', async (context) => {
    await reviewSwitchToDevice(context, { downloadMode: 'failing' });
    await clickText(context, 'storageSwitch.review.confirm');
    await waitForText(context, 'storageSwitch.copied.noneTitle');
  }),
  createStorageScene('switch-copied', copyToCloud),
  createStorageScene('switch-confirm-deletion', async (context) => {
    await copyToCloud(context);
    await clickButton(context, context.translate('storageSwitch.copied.delete'));
    await waitForText(context, 'storageSwitch.confirmDeletion.confirm');
  }),
  createStorageScene('switch-uploading', async (context) => {
    await setConditions(context, { areUploadsPaused: true });
    await deleteOriginals(context);
    await waitForText(context, 'storageSwitch.uploading.title');
  }),
  createStorageScene('switch-deleted', async (context) => {
    await deleteOriginals(context);
    await waitForText(context, 'storageSwitch.deleted.message');
  }),
  {
    name: 'panel',
    showsPanel: true,
    async setUp({ page }) {
      await page.getByText('Cloud drive', { exact: true }).click();
      await page.getByText('Add from another device').click();
      await page.getByText('Another device added').waitFor();
    },
  },
];
