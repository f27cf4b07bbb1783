import type { Scene, SceneContext } from '../scene';

function openArtist({ runInApp }: SceneContext, artistName: string) {
  return runInApp(async ({ services, router }, search) => {
    const [artist] = await services.library.listArtists({ search });
    router.push(`/artist/${artist?.id}`);
  }, artistName);
}

async function openBiography(context: SceneContext, artistName = 'Northfold Array') {
  await openArtist(context, artistName);
  await context.page.getByText(context.translate('artistInfo.wrongArtist')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'biography', path: '/artists', setUp: (context) => openBiography(context) },
  {
    name: 'biography-expanded',
    async setUp(context) {
      await openBiography(context);
      await context.page.getByText(context.translate('artistInfo.more'), { exact: true }).click();
    },
  },
  { name: 'without-photo', setUp: (context) => openBiography(context, 'Trio Sinusoïde') },
  {
    name: 'spotify',
    async setUp(context) {
      await context.runInApp(async ({ services, ports }) => {
        await services.artistInfo.saveCredentials({
          spotifyClientId: 'id',
          spotifyClientSecret: 'secret',
        });
        ports.artistSources[0]?.setFailure('unavailable');
      });
      await openBiography(context);
    },
  },
  {
    name: 'loading',
    async setUp(context) {
      await context.runInApp(({ ports }) => {
        for (const source of ports.artistSources) source.fetchArtist = () => new Promise(() => {});
      });
      await openArtist(context, 'Northfold Array');
      await context.page.getByLabel(context.translate('artistInfo.loading')).waitFor();
    },
  },
  {
    name: 'offline',
    async setUp(context) {
      await context.runInApp(({ ports }) => ports.networkMonitor.setOnline(false));
      await openArtist(context, 'Northfold Array');
      await context.page.getByText(context.translate('artistInfo.unavailable')).waitFor();
    },
  },
  {
    name: 'not-found',
    async setUp(context) {
      await openArtist(context, 'Ensemble Nyquist');
      await context.page.getByText(context.translate('artistInfo.unavailable')).waitFor();
    },
  },
  {
    name: 'sources',
    path: '/artist-sources',
    async setUp({ page, translate }) {
      await page.getByText(translate('artistInfo.sources.testConnection')).first().click();
      await page.getByText(translate('artistInfo.sources.connected')).waitFor();
    },
  },
];
