import { findNames, listSourceFiles, readProjectFile, readSources } from './native-sources';

const LOCALIZED_LITERAL =
  /(?:localized:|[tT]itle:|Dialog:|LocalizedStringResource =|DisplayName\(|\.description\() ?"(.+?)"/g;

function readStrings(stringsPath) {
  const entries = readProjectFile(stringsPath).matchAll(/^"(.+)" = "(.+)";$/gm);
  return Object.fromEntries([...entries].map(([, key, value]) => [key, value]));
}

const listKeys = (stringsPath) => Object.keys(readStrings(stringsPath)).sort();

test.each(listSourceFiles('targets', '.strings').filter((name) => name.includes('en.lproj')))(
  '%s has the same keys in French',
  (englishPath) => {
    expect(listKeys(englishPath.replace('en.lproj', 'fr.lproj'))).toEqual(listKeys(englishPath));
  },
);

test.each([
  ['targets/app', ['targets/app', 'targets/widgets/_shared', 'modules/carplay']],
  ['targets/widgets', ['targets/widgets']],
])('%s translates exactly the strings that its Swift uses', (directory, sourceDirectories) => {
  const swift = sourceDirectories.flatMap((name) => readSources(name, '.swift')).join('\n');

  expect(listKeys(`${directory}/fr.lproj/Localizable.strings`)).toEqual(
    findNames(swift, LOCALIZED_LITERAL),
  );
});

test('every App Shortcut phrase has a translation', () => {
  const swift = readProjectFile('targets/app/ClarinoShortcuts.swift').replaceAll(
    '\\(.applicationName)',
    '${applicationName}',
  );

  expect(listKeys('targets/app/fr.lproj/AppShortcuts.strings')).toEqual(
    findNames(swift, /^ +"(.+)",$/gm),
  );
});

test.each(['en', 'fr'])('every %s phrase names the app, as Siri requires', (language) => {
  const phrases = Object.values(readStrings(`targets/app/${language}.lproj/AppShortcuts.strings`));

  expect(phrases.filter((phrase) => phrase.includes('${applicationName}'))).toEqual(phrases);
});
