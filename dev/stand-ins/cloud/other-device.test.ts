import { createCloudApp } from '../../../test/support/cloud-app';
import { createOtherDevice } from './other-device';

async function downloadAlbum() {
  const app = await createCloudApp();
  const otherDevice = createOtherDevice(app.drive);
  await otherDevice.addAlbum();
  await app.scan.scanLibrary();
  await app.downloadAllTracks();
  return { app, otherDevice };
}

test('its songs have their own tags and the audio of a sample', async () => {
  const { app } = await downloadAlbum();

  expect(await app.getTrack('First Frost')).toMatchObject({ codec: 'flac', durationMs: 14_000 });
});

test('its conflicting version wins', async () => {
  const { app, otherDevice } = await downloadAlbum();
  const title = await otherDevice.addConflict();

  await expect.poll(app.listTitles).toContain(title);
});
