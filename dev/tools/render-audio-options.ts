import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { resolveArgumentPath } from './command-line';

const USAGE = `usage: npm run --silent render-audio -- [options] --output-path PATH FILE...
  --sample-format s32le|f64le     default: s32le
  --sample-rate N                 default: that of the first file
  --channel-count N               default: that of the first file
  --start-ms N                    seek in the first file; default: 0
  --replay-gain off|track|album   default: off
  --dsd-output pcm|dop            default: pcm
  --equalizer-path PATH           GraphicEQ or AutoEq parametric text`;

function parseChoice<const Choice extends string>(
  name: string,
  text: string,
  choices: Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === text);
  if (choice === undefined)
    throw new Error(`Invalid --${name} ${text}; expected ${choices.join(' or ')}`);
  return choice;
}

function parseInteger(
  name: string,
  text: string | undefined,
  minimum: number,
  maximum: number,
): number | undefined {
  if (text === undefined) return undefined;
  const value = Number(text);
  if (Number.isInteger(value) && value >= minimum && value <= maximum) return value;
  throw new Error(`Invalid --${name} ${text}; expected an integer from ${minimum} to ${maximum}`);
}

function parseStartMs(text: string): number {
  const startMs = Number(text);
  if (Number.isFinite(startMs) && startMs >= 0) return startMs;
  throw new Error(`Invalid --start-ms ${text}; expected a number of at least 0`);
}

function isSameFile(firstPath: string, secondPath: string): boolean {
  const [first, second] = [firstPath, secondPath].map((path) =>
    statSync(path, { throwIfNoEntry: false }),
  );
  return first !== undefined && first.dev === second?.dev && first.ino === second.ino;
}

export type RenderOptions = ReturnType<typeof parseRenderOptions>;

/** Throws an error whose message names the invalid option. */
export function parseRenderOptions(commandArguments: string[]) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      'output-path': { type: 'string' },
      'sample-format': { type: 'string', default: 's32le' },
      'sample-rate': { type: 'string' },
      'channel-count': { type: 'string' },
      'start-ms': { type: 'string', default: '0' },
      'replay-gain': { type: 'string', default: 'off' },
      'dsd-output': { type: 'string', default: 'pcm' },
      'equalizer-path': { type: 'string' },
    },
  });
  if (!values['output-path'] || positionals.length === 0) throw new Error(USAGE);
  const outputPath = resolveArgumentPath(values['output-path']);
  const inputPaths = positionals.map(resolveArgumentPath);
  if (inputPaths.some((inputPath) => isSameFile(inputPath, outputPath))) {
    throw new Error(`Invalid --output-path ${outputPath}; it is also an input file`);
  }

  return {
    inputPaths,
    outputPath,
    sampleFormat: parseChoice('sample-format', values['sample-format'], ['s32le', 'f64le']),
    sampleRate: parseInteger('sample-rate', values['sample-rate'], 1000, 1_536_000),
    channelCount: parseInteger('channel-count', values['channel-count'], 1, 8),
    startMs: parseStartMs(values['start-ms']),
    replayGainMode: parseChoice('replay-gain', values['replay-gain'], ['off', 'track', 'album']),
    dsdOutput: parseChoice('dsd-output', values['dsd-output'], ['pcm', 'dop']),
    equalizerPath: values['equalizer-path'] && resolveArgumentPath(values['equalizer-path']),
  };
}
