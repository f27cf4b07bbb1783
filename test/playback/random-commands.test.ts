import fc from 'fast-check';
import {
  createPlaybackApp,
  getPlayback,
  getTrackIds,
  listQueueTitles,
  playSongs,
  renderAudibleTitle,
  waitForStatus,
} from '../support/playback-app';

const TITLES = ['A', 'B', 'C', 'D'];

const pickItemId = (app, number) => {
  const { items } = getPlayback(app).queue;
  return items[number % items.length]?.id;
};

const COMMANDS = {
  togglePlayback: (app) => app.services.playback.togglePlayback(),
  skipToNext: (app) => app.services.playback.skipToNext(),
  skipToPrevious: (app) => app.services.playback.skipToPrevious(),
  skipToItem: (app, number) => app.services.playback.skipToItem(pickItemId(app, number)),
  seekTo: (app, number) => app.services.playback.seekTo(number),
  playNext: (app, number) => app.services.playback.playNext(getTrackIds(app, [TITLES[number % 4]])),
  removeItem: (app, number) => app.services.playback.removeQueueItem(pickItemId(app, number)),
  setRepeat: (app, number) => app.services.playback.setRepeat(['off', 'all', 'one'][number % 3]),
  interrupt: (app) => app.ports.mediaSession.beginInterruption(),
  changeRoute: (app) => app.ports.audioRouteMonitor.connectDevice('speaker'),
  // Unlike a pull, a device callback leaves its events undelivered, so they race the next command.
  renderFrames: (app, number) => app.output.renderFrames(number * 8),
  yieldToEvents: () => new Promise(setImmediate),
  waitForEngine: (app) => app.output.waitUntilIdle(),
};

test('after any commands, the real engine plays the queue’s current item', async () => {
  const app = await createPlaybackApp(TITLES.map((title) => ({ title, durationMs: 1000 })));
  const { playback } = app.services;
  const command = fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(1100));

  const property = fc.asyncProperty(
    fc.array(command, { maxLength: 30, size: 'max' }),
    async (steps) => {
      await playSongs(app, TITLES);
      for (const [commandName, number] of steps) await COMMANDS[commandName](app, number);
      await app.output.waitUntilIdle();
      fc.pre(getPlayback(app).status !== 'idle');

      playback.seekTo(0);
      playback.play();
      await waitForStatus(app, 'playing');

      const currentTitle = listQueueTitles(app)[getPlayback(app).queue.currentIndex];
      expect(await renderAudibleTitle(app)).toBe(currentTitle);
      expect(getPlayback(app).currentTrack.title).toBe(currentTitle);
    },
  );
  await fc.assert(property, { seed: 20_270_110, numRuns: 100, endOnFailure: true });
});
