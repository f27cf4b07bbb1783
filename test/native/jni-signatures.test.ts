// A JNI mismatch compiles, and crashes only when the call runs on a phone.

import { readProjectFile } from './native-sources';

const SOURCE_DIRECTORY = 'modules/audio-engine/android/src/main';
const bridge = readProjectFile(`${SOURCE_DIRECTORY}/cpp/JniBridge.cpp`);

const DESCRIPTORS = { Boolean: 'Z', ByteArray: '[B', Int: 'I', Long: 'J', Unit: 'V' };
const C_TYPES = { ByteBuffer: 'jobject', Int: 'jint', Long: 'jlong' };

function readKotlinFunctions(className) {
  const source = readProjectFile(
    `${SOURCE_DIRECTORY}/java/app/clarino/audioengine/${className}.kt`,
  );
  const pattern = /(@JvmStatic\s+)?(external )?fun (\w+)\(([^)]*)\)(?:: (\w+))?/g;
  return [...source.matchAll(pattern)].map((match) => ({
    isStatic: match[1] !== undefined,
    isExternal: match[2] !== undefined,
    name: match[3],
    parameterTypes: [...match[4].matchAll(/: (\w+)/g)].map(([, type]) => type),
    returnType: match[5] ?? 'Unit',
  }));
}

function describeMethod({ isStatic, name, parameterTypes, returnType }) {
  const parameters = parameterTypes.map((type) => DESCRIPTORS[type]).join('');
  return `${isStatic ? 'static ' : ''}${name}(${parameters})${DESCRIPTORS[returnType]}`;
}

test('C++ exports exactly the external functions of NativeEngine', () => {
  const pattern = /Java_app_clarino_audioengine_NativeEngine_(\w+)\(([^)]*)\)/g;
  const exported = [...bridge.matchAll(pattern)].map(([, name, parameters]) => [
    name,
    ...parameters.match(/\bj\w+/g),
  ]);
  const declared = readKotlinFunctions('NativeEngine')
    .filter(({ isExternal }) => isExternal)
    .map(({ isStatic, name, parameterTypes }) => [
      name,
      isStatic ? 'jclass' : 'jobject',
      ...parameterTypes.map((type) => C_TYPES[type]),
    ]);

  expect(exported).toHaveLength(5);
  expect(exported).toEqual(declared);
});

test.each([
  ['outputClass', 'AudioTrackOutput', 5],
  ['nativeEngineClass', 'NativeEngine', 1],
])('the methods that C++ looks up on %s exist in %s', (variableName, className, methodCount) => {
  const pattern = new RegExp(`Get(Static)?MethodID\\(${variableName}, "(\\w+)", "(.+?)"\\)`, 'g');
  const lookups = [...bridge.matchAll(pattern)].map(
    ([, isStatic, name, descriptor]) => `${isStatic ? 'static ' : ''}${name}${descriptor}`,
  );

  expect(lookups).toHaveLength(methodCount);
  expect(readKotlinFunctions(className).map(describeMethod)).toEqual(
    expect.arrayContaining(lookups),
  );
});
