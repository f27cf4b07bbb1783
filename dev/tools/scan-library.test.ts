import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPicture } from '../../test/support/audio-files';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import { createSourceDirectory, listFilePaths } from '../../test/support/library-app';

function runScanLibrary(directory, dataDirectory) {
  const commandArguments = [directory, '--data-directory', dataDirectory];
  return spawnSync('npm', ['run', '--silent', 'scan-library', '--', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the tracks as JSON, and writes only under the data directory', () => {
  const directory = createSourceDirectory({
    'A/a.flac': { title: 'Title', picture: createPicture(1) },
  });
  const dataDirectory = path.join(createTemporaryDirectory(), 'data');

  const report = JSON.parse(runScanLibrary(directory, dataDirectory).stdout);

  expect(report).toMatchObject({
    parsedCount: 1,
    albumCount: 1,
    tracks: [{ title: 'Title', relativePath: 'A/a.flac', storage: 'local' }],
  });
  expect(existsSync(path.join(dataDirectory, report.tracks[0].artworkPath))).toBe(true);
  expect(listFilePaths(directory)).toEqual(['A/a.flac']);
});

test('fails with a message when the directory does not exist', () => {
  const directory = path.join(createTemporaryDirectory(), 'absent');

  expect(runScanLibrary(directory, createTemporaryDirectory())).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('is not a directory'),
  });
});
