// Names that the media-session module shares with TypeScript as strings, which no compiler checks.

import { CAR_TAB_IDS } from '@/ports/car-screen';
import { findNames, readProjectFile, readSources } from './native-sources';

const swift = readSources('modules/media-session', '.swift').join('\n');
const kotlin = readSources('modules/media-session', '.kt').join('\n');

function readPorts(...portNames) {
  return portNames.map((name) => readProjectFile(`src/ports/${name}.ts`)).join('\n');
}

function findKotlinConstant(name) {
  return kotlin.match(new RegExp(`const val ${name} = "(.+)"`))[1];
}

const sessionPort = readPorts('media-session');
const stateFields = findNames(
  sessionPort.match(/interface MediaSession(Item|State) \{[\s\S]*?\n\}/g).join('\n'),
  /^ {2}(\w+):/gm,
);

test('the Swift records have the fields of the published state', () => {
  const keys = swift.replaceAll(/@Field\(\.keyed\("(\w+)"\)\) var \w+/g, '@Field var $1');

  expect(findNames(keys, /@Field var (\w+)/g)).toEqual(stateFields);
});

test('the Kotlin records have the fields of the published state', () => {
  expect(findNames(kotlin, /@Field val (\w+)/g)).toEqual(stateFields);
});

test('Swift sends every session event except skipToItem, which iOS has no control for', () => {
  const eventTypes = findNames(sessionPort, /type: '(\w+)'/g);

  expect(findNames(swift, /"type": "(\w+)"/g)).toEqual(
    eventTypes.filter((type) => type !== 'skipToItem'),
  );
});

test('Kotlin sends every session event except togglePlayback, which Media3 resolves', () => {
  const eventTypes = findNames(sessionPort, /type: '(\w+)'/g);

  expect(findNames(kotlin, /sendEvent\(\s*(?:mapOf\(\s*)?"type" to\s+"(\w+)"/g)).toEqual(
    eventTypes.filter((type) => type !== 'togglePlayback'),
  );
});

test.each([
  ['Swift', swift, /"(\w+)": (?!\.)/g],
  ['Kotlin', kotlin, /(?:"(?=\w+" to\s)|\.(?:put|get\w+|optJSONObject)\(")(\w+)"/g],
])('every key and name that %s uses occurs in TypeScript', (_, source, pattern) => {
  const declarations =
    readPorts('media-session', 'audio-route', 'car-screen', 'voice-assistant', 'home-widgets') +
    readSources('modules/media-session/src', '.ts').join('\n');
  const words = findNames(declarations, /(\w+)/g);
  const usedNames = [...findNames(source, pattern), ...findNames(source, /" to\s+"(\w+)"/g)];

  expect(usedNames).toContain('shouldResume');
  expect(usedNames.filter((name) => !words.includes(name))).toEqual([]);
});

test('Kotlin lists the car tabs in the order of the port', () => {
  const tabIds = [...kotlin.matchAll(/\bTab\("(\w+)"/g)].map(([, id]) => id);

  expect(tabIds).toEqual(CAR_TAB_IDS);
});

test('Kotlin starts the headless task that TypeScript registers', () => {
  expect(readProjectFile('modules/media-session/src/media-session-module.ts')).toContain(
    `BACKGROUND_TASK_KEY = '${findKotlinConstant('BACKGROUND_TASK_KEY')}'`,
  );
});

test('the artwork provider serves a child of the Android data directory', () => {
  const [dataDirectoryName] = findKotlinConstant('ARTWORK_DIRECTORY').split('/');

  expect(readProjectFile('src/adapters/app-directories.ts')).toContain(
    `new Directory(Paths.document, '${dataDirectoryName}')`,
  );
});

test('Swift posts the notification that the app delegate observes', () => {
  const pattern = /Notification\.Name\("(\w+)"\)/g;
  const plugin = readProjectFile('plugins/with-ios-background-start.ts');

  expect(findNames(swift, pattern)).toEqual(['ClarinoStartJavaScript']);
  expect(findNames(plugin, pattern)).toEqual(['ClarinoStartJavaScript']);
});
