import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withIosBackgroundAudio: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = new Set(mod.modResults.UIBackgroundModes).add('audio');
    mod.modResults.UIBackgroundModes = [...modes];
    return mod;
  });

export default withIosBackgroundAudio;
