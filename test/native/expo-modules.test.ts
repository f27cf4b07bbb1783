import {
  listModuleDirectories,
  parseNativeInterface,
  PLATFORMS,
  readNativeInterfaces,
  readTypeScriptInterfaces,
  SOURCE_EXTENSIONS,
} from './expo-modules';
import { findNames, readSources } from './native-sources';

test('discovers the local modules', () => {
  expect(listModuleDirectories()).toContain('modules/media-session');
});

test('reads a Swift module definition', () => {
  const source = `
    Name("Example")
    Events("onFirst", "onSecond")
    Function("save") { (id: Int, values: [String: Any]) in store(id, values) }
    AsyncFunction("load") { (id: Int, promise: Promise) in promise.resolve(id) }`;

  expect(parseNativeInterface(source, 'ios')).toEqual({
    name: 'Example',
    functions: ['async load/1', 'save/2'],
    events: ['onFirst', 'onSecond'],
  });
});

test('reads a Kotlin module definition', () => {
  const source = `
    Name("Example")
    Function("save") { id: Int, values: Map<String, Any?> -> store(id, values) }
    AsyncFunction<Int>("count") { items.sumOf { item -> item.size } }`;

  expect(parseNativeInterface(source, 'android')).toEqual({
    name: 'Example',
    functions: ['async count/0', 'save/2'],
    events: [],
  });
});

describe.each(listModuleDirectories())('%s', (directory) => {
  test.each(PLATFORMS)('defines on %s what TypeScript declares', (platform) => {
    expect(readNativeInterfaces(directory, platform)).toEqual(
      readTypeScriptInterfaces(directory, platform),
    );
  });

  test.each(PLATFORMS)('uses on %s only the event names that it declares', (platform) => {
    const source = readSources(directory, SOURCE_EXTENSIONS[platform]).join('\n');
    const declaredNames = readNativeInterfaces(directory, platform).flatMap(({ events }) => events);

    expect(declaredNames).toEqual(expect.arrayContaining(findNames(source, /"(on[A-Z]\w*)"/g)));
  });
});

test('every Kotlin `Coroutine` lambda has an arrow, without which its overload is ambiguous', () => {
  const source = readSources('modules', '.kt').join('\n');

  expect(findNames(source, /("\w+")\) Coroutine \{(?![\w\s:,<>?.]*->)/g)).toEqual([]);
});
