import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const CLASS_DECLARATION = 'class AppDelegate: ExpoAppDelegate {';
const SCENE_CLASS_DECLARATION =
  'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {';
const WINDOW_CREATION = /#if os\(iOS\) \|\| os\(tvOS\)\n\s*window = UIWindow\([\s\S]*?#endif\n\n/;

/** Leaves the window to Expo's scene delegate, which gets the factory from the app delegate. */
export function adoptSceneLifecycle(appDelegate: string): string {
  if (appDelegate.includes(SCENE_CLASS_DECLARATION)) return appDelegate;
  if (!appDelegate.includes(CLASS_DECLARATION) || !WINDOW_CREATION.test(appDelegate)) {
    throw new Error(`AppDelegate.swift lacks "${CLASS_DECLARATION}" or ${WINDOW_CREATION}`);
  }
  return appDelegate
    .replace(CLASS_DECLARATION, SCENE_CLASS_DECLARATION)
    .replace(WINDOW_CREATION, '');
}

/**
 * Adopts the scene lifecycle, which the iOS 27 SDK requires. Expo's own option writes a single-scene
 * manifest, but CarPlay and in-app Siri handling need multiple scenes.
 */
const withIosSceneLifecycle: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest as
      { UISceneConfigurations?: object } | undefined;
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...manifest?.UISceneConfigurations,
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Phone',
            UISceneClassName: 'UIWindowScene',
            UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = adoptSceneLifecycle(mod.modResults.contents);
    return mod;
  });
};

export default withIosSceneLifecycle;
