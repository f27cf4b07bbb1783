import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  ALBUM_CONTEXT,
  createPlaybackApp,
  getPlayback,
  getSongPath,
  getToast,
  getTrackIds,
  listQueueTitles,
  playSongs,
  renderAudibleTitle,
  renderAudio,
  waitForPreload,
  waitForStatus,
} from '../support/playback-app';

const TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];

const getItemId = (app, index) => getPlayback(app).queue.items[index].id;

async function renderFollowingTitle(app) {
  await waitForPreload(app);
  await renderAudio(app, 10_000);
  return renderAudibleTitle(app);
}

test('shuffle on, then off keeps every entry in its original order', async () => {
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, TITLES, 2);

  app.services.playback.setShuffle(true);
  app.services.playback.setShuffle(false);

  expect(listQueueTitles(app)).toEqual(TITLES);
  expect(await renderFollowingTitle(app)).toBe('D');
});

test('the current track continues when shuffle changes', async () => {
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, TITLES, 2);
  await renderAudio(app, 2000);

  app.services.playback.setShuffle(true);

  expect(await renderAudibleTitle(app)).toBe('C');
  expect(getPlayback(app).positionMs).toBeGreaterThan(1500);
});

test('Play on an album after an earlier Shuffle plays it in order', async () => {
  const app = await createPlaybackApp(TITLES);
  const trackIds = getTrackIds(app, TITLES);
  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds, shuffle: true });

  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds });

  expect(listQueueTitles(app)).toEqual(TITLES);
  expect(getPlayback(app).queue).toMatchObject({ currentIndex: 0, isShuffled: false });
});

test('Play next while shuffled plays next, and shuffle stays on', async () => {
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, ['A', 'B', 'C', 'D']);
  app.services.playback.setShuffle(true);
  await waitForPreload(app);

  app.services.playback.playNext(getTrackIds(app, ['F']));

  expect(await renderFollowingTitle(app)).toBe('F');
  expect(getPlayback(app).queue.isShuffled).toBe(true);
});

test('a new context keeps the songs that the user added', async () => {
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, ['A', 'B']);
  app.services.playback.addToQueue(getTrackIds(app, ['F']));

  await playSongs(app, ['C', 'D']);

  expect(listQueueTitles(app)).toEqual(['C', 'F', 'D']);
});

test('adding to an empty queue starts playback', async () => {
  const app = await createPlaybackApp();

  app.services.playback.addToQueue(getTrackIds(app, ['B']));

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('B');
});

test('the preloaded track follows a move', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C']);
  await waitForPreload(app);

  app.services.playback.moveQueueItem({
    itemId: getItemId(app, 2),
    afterItemId: getItemId(app, 0),
    source: 'context',
  });

  expect(await renderFollowingTitle(app)).toBe('C');
});

test('the preloaded track does not play after the queue is cleared', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B']);
  await waitForPreload(app);

  app.services.playback.clearQueue();

  expect((await app.output.pullUntilSilent()).frameCount).toBe(10 * 8000);
});

test('a track that is queued twice has two independent entries', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  app.services.playback.addToQueue(getTrackIds(app, ['B', 'C', 'B']));

  app.services.playback.removeQueueItem(getItemId(app, 1));

  expect(listQueueTitles(app)).toEqual(['A', 'C', 'B']);
});

describe('the successor plays when', () => {
  const removals = {
    'the current entry is removed': (app) =>
      app.services.playback.removeQueueItem(getItemId(app, 0)),
    'the current song is removed from the library': (app) =>
      app.services.library.removeTracks([app.tracks.A.id]),
    'the current file is deleted in the app': (app) =>
      app.services.library.deleteTrackFiles([app.tracks.A.id]),
    'a scan finds the current file gone': (app) => {
      rmSync(getSongPath(app, 'A'));
      return app.services.scan.scanLibrary();
    },
  };

  test.each(Object.keys(removals))('%s', async (removalName) => {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B']);

    await removals[removalName](app);

    await waitForStatus(app, 'playing');
    expect(await renderAudibleTitle(app)).toBe('B');
  });
});

test('removing the only entry leaves playback idle and closes the output', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);

  app.services.playback.removeQueueItem(getItemId(app, 0));

  expect(getPlayback(app)).toMatchObject({ status: 'idle', currentTrack: null });
  expect(await renderAudibleTitle(app)).toBeNull();
});

test('an entry follows its file to another directory', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C']);
  renameSync(getSongPath(app, 'C'), path.join(app.musicDirectory, 'Renamed.wav'));
  await app.services.scan.scanLibrary();

  app.services.playback.skipToItem(getItemId(app, 2));

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('C');
});

describe('while the storage root is temporarily empty', () => {
  async function createAppWithEmptyRoot() {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B', 'C']);
    for (const title of ['A', 'B', 'C']) rmSync(getSongPath(app, title));
    await app.services.scan.scanLibrary();
    return app;
  }

  test('the queue keeps its entries', async () => {
    const app = await createAppWithEmptyRoot();

    expect(listQueueTitles(app)).toEqual(['A', 'B', 'C']);
  });

  test('a skip says that the files are unavailable, and stops', async () => {
    const app = await createAppWithEmptyRoot();

    app.services.playback.skipToNext();

    await waitForStatus(app, 'paused');
    expect(getToast(app).message).toMatch(/their files aren’t available/);
  });
});

describe('Undo', () => {
  test('puts a removed entry back in its position', async () => {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B', 'C']);
    app.services.playback.removeQueueItem(getItemId(app, 1));

    getToast(app).action.onPress();

    expect(listQueueTitles(app)).toEqual(['A', 'B', 'C']);
  });

  test('restores a cleared queue around the current track', async () => {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B', 'C'], 1);
    app.services.playback.clearQueue();

    getToast(app).action.onPress();

    expect(listQueueTitles(app)).toEqual(['A', 'B', 'C']);
    expect(await renderFollowingTitle(app)).toBe('C');
  });

  test('is withdrawn by the next edit', async () => {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B', 'C']);
    app.services.playback.clearQueue();

    app.services.playback.playNext(getTrackIds(app, ['C']));

    expect(getToast(app)).toBeNull();
  });
});
