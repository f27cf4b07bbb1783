import type { Locator } from 'playwright-core';
import type { SceneContext } from './scene';

const LONG_PRESS_DURATION_MS = 700;

export function findText({ page }: SceneContext, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function clickButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function longPressText(context: SceneContext, text: string): Promise<void> {
  return findText(context, text).click({ delay: LONG_PRESS_DURATION_MS });
}

/** Makes the second track of "Harbour Lights" the current one, so that the player bar shows. */
export async function loadSampleTrack({ runInApp }: SceneContext): Promise<void> {
  await runInApp(async ({ services: { library, playback } }) => {
    const trackIds = await library.listTrackIds({ type: 'all' }, { search: 'Blue Hour' });
    playback.playContext({ context: { type: 'all', id: null, name: null }, trackIds });
    playback.setRepeat('one');
  });
}

export async function openAlbum(context: SceneContext, title: string): Promise<void> {
  await context.runInApp(async ({ services, router }, search) => {
    const [album] = await services.library.listAlbums({ search });
    router.push(`/album/${album?.id}`);
  }, title);
  await findText(context, context.translate('library.shuffle')).waitFor();
}

/** Creates five playlists, and opens the one named `openedName` if it is given. */
export async function createPlaylists(context: SceneContext, openedName = ''): Promise<void> {
  await context.runInApp(async ({ services: { library, playlists }, router }, opened) => {
    const trackIds = await library.listTrackIds({ type: 'all' });
    const names = ['Dinner', 'Headphone test', 'Night drive', 'Road', 'Sunday morning'];
    for (const [index, name] of names.entries()) {
      const selectedIds = index === 4 ? [] : trackIds.slice(index * 5, index * 6 + 7);
      const { id } = await playlists.createPlaylist(name, selectedIds);
      if (index === 0 || index === 3) await playlists.setPinned(id, true);
      if (name === opened) router.push(`/playlist/${id}`);
    }
  }, openedName);
  await findText(context, openedName || 'Road').waitFor();
}
