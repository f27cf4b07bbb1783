import { execFileSync } from 'node:child_process';
import { addBackgroundStart } from './with-ios-background-start';
import { adoptSceneLifecycle } from './with-ios-scene-lifecycle';

const templateAppDelegate = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

describe.each([adoptSceneLifecycle, addBackgroundStart])('%o', (transformSource) => {
  test("changes Expo's template", () => {
    expect(transformSource(templateAppDelegate)).not.toBe(templateAppDelegate);
  });

  test('changes nothing on a second prebuild', () => {
    const appDelegate = transformSource(templateAppDelegate);

    expect(transformSource(appDelegate)).toBe(appDelegate);
  });

  test('rejects an app delegate of an unknown shape', () => {
    expect(() => transformSource('class AppDelegate: UIResponder {}')).toThrow(
      'AppDelegate.swift lacks',
    );
  });
});
