// Runs each C++ test of modules/audio-engine/test/dsp.
import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ENGINE_BUILD_DIRECTORY } from '../../dev/engine/engine-paths';

const EXECUTABLE_PATH = join(ENGINE_BUILD_DIRECTORY, 'cmake/dsp-tests');

const titles = execFileSync(EXECUTABLE_PATH, ['--list'], { encoding: 'utf8' }).trim().split('\n');

test.each(titles)('%s', (title) => {
  expect(spawnSync(EXECUTABLE_PATH, [title], { encoding: 'utf8' })).toMatchObject({
    status: 0,
    stderr: '',
  });
});
