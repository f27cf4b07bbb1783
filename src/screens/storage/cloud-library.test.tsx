import { act, screen } from '@testing-library/react-native';
import { createAudioFile } from '../../../test/support/audio-files';
import { ALBUM_FILES, createCloudApp } from '../../../test/support/cloud-app';
import { renderApp } from '../../../test/support/render-app';
import {
  longPressText,
  pressRole,
  pressText,
  waitForTextRemoval,
} from '../../../test/support/screen-actions';

const ONE_SONG = { 'Blue/Song.flac': { title: 'Tagged title' } };

async function openSongs(conditions = {}, options = {}) {
  const app = await createCloudApp({ cloudFiles: ONE_SONG, ...options });
  await app.drive.setConditions(conditions);
  await app.scan.scanLibrary();
  renderApp(app);
  return app;
}

describe('the first run', () => {
  const openFirstRun = (conditions) =>
    openSongs(conditions, { cloudFiles: {}, settings: { storageMode: null } });

  test('the cloud card says what syncs, and selects cloud storage', async () => {
    const app = await openFirstRun({});
    await pressText(/In iCloud Drive.*Music files sync; playlists don’t/);
    await screen.findByRole('radio', { name: /Cloud drive/, checked: true });
    await pressText('Next');

    await screen.findByText('No music yet');
    expect(app.getStorageMode()).toBe('cloud');
  });

  test('signed out, the cloud card is disabled and says how to sign in', async () => {
    await openFirstRun({ availability: 'signedOut' });

    const name = /Sign in to the cloud drive in system settings/;
    expect(await screen.findByRole('radio', { name })).toBeDisabled();
  });

  test('on Android, the cloud card asks for a directory', async () => {
    await openFirstRun({ kind: 'chosenDirectory', availability: 'notChosen' });
    await pressText(/Choose a folder that your own sync app keeps up to date/);

    expect(await screen.findByRole('radio', { name: /Synced Music/, checked: true })).toBeTruthy();
  });
});

describe('a cloud song', () => {
  test('appears with a cloud icon when another device adds it', async () => {
    const app = await openSongs({}, { cloudFiles: {} });
    await screen.findByText('No music yet');
    await act(() => app.addCloudFile('New.flac', {}));

    expect(await screen.findByLabelText('In the cloud drive')).toBeOnTheScreen();
  });

  test('shows the progress of a slow download in its row and in the player bar', async () => {
    await openSongs({ downloadMode: 'stalled' });
    await pressText('Song');

    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(await screen.findByText('Downloading… 40%')).toBeOnTheScreen();
  });

  test('offers a retry after a failed download', async () => {
    const app = await openSongs({ downloadMode: 'failing' });
    await longPressText('Song');
    await pressText('Download');
    await screen.findByLabelText('Download failed');
    await app.drive.setConditions({ downloadMode: 'instant' });
    await pressText('Try again');

    expect(await screen.findByText('Tagged title')).toBeOnTheScreen();
  });

  test('reads "Not downloaded" offline', async () => {
    const app = await openSongs();
    await screen.findByText('Song');
    act(() => app.ports.networkMonitor.setOnline(false));

    expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
  });

  test('keeps its title and gets the cloud icon after an eviction', async () => {
    const app = await openSongs();
    await act(app.downloadAllTracks);
    await act(() => app.drive.evictFiles());

    expect(await screen.findByLabelText('In the cloud drive')).toBeOnTheScreen();
    expect(screen.getByText('Tagged title')).toBeOnTheScreen();
  });

  test('shows the newer version after a conflict', async () => {
    const app = await openSongs();
    await act(app.downloadAllTracks);
    const version = createAudioFile('flac', { title: 'Newer title' });
    await act(() => app.drive.addConflict('Blue/Song.flac', version, Date.now() + 60_000));

    expect(await screen.findByText('Newer title')).toBeOnTheScreen();
  });

  test('warns that a deletion affects all devices', async () => {
    await openSongs({}, { settings: { removeLibraryOnly: false } });
    await longPressText('Song');
    await pressText('Remove');
    await pressText('Remove and delete file');

    expect(await screen.findByText(/on all your devices/)).toBeOnTheScreen();
  });
});

describe('an album', () => {
  async function startAlbumDownload(downloadMode) {
    const app = await createCloudApp({ cloudFiles: ALBUM_FILES });
    await app.drive.setConditions({ downloadMode });
    renderApp(app, `/album/${(await app.getTrack('1')).albumId}`);
    await pressText(/^Download 3 songs/);
  }

  test('downloads whole', async () => {
    await startAlbumDownload('instant');

    expect(await screen.findByText('3 songs downloaded')).toBeOnTheScreen();
  });

  test('can be downloaded again after a cancellation', async () => {
    await startAlbumDownload('stalled');
    await screen.findByText('Downloaded 0 of 3');
    await pressRole('button', 'Cancel');

    expect(await screen.findByText(/^Download 3 songs/)).toBeOnTheScreen();
  });
});

describe('an unavailable drive', () => {
  test('a sign-out is explained above the local songs, until the drive returns', async () => {
    const app = await openSongs({ availability: 'signedOut' }, { localFiles: { 'Own.flac': {} } });
    await screen.findByText('Signed out of the cloud drive');
    await act(() => app.drive.setConditions({ availability: 'available' }));

    expect(await screen.findByText('Song')).toBeOnTheScreen();
    await waitForTextRemoval('Signed out of the cloud drive');
  });

  test('a sign-out goes unmentioned if the drive was never used', async () => {
    await openSongs({ availability: 'signedOut' }, { cloudFiles: {} });

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });

  test('a revoked directory is asked for again', async () => {
    await openSongs({ kind: 'chosenDirectory', availability: 'revoked' });
    await pressText('Choose folder');

    expect(await screen.findByText('Song')).toBeOnTheScreen();
  });
});
