import { act, screen } from '@testing-library/react-native';
import { ALBUM_FILES, createCloudApp, readRoots } from '../../../test/support/cloud-app';
import { renderApp } from '../../../test/support/render-app';
import { pressText } from '../../../test/support/screen-actions';

const LOCAL_ALBUM = { localFiles: ALBUM_FILES };
const CLOUD_ALBUM = { cloudFiles: ALBUM_FILES, settings: { storageMode: 'cloud' } };

async function openStorage(options, conditions = {}, location = '/storage') {
  const app = await createCloudApp(options);
  await app.drive.setConditions(conditions);
  await app.scan.scanLibrary();
  renderApp(app, location);
  return app;
}

async function copyAndSwitch(cardTitle) {
  await pressText(cardTitle);
  await pressText('Copy and switch');
}

test('Settings opens the page, which shows where the music is', async () => {
  await openStorage(CLOUD_ALBUM, {}, '/settings');
  await pressText('Storage');

  expect(await screen.findByText('In the cloud only')).toBeOnTheScreen();
});

test('"Download everything" brings every song to the device', async () => {
  await openStorage(CLOUD_ALBUM);
  await pressText('Download everything');

  expect(await screen.findByText('3 songs downloaded')).toBeOnTheScreen();
});

test('"Keep both" ends a switch with the originals in place', async () => {
  const app = await openStorage(LOCAL_ALBUM);
  await copyAndSwitch('Cloud drive (syncs)');
  await pressText('Keep both');

  await screen.findByRole('radio', { name: /Cloud drive/, checked: true });
  expect(Object.keys(readRoots(app.directory).local)).toHaveLength(3);
});

test('deleting cloud originals takes a confirmation that names the other devices', async () => {
  await openStorage(CLOUD_ALBUM);
  await copyAndSwitch('This device only');
  await pressText('Delete originals…');
  await screen.findByText(/disappear from all your other devices/);
  await pressText('Delete originals');

  expect(await screen.findByText('3 originals deleted')).toBeOnTheScreen();
});

test('deleting local originals waits for the upload', async () => {
  await openStorage(LOCAL_ALBUM, { areUploadsPaused: true });
  await copyAndSwitch('Cloud drive (syncs)');
  await pressText('Delete originals…');
  await pressText('Delete originals');

  expect(await screen.findByText('Uploaded 0 of 3')).toBeOnTheScreen();
});

test('a running copy shows its progress and can be stopped', async () => {
  await openStorage(CLOUD_ALBUM, { downloadMode: 'stalled' });
  await copyAndSwitch('This device only');
  await screen.findByText('Copied 0 of 3');
  await pressText('Stop');

  expect(await screen.findByRole('radio', { name: /Cloud drive/, checked: true })).toBeTruthy();
});

test('without enough space, the copy is disabled and the shortfall is named', async () => {
  const app = await openStorage(LOCAL_ALBUM);
  app.ports.fileStorage.getAvailableBytes = async () => 0;
  await pressText('Cloud drive (syncs)');

  expect(await screen.findByText(/This device needs \d+\sMB more space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy and switch' })).toBeDisabled();
});

test('songs that could not be copied are listed, and can be retried', async () => {
  const app = await openStorage(CLOUD_ALBUM, { downloadMode: 'failing' });
  await copyAndSwitch('This device only');
  await screen.findByText('2.flac');
  await app.drive.setConditions({ downloadMode: 'instant' });
  await pressText('Try again');

  expect(await screen.findByText('3 songs copied')).toBeOnTheScreen();
});

test('signed out, the user can still switch to this device', async () => {
  await openStorage(CLOUD_ALBUM, { availability: 'signedOut' });
  await pressText('This device only');
  await pressText('Switch without copying');

  expect(await screen.findByRole('radio', { name: /This device/, checked: true })).toBeTruthy();
});

test('the library leads to a switch that paused offline', async () => {
  const app = await openStorage(CLOUD_ALBUM, {}, '/');
  act(() => app.ports.networkMonitor.setOnline(false));
  await act(() => app.copyToStorage('local'));
  await pressText('Review');

  expect(await screen.findByText(/carries on when you’re back online/)).toBeOnTheScreen();
});
