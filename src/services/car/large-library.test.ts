import { expect, test } from 'vitest';
import { createUnscannedApp } from '../../../dev/benchmarks/benchmark-app';
import { insertSampleTracks } from '../../../dev/benchmarks/library/sample-collection';
import { createTemporaryDirectory, registerCleanup } from '../../../test/support/cleanup';
import { CARPLAY_LIMITS, loadCarPage } from '../../../test/support/hands-free-app';
import { parsePlayId } from './node-ids';

/** CarPlay allows five templates, and Now Playing is one of them. */
const MAX_LIST_DEPTH = 4;

async function createAppWithTracks(trackCount: number) {
  const app = await createUnscannedApp(createTemporaryDirectory());
  registerCleanup(app.stopApp);
  await insertSampleTracks(app.services.database, trackCount);
  return app;
}

/** Opens every row below `nodeId`, as a driver could, and returns the songs in display order. */
async function listReachableTrackIds(app, nodeId: string, listDepth = 1): Promise<string[]> {
  const { rows } = await loadCarPage(app, nodeId);
  expect(rows.length).toBeLessThanOrEqual(CARPLAY_LIMITS.maxRowCount);
  expect(listDepth).toBeLessThanOrEqual(MAX_LIST_DEPTH);
  const trackIds: string[] = [];
  for (const row of rows.filter(({ icon }) => icon !== 'back' && icon !== 'shuffle')) {
    if (row.action === 'play') {
      trackIds.push(parsePlayId(row.nodeId)!.entry!.trackId);
    } else {
      const nextDepth = row.action === 'openList' ? listDepth + 1 : listDepth;
      trackIds.push(...(await listReachableTrackIds(app, row.nodeId, nextDepth)));
    }
  }
  return trackIds;
}

test('All Songs reaches each of 25,000 songs within the depth limit at 12 rows per list', async () => {
  const app = await createAppWithTracks(25_000);

  const trackIds = await listReachableTrackIds(app, 'songs');

  expect(trackIds).toHaveLength(25_000);
  expect(trackIds).toEqual(await app.services.library.listTrackIds({ type: 'all' }));
});

test('Browse reaches each song within the depth limit at 12 rows per list', async () => {
  const app = await createAppWithTracks(700);

  expect(new Set(await listReachableTrackIds(app, 'browse')).size).toBe(700);
});
