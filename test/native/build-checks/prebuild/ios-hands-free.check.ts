import { rmSync } from 'node:fs';
import path from 'node:path';
import { findNames, listSourceFiles, readProjectFile, readSources } from '../../native-sources';
import {
  readEntitlements,
  readGeneratedFile,
  readInfoPlist,
  readPropertyList,
  readXcodeObjects,
} from './generated-project';
import { runPrebuild } from './run-prebuild';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const listFileNames = (directory, extension) =>
  listSourceFiles(directory, extension).map((filePath) => path.basename(filePath));

function findTarget(name) {
  return Object.values(readXcodeObjects().PBXNativeTarget).find((target) => target.name === name);
}

/** Returns the file names in the app's build phases of type `phaseType`. */
function listAppBuildFiles(phaseType) {
  const phases = readXcodeObjects()[phaseType];
  return findTarget('Clarino')
    .buildPhases.flatMap(({ value }) => phases[value]?.files ?? [])
    .map(({ comment }) => comment.split(' in ')[0]);
}

describe('CarPlay', () => {
  test('declares a scene whose delegate Swift defines', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    const swift = readSources('modules/carplay', '.swift').join('\n');

    expect(UISceneConfigurations.CPTemplateApplicationSceneSessionRoleApplication).toMatchObject([
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneDelegateClassName: swift.match(/@objc\((\w+)\)/)[1],
      },
    ]);
  });

  test('CLARINO_CARPLAY=1 adds the entitlement', async () => {
    const directory = await runPrebuild({ CLARINO_CARPLAY: '1' });
    onTestFinished(() => rmSync(directory, { recursive: true }));

    expect(readEntitlements(directory)['com.apple.developer.carplay-audio']).toBe(true);
  });
});

describe('Siri', () => {
  test('has the entitlement', () => {
    expect(readEntitlements()['com.apple.developer.siri']).toBe(true);
  });

  test('declares the intents that the app delegate handles, for music', () => {
    const swift = readProjectFile('targets/app/AppDelegate+Siri.swift');

    expect(readInfoPlist()).toMatchObject({
      INIntentsSupported: findNames(swift, /case is (\w+)/g),
      INSupportedMediaCategories: ['INMediaCategoryMusic'],
    });
  });

  test('has the usage description that its strings translate', () => {
    expect(readProjectFile('targets/app/en.lproj/InfoPlist.strings')).toContain(
      `"NSSiriUsageDescription" = "${readInfoPlist().NSSiriUsageDescription}";`,
    );
  });

  test.each(['en', 'fr'])('has %s example phrases for every intent', (language) => {
    const vocabulary = readPropertyList(`targets/app/${language}.lproj/AppIntentVocabulary.plist`);

    expect(vocabulary.IntentPhrases.map(({ IntentName }) => IntentName).sort()).toEqual(
      readInfoPlist().INIntentsSupported,
    );
  });

  test('the app target compiles targets/app', () => {
    expect(listAppBuildFiles('PBXSourcesBuildPhase')).toEqual(
      expect.arrayContaining(listFileNames('targets/app', '.swift')),
    );
  });

  test.each(listFileNames('targets/app/en.lproj', ''))(
    'the app bundles %s in both languages',
    (fileName) => {
      const variantGroup = Object.values(readXcodeObjects().PBXVariantGroup).find(
        (group) => group.name === fileName,
      );

      expect(listAppBuildFiles('PBXResourcesBuildPhase')).toContain(fileName);
      expect(variantGroup.children.map(({ comment }) => comment)).toEqual(['en', 'fr']);
    },
  );
});

describe('widgets', () => {
  test('the app embeds the extension', () => {
    expect(listAppBuildFiles('PBXCopyFilesBuildPhase')).toEqual(['ClarinoWidgets.appex']);
  });

  test("the extension's identifier is the app's plus one component, as its Swift assumes", () => {
    const project = readGeneratedFile('ios/Clarino.xcodeproj/project.pbxproj');

    expect(findNames(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)).toEqual([
      'app.clarino.player',
      'app.clarino.player.widgets',
    ]);
  });

  test('the app and the extension share one App Group', () => {
    const extensionEntitlements = readPropertyList(
      'ios/.targets/ClarinoWidgets/generated.entitlements',
    );

    expect(readEntitlements()[APP_GROUPS_KEY]).toEqual(['group.app.clarino.player']);
    expect(extensionEntitlements[APP_GROUPS_KEY]).toEqual(['group.app.clarino.player']);
  });

  test('the app target compiles the intents, so that they run in its process', () => {
    const objects = readXcodeObjects();
    const exceptionSet = Object.values(objects.PBXFileSystemSynchronizedBuildFileExceptionSet).find(
      ({ target }) => objects.PBXNativeTarget[target]?.name === 'Clarino',
    );

    expect(exceptionSet.membershipExceptions).toEqual(['_shared/WidgetIntents.swift']);
  });

  test.each(['Manrope_500Medium.ttf', 'Outfit_600SemiBold.ttf'])(
    'the extension has and registers %s',
    (fileName) => {
      expect(readGeneratedFile(`targets/widgets/fonts/${fileName}`)).toContain('glyf');
      expect(readPropertyList('targets/widgets/Info.plist').UIAppFonts).toContain(fileName);
    },
  );
});
