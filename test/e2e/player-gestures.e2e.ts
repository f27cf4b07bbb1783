import { dragElement } from './drag-element';
import { openPreview, translate } from './open-preview';

const ROW_HEIGHT = 64;

/** Opens `route` with the library paused on its second song, the 36 s "Aurora Lines". */
async function openPlayerScreen(route) {
  const preview = await openPreview('sampleLibrary');
  await preview.runInApp(async ({ services: { library, playback }, router }, href) => {
    const trackIds = await library.listTrackIds({ type: 'all' });
    playback.playContext({
      context: { type: 'all', id: null, name: null },
      trackIds,
      startIndex: 1,
    });
    playback.pause();
    router.push(href);
  }, route);
  return preview;
}

test('dragging the seek bar seeks, and Now Playing stays open', async () => {
  const { page, app, runInApp } = await openPlayerScreen('/now-playing');
  const seekBar = app.getByRole('slider', { name: translate('player.position') });
  await app.getByText('−0:36').waitFor();

  await dragElement(page, seekBar, [80, 5]);

  await expect
    .poll(() => runInApp(({ services }) => services.playback.store.getState().positionMs))
    .toBeGreaterThan(24_000);
  expect(await seekBar.isVisible()).toBe(true);
});

test('dragging Now Playing down closes it', async () => {
  const { page, app } = await openPlayerScreen('/now-playing');
  const title = app.getByRole('heading', { name: 'Aurora Lines' });

  await dragElement(page, title, [0, 200]);

  await expect.poll(() => title.count()).toBe(0);
});

test('dragging a handle reorders the queue', async () => {
  const { page, app, runInApp } = await openPlayerScreen('/queue');
  const listUpcomingTitles = () =>
    runInApp(async ({ services: { library, playback } }) => {
      const items = playback.store.getState().queue.items.slice(2, 5);
      const tracks = await library.getTracks(items.map((item) => item.trackId));
      return tracks.map((track) => track.title);
    });

  await dragElement(page, app.getByTestId(/^drag-handle-Blue Hour/), [0, 2 * ROW_HEIGHT]);

  await expect.poll(listUpcomingTitles).toEqual(['Caldera', 'Cherry Static', 'Blue Hour']);
});
