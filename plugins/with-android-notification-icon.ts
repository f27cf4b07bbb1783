import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidResource } from './android-resource';

/** Media3 documents this resource name as the way to replace its status bar icon. */
const withAndroidNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withAndroidResource(config, {
    resourcePath: 'drawable/media3_notification_small_icon.png',
    readContent: (projectRoot) => readFile(path.join(projectRoot, iconPath)),
  });

export default withAndroidNotificationIcon;
