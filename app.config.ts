// Lets the config plugins, which are TypeScript, import their helpers.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.clarino.player';
const BACKGROUND_COLOR = '#06060A';

const appleTeamId = process.env.CLARINO_APPLE_TEAM_ID;

const config: ExpoConfig = {
  name: 'Clarino',
  slug: 'clarino',
  scheme: 'clarino',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',

  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Signs the widget extension as well as the app.
    ...(appleTeamId && { appleTeamId }),
    // An iPad build with a multi-scene manifest would offer several windows.
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // The scan compares modification times, in the app's directories and in picked ones.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
        },
        {
          // An import checks the free space first.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
        {
          // Now Playing measures the time since the last published position.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },

  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and libraries add these. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },

  plugins: [
    'expo-router',
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    // Its backup rules would exclude the database; with-android-backup-rules.ts replaces them.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    './plugins/with-ios-scene-lifecycle.ts',
    './plugins/with-ios-background-start.ts',
    './plugins/with-ios-background-audio.ts',
    ['./plugins/with-ios-carplay.ts', { hasEntitlement: process.env.CLARINO_CARPLAY === '1' }],
    './plugins/with-ios-siri.ts',
    './plugins/with-ios-app-sources.ts',
    './plugins/with-ios-widgets.ts',
    './plugins/with-ios-icloud-drive.ts',
    './plugins/with-android-playback-service.ts',
    ['./plugins/with-android-notification-icon.ts', './assets/images/notification-icon.png'],
    './plugins/with-android-auto.ts',
    './plugins/with-android-play-from-search.ts',
    './plugins/with-android-backup-rules.ts',
    './plugins/with-android-widgets.ts',
  ],
};

export default config;
