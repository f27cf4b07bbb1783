import type { ConfigPlugin } from 'expo/config-plugins';
import { createIntentFilter, withManifestComponent } from './android-manifest';

/** Assistants offer "play X on Clarino" only if an activity declares this action. */
const withAndroidPlayFromSearch: ConfigPlugin = (config) =>
  withManifestComponent(config, {
    tag: 'activity',
    component: {
      $: {
        'android:name': 'app.clarino.mediasession.PlayFromSearchActivity',
        'android:exported': 'true',
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
      'intent-filter': [
        createIntentFilter(
          ['android.media.action.MEDIA_PLAY_FROM_SEARCH'],
          ['android.intent.category.DEFAULT'],
        ),
      ],
    },
  });

export default withAndroidPlayFromSearch;
