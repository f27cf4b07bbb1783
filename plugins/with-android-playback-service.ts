import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';
import { createIntentFilter, withManifestComponent } from './android-manifest';

/** Declares the Media3 service, the receiver that restarts it, and the provider of its artwork. */
const withAndroidPlaybackService: ConfigPlugin = (config) => {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    // For the bit-perfect mixer.
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.WAKE_LOCK',
  ]);
  config = withManifestComponent(config, {
    tag: 'service',
    component: {
      $: {
        'android:name': 'app.clarino.mediasession.PlaybackService',
        'android:exported': 'true',
        'android:foregroundServiceType': 'mediaPlayback',
      },
      'intent-filter': [
        createIntentFilter([
          'androidx.media3.session.MediaLibraryService',
          'android.media.browse.MediaBrowserService',
        ]),
      ],
    },
  });
  config = withManifestComponent(config, {
    tag: 'receiver',
    component: {
      $: {
        'android:name': 'androidx.media3.session.MediaButtonReceiver',
        'android:exported': 'true',
      },
      'intent-filter': [createIntentFilter(['android.intent.action.MEDIA_BUTTON'])],
    },
  });
  return withManifestComponent(config, {
    tag: 'provider',
    component: {
      $: {
        'android:name': 'app.clarino.mediasession.ArtworkProvider',
        'android:authorities': '${applicationId}.artwork',
        'android:exported': 'true',
      },
    },
  });
};

export default withAndroidPlaybackService;
