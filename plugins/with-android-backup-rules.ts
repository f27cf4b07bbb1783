import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidResource } from './android-resource';

// Android skips the whole cloud backup above 25 MB, so it holds the databases and no music or
// artwork. AsyncStorage is in the `database` domain; src/adapters/app-directories.ts sets the rest.
const CLOUD_RULES = `
    <include domain="database" path="." />
    <include domain="file" path="data/library.db" />
    <include domain="file" path="data/library.db-wal" />`;

// The keys that decrypt the secure store never leave the device.
const TRANSFER_RULES = `
    <exclude domain="sharedpref" path="SecureStore.xml" />`;

const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';

/** For Android 11 and earlier. */
const FULL_BACKUP_CONTENT = `${XML_DECLARATION}
<full-backup-content>${CLOUD_RULES}
</full-backup-content>
`;

const DATA_EXTRACTION_RULES = `${XML_DECLARATION}
<data-extraction-rules>
  <cloud-backup>${CLOUD_RULES}
  </cloud-backup>
  <device-transfer>${TRANSFER_RULES}
  </device-transfer>
</data-extraction-rules>
`;

/** Keeps playlists, favorites and settings restorable, however much music the app holds. */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  config = withAndroidResource(config, {
    resourcePath: 'xml/full_backup_content.xml',
    readContent: () => FULL_BACKUP_CONTENT,
  });
  config = withAndroidResource(config, {
    resourcePath: 'xml/data_extraction_rules.xml',
    readContent: () => DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

export default withAndroidBackupRules;
