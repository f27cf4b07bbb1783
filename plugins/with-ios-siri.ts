import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Declares the media intents that targets/app/AppDelegate+Siri.swift handles. */
const withIosSiri: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, {
      INIntentsSupported: ['INAddMediaIntent', 'INPlayMediaIntent', 'INUpdateMediaAffinityIntent'],
      INSupportedMediaCategories: ['INMediaCategoryMusic'],
      NSSiriUsageDescription: 'Siri receives your requests so that it can play your music.',
    });
    return mod;
  });
  return withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.siri'] = true;
    return mod;
  });
};

export default withIosSiri;
