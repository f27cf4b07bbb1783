import type { ConfigPlugin } from 'expo/config-plugins';
import { createIntentFilter, withManifestComponent } from './android-manifest';

/** `resourceName` names both the label and the provider's description in modules/home-widgets. */
const WIDGETS = [
  { className: 'NowPlayingWidgetProvider', resourceName: 'clarino_widget_now_playing' },
  { className: 'PlaylistsWidgetProvider', resourceName: 'clarino_widget_playlists' },
];

const withAndroidWidgets: ConfigPlugin = (config) => {
  for (const { className, resourceName } of WIDGETS) {
    config = withManifestComponent(config, {
      tag: 'receiver',
      component: {
        $: {
          'android:name': `app.clarino.homewidgets.${className}`,
          'android:exported': 'false',
          'android:label': `@string/${resourceName}`,
        },
        'intent-filter': [createIntentFilter(['android.appwidget.action.APPWIDGET_UPDATE'])],
        'meta-data': [
          {
            $: {
              'android:name': 'android.appwidget.provider',
              'android:resource': `@xml/${resourceName}`,
            },
          },
        ],
      },
    });
  }
  return config;
};

export default withAndroidWidgets;
