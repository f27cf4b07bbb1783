import type { ConfigPlugin } from 'expo/config-plugins';
import { withManifestComponent } from './android-manifest';

/** Lists the app in Android Auto. The descriptor is a resource of modules/media-session. */
const withAndroidAuto: ConfigPlugin = (config) =>
  withManifestComponent(config, {
    tag: 'meta-data',
    component: {
      $: {
        'android:name': 'com.google.android.gms.car.application',
        'android:resource': '@xml/clarino_automotive_app',
      },
    },
  });

export default withAndroidAuto;
