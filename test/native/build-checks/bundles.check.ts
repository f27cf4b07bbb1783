import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runTool } from './run-tool';

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let sourcePaths;

  beforeAll(async () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'clarino-export-'));
    // The Hermes compiler in node_modules runs on Linux only on x86-64.
    const bytecodeOptions = process.arch === 'x64' ? [] : ['--no-bytecode'];
    await runTool('expo', [
      'export',
      ...['--platform', platform, '--output-dir', outputDirectory, '--max-workers', '2'],
      ...['--source-maps', ...bytecodeOptions],
    ]);
    sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName) =>
          JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources,
      );
    return () => rmSync(outputDirectory, { recursive: true });
  });

  test('contains the phone adapters and the routes', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/src/adapters/phone-audio-engine.ts',
        '/app/_layout.tsx',
      ]),
    );
  });

  test('contains no development or test module', () => {
    const pattern = /^\/(dev|test)\/|^\/(app|modules|src)\/.*\.test\./;

    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });
});
