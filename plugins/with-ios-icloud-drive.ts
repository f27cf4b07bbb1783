import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Gives the app an iCloud Drive container, and shows its Documents directory in the Files app. */
const withIosICloudDrive: ConfigPlugin = (config) => {
  const containerId = `iCloud.${config.ios?.bundleIdentifier}`;

  const configWithEntitlements = withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.icloud-services'] = ['CloudDocuments'];
    mod.modResults['com.apple.developer.icloud-container-identifiers'] = [containerId];
    mod.modResults['com.apple.developer.ubiquity-container-identifiers'] = [containerId];
    return mod;
  });

  return withInfoPlist(configWithEntitlements, (mod) => {
    mod.modResults.NSUbiquitousContainers = {
      [containerId]: {
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerName: config.name,
        NSUbiquitousContainerSupportedFolderLevels: 'Any',
      },
    };
    return mod;
  });
};

export default withIosICloudDrive;
