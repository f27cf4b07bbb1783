import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Locator } from 'playwright-core';
import type { TranslationKey } from '@/i18n';
import type { Scene, SceneContext } from '../scene';

const CONCERTO_TITLE = 'Concerto for Glass Bells, Op. 44 No. 1: II. Adagio e molto cantabile';

/** Plays the album of `title` from that song, stops the clock at 40%, and opens `route`. */
async function playSong({ runInApp, page }: SceneContext, title: string, route = '/now-playing') {
  await runInApp(async ({ services: { library, playback }, ports }, songTitle) => {
    // The picture must not depend on how long the capture takes.
    ports.audioEngine.play = () => undefined;
    const track = (await library.listTracks({ type: 'all' })).find(
      (row) => row.title === songTitle,
    )!;
    const trackIds = await library.listTrackIds({ type: 'album', id: track.albumId });
    playback.playContext({
      context: { type: 'album', id: track.albumId, name: track.album },
      trackIds,
      startIndex: trackIds.indexOf(track.id),
    });
    playback.seekTo(track.durationMs * 0.4);
  }, title);
  await page.waitForFunction(
    () => window.previewApp?.services.playback.store.getState().status !== 'loading',
  );
  await runInApp(({ router }, href) => router.navigate(href), route);
}

function pressButton({ page, translate }: SceneContext, key: TranslationKey) {
  return page
    .getByRole('button', { name: translate(key), exact: true })
    .last()
    .click();
}

function waitForText({ page, translate }: SceneContext, key: TranslationKey) {
  return page.getByText(translate(key)).last().waitFor();
}

async function openSignalPath(context: SceneContext, title: string) {
  await playSong(context, title);
  const name = context.translate('sound.path.open', { badge: '' });
  await context.page.getByRole('button', { name }).click();
  await waitForText(context, 'sound.path.subtitle');
}

function connectDac({ runInApp }: SceneContext, isConfirmed: boolean) {
  return runInApp(
    async ({ services, ports }, dopConfirmedRouteIds) => {
      ports.audioRouteMonitor.connectDevice('usbDac');
      await services.settings.updateSettings({ dsdOutput: 'dop', dopConfirmedRouteIds });
    },
    isConfirmed ? ['usbDac'] : [],
  );
}

async function openDopSetup(context: SceneContext) {
  await connectDac(context, false);
  await context.page.getByText(context.translate('sound.dsd.setUp', { name: 'USB DAC' })).click();
  await waitForText(context, 'sound.dop.volumeQuestion');
}

async function openQueue(context: SceneContext) {
  await playSong(context, 'Slack Water', '/queue');
  await context.runInApp(async ({ services: { library, playback } }) => {
    const tracks = await library.listTracks({ type: 'all' });
    const titles = ['Après la pluie', 'Cherry Static'];
    playback.addToQueue(tracks.filter(({ title }) => titles.includes(title)).map(({ id }) => id));
  });
  await waitForText(context, 'player.queue.addedByYou');
}

/** Leaves the pointer pressed, so that the picture shows the gesture in progress. */
async function dragElement(
  { page }: SceneContext,
  element: Locator,
  deltaX: number,
  deltaY: number,
) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 30 });
}

export const scenes: Scene[] = [
  {
    name: 'player-bar',
    setUp: (context) => playSong(context, 'Blue Hour', '/'),
  },
  {
    name: 'now-playing',
    async setUp(context) {
      await playSong(context, 'Blue Hour');
      await pressButton(context, 'player.addFavorite');
      await pressButton(context, 'player.repeat.off');
    },
  },
  {
    name: 'now-playing-long-title',
    async setUp(context) {
      await playSong(context, CONCERTO_TITLE);
      await context.runInApp(({ services: { playback, sleepTimer } }) => {
        playback.pause();
        playback.setShuffle(true);
        playback.setRepeat('one');
        sleepTimer.startCountdown(30);
      });
      await waitForText(context, 'player.equalizer');
    },
  },
  {
    name: 'now-playing-dsd',
    setUp: (context) => playSong(context, 'First Light'),
  },
  {
    name: 'now-playing-error',
    async setUp(context) {
      const relativePath = await context.runInApp(async ({ services }) => {
        const [track] = await services.library.listTracks(
          { type: 'all' },
          { search: 'Fault Line' },
        );
        return track!.relativePath;
      });
      rmSync(path.join(context.musicDirectory, relativePath));
      await playSong(context, 'Fault Line');
      await waitForText(context, 'player.errors.fileNotFound');
    },
  },
  {
    name: 'now-playing-downloading',
    async setUp(context) {
      await playSong(context, 'Après la pluie');
      await context.runInApp(({ services: { playback } }) => {
        playback.store.setState(({ currentTrack }) => ({
          status: 'loading',
          loadPhase: 'loading',
          positionMs: 0,
          currentTrack: { ...currentTrack!, artworkPath: null, downloadState: 'downloading' },
        }));
      });
      await waitForText(context, 'player.downloading');
    },
  },
  { name: 'now-playing-empty', path: '/now-playing' },
  {
    name: 'sleep-timer',
    async setUp(context) {
      await playSong(context, 'Drift');
      await pressButton(context, 'player.sleep.title');
      await context.runInApp(({ services }) => services.sleepTimer.startCountdown(30));
      await waitForText(context, 'player.sleep.turnOff');
    },
  },
  {
    name: 'signal-path',
    async setUp(context) {
      await context.runInApp(({ services, ports }) => {
        ports.audioRouteMonitor.connectDevice('usbDac');
        services.equalizer.selectPreset('warm');
      });
      await openSignalPath(context, 'Après la pluie');
    },
  },
  {
    name: 'signal-path-dsd',
    async setUp(context) {
      await connectDac(context, false);
      await context.runInApp(({ services }) =>
        services.settings.updateSettings({ rgPreampDb: -3 }),
      );
      await openSignalPath(context, 'First Light');
    },
  },
  {
    name: 'signal-path-dop',
    async setUp(context) {
      await connectDac(context, true);
      await openSignalPath(context, 'First Light');
    },
  },
  {
    name: 'signal-path-bluetooth',
    async setUp(context) {
      await context.runInApp(({ ports }) => ports.audioRouteMonitor.connectDevice('bluetooth'));
      await openSignalPath(context, 'Après la pluie');
    },
  },
  { name: 'queue', setUp: openQueue },
  {
    name: 'queue-dragging',
    async setUp(context) {
      await openQueue(context);
      await dragElement(context, context.page.getByTestId(/^drag-handle-The Pilot Boat/), 0, -150);
    },
  },
  {
    name: 'queue-swiping',
    async setUp(context) {
      await openQueue(context);
      await dragElement(context, context.page.getByText('The Pilot Boat').last(), -80, 0);
    },
  },
  {
    name: 'queue-cleared',
    async setUp(context) {
      await openQueue(context);
      await pressButton(context, 'player.queue.clear');
      await waitForText(context, 'player.queue.nothingNext');
    },
  },
  {
    name: 'queue-repeat',
    async setUp(context) {
      await playSong(context, CONCERTO_TITLE, '/queue');
      await context.runInApp(({ services }) => services.playback.setRepeat('all'));
      await waitForText(context, 'player.queue.repeatsAll');
    },
  },
  { name: 'queue-empty', path: '/queue' },
  { name: 'sound-settings', path: '/settings', setUp: (context) => connectDac(context, true) },
  { name: 'dop-volume', path: '/settings', setUp: openDopSetup },
  {
    name: 'dop-keep-pcm',
    path: '/settings',
    async setUp(context) {
      await openDopSetup(context);
      await pressButton(context, 'sound.dop.hasNoVolumeControl');
    },
  },
  {
    name: 'dop-test',
    path: '/settings',
    async setUp(context) {
      await openDopSetup(context);
      await pressButton(context, 'sound.dop.hasVolumeControl');
    },
  },
  {
    name: 'dop-result',
    path: '/settings',
    async setUp(context) {
      await openDopSetup(context);
      await pressButton(context, 'sound.dop.hasVolumeControl');
      await pressButton(context, 'sound.dop.playTest');
      await waitForText(context, 'sound.dop.resultTitle');
    },
  },
];
