import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/support/create-test-app';
import { createPlaybackApp, getPlayback, playSongs } from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import { pressRole, pressText, waitForTexts } from '../../../test/support/screen-actions';
import packageJson from '../../../package.json';

describe('the first run', () => {
  async function openFirstRun(location) {
    const app = await createTestApp({ settings: { storageMode: null } });
    renderApp(app, location);
    return app;
  }

  test('"Next" stores the storage mode and opens the empty library', async () => {
    const { services } = await openFirstRun();
    await pressText('Next');

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
    expect(services.settings.store.getState().storageMode).toBe('local');
  });

  test('changes its language at once', async () => {
    await openFirstRun();
    await pressText('Français');

    expect(await screen.findByText('Suivant')).toBeOnTheScreen();
  });

  test('comes before a linked page', async () => {
    await openFirstRun('/albums');
    expect(await screen.findByText('Next')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('the language applies to the tab bar', async () => {
    renderApp(await createTestApp(), '/settings');
    await pressText('Language');
    await pressText('Français');

    expect(await screen.findByRole('tab', { name: 'Morceaux' })).toBeOnTheScreen();
  });

  test('turning "Remove from library only" off says that files are deleted', async () => {
    renderApp(await createTestApp(), '/settings');
    await pressRole('switch', 'Remove from library only');

    expect(await screen.findByText(/also deletes its file/)).toBeOnTheScreen();
  });

  test('"Rescan library" reports when it has finished', async () => {
    renderApp(await createTestApp(), '/settings');
    await pressText('Rescan library');

    expect(await screen.findByText('Your library is up to date.')).toBeOnTheScreen();
  });
});

describe('Removed songs', () => {
  async function openRemovedSongs() {
    const app = await createPlaybackApp(['Song A', 'Song B']);
    await app.services.library.removeTracks(Object.values(app.tracks).map(({ id }) => id));
    renderApp(app, '/settings');
    await pressText('Removed songs');
  }

  test('"Restore" restores one song', async () => {
    await openRemovedSongs();
    await pressRole('button', 'Restore Song A');

    await waitForTexts(/^Song .$/, ['Song B']);
  });

  test('"Restore all" empties the list', async () => {
    await openRemovedSongs();
    await pressText('Restore all');

    expect(await screen.findByText('Nothing removed')).toBeOnTheScreen();
  });
});

test.each([
  ['the version', `Version ${packageJson.version}`],
  ['the FFmpeg license', 'LGPL-2.1-or-later'],
  ['the Discogs notice', /not affiliated with, sponsored or endorsed by Discogs/],
])('About shows %s', async (_description, expectedText) => {
  renderApp(await createTestApp(), '/about');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a database failure', () => {
  test('a database from a newer version asks for an update', async () => {
    const app = await createTestApp();
    await app.ports.sqlConnection.executeScript('pragma user_version = 999');
    renderApp(await app.restartApp());

    expect(await screen.findByText('Update Clarino')).toBeOnTheScreen();
  });

  test('"Try again" opens the library once the database is readable', async () => {
    const app = await createTestApp({
      replacePorts: ({ sqlConnection }) => ({
        sqlConnection: {
          ...sqlConnection,
          executeScript: jest
            .fn(sqlConnection.executeScript)
            .mockRejectedValueOnce(new Error('Locked')),
        },
      }),
    });
    renderApp(app);
    await screen.findByText('Your library can’t be opened');
    await pressText('Try again');

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  async function crashWhilePlaying() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await createPlaybackApp();
    await playSongs(app, ['A']);
    renderApp(app);
    await screen.findByLabelText('Search songs');
    act(() => app.services.importer.store.setState({ status: 'finished', result: {} }));
    await screen.findByText('This screen stopped working');
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('leaves the music playing', async () => {
    const app = await crashWhilePlaying();
    expect(getPlayback(app).status).toBe('playing');
  });

  test('"Try again" returns to the library', async () => {
    const app = await crashWhilePlaying();
    app.services.importer.dismissResult();
    await pressText('Try again');

    expect(await screen.findByLabelText('Search songs')).toBeOnTheScreen();
  });
});
