import path from 'node:path';
import { writeAudioFile } from '../support/audio-files';
import { createLibraryApp, createSourceDirectory } from '../support/library-app';

test('an import of 2,500 files reaches "2500 of 2500", and the library answers meanwhile', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory();
  for (let index = 0; index < 2500; index++) {
    const album = `Album ${Math.floor(index / 10)}`;
    const format = ['flac', 'mp3', 'm4a', 'opus'][index % 4];
    writeAudioFile(path.join(source, album, `${index}.${format}`), {
      album,
      title: `Song ${index}`,
    });
  }
  const progressCounts = new Set();
  app.scan.store.subscribe(({ indexedCount }) => progressCounts.add(indexedCount));
  const browsedCounts = new Set();
  const browser = setInterval(async () => {
    browsedCounts.add((await app.library.getTrackSummary({ type: 'all' })).rowCount);
  }, 10);

  await app.importDirectory(source).finally(() => clearInterval(browser));

  const batchEnds = Array.from({ length: 12 }, (_, index) => (index + 1) * 200);
  expect([...progressCounts]).toEqual([0, ...batchEnds, 2500]);
  expect(app.scan.store.getState()).toMatchObject({ indexedCount: 2500, totalCount: 2500 });
  // The timer ran between every two batches, so no stage held the event loop.
  expect([...browsedCounts]).toEqual(expect.arrayContaining(batchEnds));
  expect(await app.listTracks()).toHaveLength(2500);
});
