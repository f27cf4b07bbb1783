import path from 'node:path';
import { listModuleDirectories } from './expo-modules';
import { findNames, listSourceFiles, readProjectFile, readSources } from './native-sources';

function listStringNames(directory, valuesDirectoryName) {
  const files = readSources(`${directory}/android/src/main/res/${valuesDirectoryName}`, '.xml');
  return findNames(files.join('\n'), /<string name="(\w+)"/g);
}

/** Returns `type/name` for each resource that the module defines. */
function listResources(directory) {
  return listSourceFiles(`${directory}/android/src/main/res`, '').flatMap((resourcePath) => {
    const [type] = path.basename(path.dirname(resourcePath)).split('-');
    const text = readProjectFile(resourcePath);
    return type === 'values'
      ? [...text.matchAll(/<(\w+) name="(\w+)"/g)].map(([, tag, name]) => `${tag}/${name}`)
      : [`${type}/${path.parse(resourcePath).name}`, ...findNames(text, /"@\+(id\/\w+)"/g)];
  });
}

describe.each(listModuleDirectories())('%s', (directory) => {
  test('defines every Android resource that its Kotlin uses', () => {
    const kotlin = readSources(directory, '.kt').join('\n');
    const usedResources = findNames(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) =>
      reference.replace('.', '/'),
    );

    expect(listResources(directory)).toEqual(expect.arrayContaining(usedResources));
  });

  test('defines every Android resource that its XML refers to', () => {
    const xml = readSources(`${directory}/android/src/main/res`, '.xml').join('\n');

    expect(listResources(directory)).toEqual(
      expect.arrayContaining(findNames(xml, /[">]@(\w+\/\w+)/g)),
    );
  });

  test('has each Android string in English and French', () => {
    expect(listStringNames(directory, 'values-fr')).toEqual(listStringNames(directory, 'values'));
  });
});
