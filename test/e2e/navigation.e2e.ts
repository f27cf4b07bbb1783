import { openPreview, translate } from './open-preview';

// openPreview asserts the absence of console output and of external requests.
test('a tour of every tab and player screen logs nothing and contacts no other host', async () => {
  const { app, runInApp } = await openPreview('sampleLibrary');
  const openTab = (name) =>
    app.getByRole('tab', { name: translate(`library.tabs.${name}`) }).click();
  const findText = (text) => app.getByText(text).filter({ visible: true }).last();
  const pressButton = (name) => app.getByRole('button', { name }).last().click();
  const goBack = () => runInApp(({ router }) => router.back());

  await openTab('albums');
  await findText('Harbour Lights').click();
  await findText('Slack Water').click();
  await goBack();
  await openTab('artists');
  await findText('Northfold Array').click();
  await findText('Low Tide Signals').waitFor();
  await goBack();
  await openTab('playlists');
  await openTab('favorites');
  await findText(translate('library.noFavorites.title')).waitFor();
  await openTab('settings');
  await findText(translate('settings.rescan')).waitFor();
  await pressButton(new RegExp(`^${translate('player.nowPlaying')}`));
  await pressButton(translate('player.queue.title'));
  await findText(translate('player.queue.clear')).waitFor();
  await goBack();
  await pressButton(translate('player.equalizer'));

  await expect.poll(() => app.getByRole('slider').count()).toBeGreaterThan(1);
});
