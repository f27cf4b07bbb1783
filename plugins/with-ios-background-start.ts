import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n';

const OBSERVER_REGISTRATION = `
    NotificationCenter.default.addObserver(
      self,
      selector: #selector(startJavaScript),
      name: Notification.Name("ClarinoStartJavaScript"),
      object: nil)
`;

const START_METHOD = `
extension AppDelegate {
  /// Runs the bundle without mounting a screen, unless it is already running. A phone scene that
  /// connects later mounts its root view in the same runtime.
  @objc private func startJavaScript() {
    guard let factory = reactNativeFactory else { return }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
  }
}
`;

export function addBackgroundStart(appDelegate: string): string {
  if (appDelegate.includes(START_METHOD)) return appDelegate;
  if (!appDelegate.includes(FACTORY_ASSIGNMENT)) {
    throw new Error(`AppDelegate.swift lacks "${FACTORY_ASSIGNMENT.trim()}"`);
  }
  return (
    appDelegate.replace(FACTORY_ASSIGNMENT, FACTORY_ASSIGNMENT + OBSERVER_REGISTRATION) +
    START_METHOD
  );
}

/**
 * Expo starts React Native only for a phone window. After a launch by the car, Siri, a widget or a
 * media button, native code starts it by posting `ClarinoStartJavaScript` on the main thread.
 */
const withIosBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = addBackgroundStart(mod.modResults.contents);
    return mod;
  });

export default withIosBackgroundStart;
