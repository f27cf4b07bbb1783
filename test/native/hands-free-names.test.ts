// Names that CarPlay, Siri, the widgets and system search share with TypeScript, as JSON or strings.

import { CAR_TAB_IDS } from '@/ports/car-screen';
import { parseCommand } from '@/services/voice/parse-command';
import { findNames, readProjectFile, readSources } from './native-sources';

const readPort = (name) => readProjectFile(`src/ports/${name}.ts`);
const readSwift = (...directories) =>
  directories.flatMap((directory) => readSources(directory, '.swift')).join('\n');

const ports = ['car-screen', 'voice-assistant', 'home-widgets'].map(readPort).join('\n');
const swift = readSwift('modules/carplay', 'targets');

function findTypeBody(source, declaration) {
  return source.match(new RegExp(`${declaration}\\b.*\\{([\\s\\S]*?)\\n\\}`))[1];
}

/** Returns each field's name, followed by `?` if it can be null. */
function listPortFields(typeName) {
  const fields = findTypeBody(ports, `interface ${typeName}`).matchAll(/^ {2}(\w+): (.+);/gm);
  return [...fields].map(([, name, type]) => (type.endsWith('| null') ? `${name}?` : name));
}

function listSwiftFields(typeName) {
  const fields = findTypeBody(swift, `struct ${typeName}`).matchAll(/^ {2}let (\w+): (.+)/gm);
  return [...fields].map(([, name, type]) => (type.endsWith('?') ? `${name}?` : name));
}

function listSwiftCases(enumName) {
  return swift.match(new RegExp(`enum ${enumName}: .*\\n\\s*case (.+)`))[1].split(', ');
}

function listUnionMembers(source, prefix) {
  return findNames(source.match(new RegExp(`${prefix} (.+);`))[1], /'(\w+)'/g);
}

test.each([
  'CarPage',
  'CarRow',
  'VoiceMedia',
  'VoiceReply',
  'WidgetLabels',
  'WidgetPlaylist',
  'WidgetReply',
  'WidgetSong',
  'WidgetState',
])('Swift decodes the fields of %s', (typeName) => {
  expect(listSwiftFields(typeName)).toEqual(listPortFields(typeName));
});

test.each([
  ['Action', listUnionMembers(ports, ' action:')],
  ['Icon', listUnionMembers(ports, ' icon:')],
  ['Kind', [...listUnionMembers(ports, 'MediaKind ='), 'music'].sort()],
])('the Swift enum %s has every value of its port', (enumName, expectedValues) => {
  expect(listSwiftCases(enumName).sort()).toEqual(expectedValues);
});

test('every key of a Swift request is a field of a port', () => {
  const keys = findNames(swift, /"(\w+)"(?:: |\] = )/g);

  expect(keys).toContain('playlistName');
  expect(findNames(ports, /(\w+)\??: /g)).toEqual(expect.arrayContaining(keys));
});

test('every type, phase and status that Swift names is a value of a port', () => {
  const values = findNames(swift, /(?:"(?:type|phase|rangeAction)":|status ==) "(\w+)"/g);

  expect(values).toContain('playPlaylist');
  expect(findNames(ports, /'(\w+)'/g)).toEqual(expect.arrayContaining(values));
});

test('the fixed phrases of the App Shortcuts play the favorites and the shuffled library', () => {
  const texts = findNames(swift, /"type": "phrase", "text": "(.+?)"/g);

  expect(texts.map((text) => parseCommand({ type: 'phrase', text }))).toEqual([
    { type: 'playCollection', collection: 'favorites', shuffle: false },
    { type: 'playCollection', collection: 'all', shuffle: true },
  ]);
});

test('Swift lists the car tabs in the order of the port', () => {
  const tabIds = [...swift.matchAll(/CarTab\(\s*id: "(\w+)"/g)].map(([, id]) => id);

  expect(tabIds).toEqual(CAR_TAB_IDS);
});

test('the Android widgets read every field of the widget state', () => {
  const kotlin = readSources('modules/home-widgets', '.kt').join('\n');
  const fields = ['WidgetState', 'WidgetSong', 'WidgetPlaylist', 'WidgetLabels'].flatMap(
    listPortFields,
  );

  expect(findNames(kotlin, /\.(?:get|opt)\w+\("(\w+)"\)/g)).toEqual(
    findNames(fields.join(), /(\w+)/g),
  );
});

test('the widget extension reads the files that the app writes', () => {
  const pattern = /appendingPathComponent\("(.+?)"\)/g;
  const writtenNames = findNames(readSwift('modules/home-widgets'), pattern);

  expect(writtenNames).toHaveLength(2);
  expect(findNames(readSwift('targets/widgets'), pattern)).toEqual(writtenNames);
});

test.each([
  ['.swift', ['artworkPath', 'id', 'kind', 'subtitle', 'title']],
  ['.kt', ['artworkPath', 'id', 'subtitle', 'title']],
])('the search record in %s has fields of the port', (extension, expectedFields) => {
  const source = readSources('modules/system-search', extension).join('\n');
  const portBody = findTypeBody(readPort('system-search-index'), 'interface SearchItem');

  expect(findNames(source, /@Field va[lr] (\w+)/g)).toEqual(expectedFields);
  expect(findNames(portBody, /^ {2}(\w+):/gm)).toEqual(expect.arrayContaining(expectedFields));
});

test.each([
  ['iOS', 'targets/widgets/Theme.swift', /0x([0-9A-F]{6})/g],
  ['Android', 'modules/home-widgets/android/src/main/res/values/colors.xml', /#([0-9A-F]{6})</g],
])('the %s widgets use colors of the theme', (_, sourcePath, pattern) => {
  const widgetColors = findNames(readProjectFile(sourcePath), pattern);
  const themeColors = findNames(readProjectFile('src/theme/index.ts'), /#([0-9A-F]{6})/g);

  expect(widgetColors).toContain('7C3AFF');
  expect(themeColors).toEqual(expect.arrayContaining(widgetColors));
});
