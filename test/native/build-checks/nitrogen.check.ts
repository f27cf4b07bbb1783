import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../native-sources';
import { runTool } from './run-tool';

function readTree(directory) {
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((filePath) => [path.relative(directory, filePath), readFileSync(filePath, 'utf8')]);
  return Object.fromEntries(entries);
}

test('the committed Nitro code matches its TypeScript specification', async ({
  onTestFinished,
}) => {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'clarino-nitrogen-'));
  onTestFinished(() => rmSync(workDirectory, { recursive: true }));
  const moduleDirectory = path.join(PROJECT_DIRECTORY, 'modules/audio-engine');
  const outputDirectory = path.join(workDirectory, 'nitrogen/generated');

  await runTool('nitrogen', ['--out', outputDirectory], { directory: moduleDirectory });

  expect(readTree(path.join(moduleDirectory, 'nitrogen/generated'))).toEqual(
    readTree(outputDirectory),
  );
});
