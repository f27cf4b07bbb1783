// Runs each C++ test of modules/audio-engine/test/dsp.
import { execFileSync, spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { DSP_TESTS_PATH } from '../../dev/engine/engine-paths';

const titles = execFileSync(DSP_TESTS_PATH, ['--list'], { encoding: 'utf8' }).trim().split('\n');

test.each(titles)('%s', (title) => {
  expect(spawnSync(DSP_TESTS_PATH, [title], { encoding: 'utf8' })).toMatchObject({
    status: 0,
    stderr: '',
  });
});
