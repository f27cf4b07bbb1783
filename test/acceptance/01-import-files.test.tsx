import path from 'node:path';
import { screen, within } from '@testing-library/react-native';
import { createPicture, writeAudioFile } from '../support/audio-files';
import { createTemporaryDirectory } from '../support/cleanup';
import { createTestApp } from '../support/create-test-app';
import { renderApp } from '../support/render-app';
import { pressRole, pressText } from '../support/screen-actions';

const songs = [
  { fileName: '1.flac', title: 'Aurora', artist: 'Northfold' },
  { fileName: '2.flac', title: 'Blue Hour', artist: 'Marlowe' },
  { fileName: '3.flac', title: 'Caldera', artist: 'Long Ascent' },
  { fileName: '4.mp3', title: 'Drift', artist: 'Pixel Orchard' },
  { fileName: '5.mp3', title: 'Étude', artist: 'Trio Sinusoïde' },
];

test('after a fresh install, 3 imported FLAC and 2 MP3 files are listed with tags and artwork', async () => {
  const sourceDirectory = createTemporaryDirectory();
  for (const [index, { fileName, ...tags }] of songs.entries()) {
    writeAudioFile(path.join(sourceDirectory, fileName), {
      ...tags,
      picture: createPicture(index),
    });
  }
  const app = await createTestApp({ settings: { storageMode: null } });
  app.ports.filePicker.selectPaths(
    songs.map(({ fileName }) => path.join(sourceDirectory, fileName)),
  );
  renderApp(app);

  await pressText('This device only');
  await pressText('Next');
  await pressRole('button', 'Import');
  await pressText('Choose files');
  await screen.findByText('5 songs added');
  await pressText('Done');

  expect(await screen.findByText(/^5 songs · /)).toBeOnTheScreen();
  for (const { title, artist } of songs) {
    const row = within(screen.getByRole('button', { name: title }));
    expect(row.getByText(artist)).toBeOnTheScreen();
    expect(row.getByTestId('artwork-image', { includeHiddenElements: true })).toBeOnTheScreen();
  }
});
