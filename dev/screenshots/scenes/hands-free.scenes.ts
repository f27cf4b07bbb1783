import type { Page } from 'playwright-core';
import { getAppFrame } from '../../preview/automation/app-driver';
import type { Scene } from '../scene';

/** Leaves only the panel sections named by `titles` open. */
async function openSections(page: Page, titles: string[]): Promise<void> {
  await getAppFrame(page).getByText('Blue Hour').first().waitFor();
  await page.locator('details').evaluateAll((sections, openTitles) => {
    for (const section of sections) {
      section.toggleAttribute('open', openTitles.includes(section.ariaLabel ?? ''));
    }
  }, titles);
}

export const scenes: Scene[] = [
  {
    name: 'mix-card',
    path: '/playlists',
    setUp: ({ page, translate }) => page.getByText(translate('handsFree.mix.cardTitle')).waitFor(),
  },
  {
    name: 'mix-card-busy',
    path: '/playlists',
    async setUp({ page, runInApp, translate }) {
      await runInApp(async ({ ports }) => ports.mixModel.setGenerator(() => new Promise(() => {})));
      await page.getByText(translate('handsFree.mix.cardTitle')).click();
      await page.getByText(translate('handsFree.mix.cardBusy')).waitFor();
    },
  },
  {
    name: 'stale-link',
    async setUp({ page, runInApp, translate }) {
      await runInApp(async ({ router }) => router.navigate('/open/song/0'));
      await page.getByText(translate('handsFree.itemGone')).waitFor();
    },
  },
  {
    name: 'song-link',
    async setUp({ page, runInApp }) {
      await runInApp(async ({ services, router }) => {
        const [track] = await services.library.listTracks({ type: 'all' }, { search: 'Blue Hour' });
        router.navigate(`/open/song/${track?.id}`);
      });
      await page.getByText('FLAC 16/44.1').waitFor();
    },
  },
  {
    name: 'panel-car',
    showsPanel: true,
    async setUp({ page }) {
      await openSections(page, ['Car']);
      await page.getByRole('tab', { name: 'Browse' }).click();
      await page.getByRole('button', { name: 'Albums' }).click();
      await page.getByRole('button', { name: 'Harbour Lights' }).click();
      await page.getByRole('button', { name: 'Blue Hour' }).click();
      await page.getByLabel('Car Now Playing').waitFor();
    },
  },
  {
    name: 'panel-voice-and-widgets',
    showsPanel: true,
    async setUp({ page, runInApp }) {
      await openSections(page, ['Voice', 'Widgets']);
      await runInApp(async ({ services: { library, playlists } }) => {
        const albums = await library.listAlbums();
        for (const [index, name] of ['Dinner', 'Night drive', 'Road', 'Sunday morning'].entries()) {
          const trackIds = await library.listTrackIds({ type: 'album', id: albums[index]!.id });
          await playlists.setPinned((await playlists.createPlaylist(name, trackIds)).id, true);
        }
      });
      await page.getByRole('button', { name: 'Play Blue Hour' }).click();
      await page.getByLabel('Widgets').getByText('Blue Hour').waitFor();
    },
  },
  {
    name: 'panel-system-search',
    showsPanel: true,
    async setUp({ page }) {
      await openSections(page, ['Widgets', 'System search']);
      await page.getByLabel('Search the phone').fill('light');
      await page.getByLabel('Search the phone').press('Enter');
      await page.getByRole('button', { name: /^Harbour Lights/ }).click();
      await getAppFrame(page).getByRole('heading', { name: 'Harbour Lights' }).waitFor();
    },
  },
];
