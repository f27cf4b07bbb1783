import path from 'node:path';
import { listModuleDirectories, listRegisteredClassNames } from '../expo-modules';
import { findNames, readSources } from '../native-sources';
import { runTool } from './run-tool';

async function runAutolinking(command, platform) {
  const toolArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(await runTool('expo-modules-autolinking', toolArguments));
}

async function findEngineConfiguration(platform) {
  const { dependencies } = await runAutolinking('react-native-config', platform);
  return dependencies['clarino-audio-engine'].platforms[platform];
}

function listLocalClassNames(platform) {
  return listModuleDirectories().flatMap((directory) =>
    listRegisteredClassNames(directory, platform),
  );
}

test('CocoaPods links the audio engine', async () => {
  const { podspecPath } = await findEngineConfiguration('ios');

  expect(path.basename(podspecPath)).toBe('ClarinoAudioEngine.podspec');
});

test('Gradle links the audio engine and loads its library', async () => {
  expect(await findEngineConfiguration('android')).toMatchObject({
    packageImportPath: 'import app.clarino.audioengine.AudioEnginePackage;',
    packageInstance: 'new AudioEnginePackage()',
  });
});

test('Expo links every local Swift module', async () => {
  const { modules } = await runAutolinking('resolve', 'apple');
  const classNames = modules.flatMap((module) => module.modules.map((entry) => entry.class));

  expect(classNames).toEqual(expect.arrayContaining(listLocalClassNames('ios')));
});

test('Expo links every local pod, including those without a module class', async () => {
  const { modules } = await runAutolinking('resolve', 'apple');
  const podNames = modules.flatMap((module) => module.pods.map((pod) => pod.podName));
  const podspecs = listModuleDirectories().flatMap((directory) =>
    readSources(directory, '.podspec'),
  );

  expect(podNames).toEqual(
    expect.arrayContaining(findNames(podspecs.join('\n'), /\.name = '(\w+)'/g)),
  );
});

test('Expo links every local Kotlin module', async () => {
  const { modules } = await runAutolinking('resolve', 'android');
  const classNames = modules
    .flatMap((module) => module.projects ?? [])
    .flatMap((project) => project.modules.map((entry) => entry.classifier));

  expect(classNames).toEqual(expect.arrayContaining(listLocalClassNames('android')));
});

test('every Gradle project that a local module depends on is linked', async () => {
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const { modules } = await runAutolinking('resolve', 'android');
  const projectNames = [
    ...Object.keys(dependencies),
    ...modules.flatMap((module) => module.projects ?? []).map((project) => project.name),
  ];
  const buildScripts = readSources('modules', 'build.gradle').join('\n');

  expect(projectNames).toEqual(
    expect.arrayContaining(findNames(buildScripts, /project\(':([\w-]+)'\)/g)),
  );
});
