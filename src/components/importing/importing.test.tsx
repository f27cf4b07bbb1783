import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { writeAudioFile } from '../../../test/support/audio-files';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { createTestApp } from '../../../test/support/create-test-app';
import { renderApp } from '../../../test/support/render-app';
import { pressRole, pressText } from '../../../test/support/screen-actions';

async function importDirectory(app, titles = ['Aurora']) {
  const directory = createTemporaryDirectory();
  for (const title of titles) writeAudioFile(path.join(directory, `${title}.flac`), { title });
  writeFileSync(path.join(directory, 'Booklet.pdf'), 'text');
  app.ports.filePicker.selectPaths([directory]);
  await pressRole('button', 'Import music');
  await pressText('Choose a folder');
}

async function openLibrary() {
  const app = await createTestApp();
  renderApp(app);
  return app;
}

test('the result names each skipped file under its reason', async () => {
  await importDirectory(await openLibrary());

  expect(await screen.findByText('1 song added')).toBeOnTheScreen();
  expect(screen.getByText('Not a music file')).toBeOnTheScreen();
  expect(screen.getByText('Booklet.pdf')).toBeOnTheScreen();
});

test('the uninstall notice appears after the first import only', async () => {
  const app = await openLibrary();
  await importDirectory(app);
  await screen.findByText(/deleted if you uninstall/);
  await pressText('Done');
  await importDirectory(app, ['Blue Hour']);

  await screen.findByText('1 song added');
  expect(screen.queryByText(/deleted if you uninstall/)).toBeNull();
});

test('"Cancel" in the progress banner stops the import', async () => {
  const app = await openLibrary();
  const { fileStorage } = app.ports;
  const { copyFile } = fileStorage;
  let resumeCopy;
  const copyResumption = new Promise((resolve) => (resumeCopy = resolve));
  fileStorage.copyFile = (...parameters) => copyResumption.then(() => copyFile(...parameters));
  await importDirectory(app, ['A', 'B', 'C']);
  await screen.findByText('Imported 0 of 3');
  await pressRole('button', 'Cancel');
  resumeCopy();

  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
});
