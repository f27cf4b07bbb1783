import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** The `UIAppFonts` of targets/widgets/Info.plist. */
const FONT_PATHS = [
  '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
  '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
];

/** Adds the extension in targets/widgets, with its fonts and the App Group that holds its state. */
const withIosWidgets: ConfigPlugin = (config) => {
  // Set on the config, not in a mod, because apple-targets copies the group from there.
  config.ios = {
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
    },
  };
  config = withDangerousMod(config, [
    'ios',
    async (mod) => {
      const fontDirectory = path.join(mod.modRequest.projectRoot, 'targets/widgets/fonts');
      for (const fontPath of FONT_PATHS) {
        await cp(require.resolve(fontPath), path.join(fontDirectory, path.basename(fontPath)));
      }
      return mod;
    },
  ]);
  return withPlugins(config, ['@bacons/apple-targets']);
};

export default withIosWidgets;
