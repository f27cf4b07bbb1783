import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const ENTITLEMENT_KEY = 'com.apple.developer.carplay-audio';

/**
 * Declares the scene of modules/carplay. CarPlay lists the app only if it has the entitlement, and
 * signing fails with an entitlement that Apple has not granted to the team.
 */
const withIosCarPlay: ConfigPlugin<{ hasEntitlement: boolean }> = (config, { hasEntitlement }) => {
  config = withInfoPlist(config, (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest as
      { UISceneConfigurations?: object } | undefined;
    mod.modResults.UIApplicationSceneManifest = {
      ...manifest,
      UISceneConfigurations: {
        ...manifest?.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'CarPlay',
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneDelegateClassName: 'ClarinoCarPlaySceneDelegate',
          },
        ],
      },
    };
    return mod;
  });
  return withEntitlementsPlist(config, (mod) => {
    if (hasEntitlement) mod.modResults[ENTITLEMENT_KEY] = true;
    else delete mod.modResults[ENTITLEMENT_KEY];
    return mod;
  });
};

export default withIosCarPlay;
