import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDatabase } from '@/database/database';
import { createTrackId } from '@/services/library/library-keys';
import { createNodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import { openNodeLibrary } from '../../dev/stand-ins/open-node-library';
import { createTemporaryDirectory, registerCleanup } from '../support/cleanup';

const VERSION_1_SCRIPT = readFileSync(
  path.join(__dirname, '../fixtures/library-version-1.sql'),
  'utf8',
);

async function openVersion1Library() {
  const dataDirectory = createTemporaryDirectory();
  const connection = createNodeSqlConnection(path.join(dataDirectory, 'library.db'));
  await connection.executeScript(VERSION_1_SCRIPT);
  connection.closeConnection();
  const services = await openNodeLibrary({
    dataDirectory,
    musicDirectory: createTemporaryDirectory(),
  });
  registerCleanup(services.closeLibrary);
  return services;
}

async function readMigratedSchema(initialScript) {
  const connection = createNodeSqlConnection(':memory:');
  registerCleanup(connection.closeConnection);
  await connection.executeScript(initialScript);
  await createDatabase(connection).openDatabase();
  return connection.executeStatement('select name, sql from sqlite_schema order by name', []);
}

test('migrates to the schema of a new installation', async () => {
  expect(await readMigratedSchema(VERSION_1_SCRIPT)).toEqual(await readMigratedSchema(''));
});

test('keeps the tracks with their favorites and play counts', async () => {
  const { library } = await openVersion1Library();

  expect(await library.listTracks({ type: 'all' })).toMatchObject([
    { title: 'Après la pluie', rgTrackGainDb: -6, isFavorite: false, playCount: 0 },
    { title: 'Blue Hour', dsdRate: 2_822_400, isFavorite: true, playCount: 0 },
    { title: 'Drift', isFavorite: false, playCount: 1 },
  ]);
});

test('keeps the playlist in its order', async () => {
  const { playlists } = await openVersion1Library();

  const [playlist] = await playlists.listPinnedPlaylists();

  expect(await playlists.listItems(playlist.id)).toMatchObject([
    { track: { title: 'Drift' } },
    { track: { title: 'Après la pluie' } },
  ]);
});

test('keeps the removed track removed', async () => {
  const { library } = await openVersion1Library();

  expect(await library.listRemovedTracks()).toMatchObject([{ relativePath: 'Removed.mp3' }]);
});

test('can still be searched', async () => {
  const { library } = await openVersion1Library();

  expect(await library.listAlbums({ search: 'marees' })).toMatchObject([{ trackCount: 2 }]);
});

test('holds the track ids that the current code computes', async () => {
  const { library } = await openVersion1Library();

  const tracks = await library.listTracks({ type: 'all' });

  expect(tracks.map(createTrackId)).toEqual(tracks.map((track) => track.id));
});
