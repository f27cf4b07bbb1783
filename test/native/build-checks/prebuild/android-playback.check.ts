import { findNames, listSourceFiles, readSources } from '../../native-sources';
import { findComponent, listActions, readGeneratedFile, readManifest } from './generated-project';

const SERVICE_NAME = 'app.clarino.mediasession.PlaybackService';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

async function listPermissions({ isBlocked }) {
  return (await readManifest())['uses-permission']
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

test('requests only the permissions that the app needs', async () => {
  expect(await listPermissions({ isBlocked: false })).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('blocks the storage permissions that libraries add', async () => {
  expect(await listPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('exports a foreground service for media playback', async () => {
  expect((await findComponent('service', SERVICE_NAME)).$).toMatchObject({
    'android:exported': 'true',
    'android:foregroundServiceType': 'mediaPlayback',
  });
});

test('the service accepts Media3 and platform browsers', async () => {
  expect(listActions(await findComponent('service', SERVICE_NAME))).toEqual([
    'androidx.media3.session.MediaLibraryService',
    'android.media.browse.MediaBrowserService',
  ]);
});

test('a media button can restart playback', async () => {
  const receiver = await findComponent('receiver', 'androidx.media3.session.MediaButtonReceiver');

  expect(listActions(receiver)).toEqual(['android.intent.action.MEDIA_BUTTON']);
});

test('declares a media app to Android Auto', async () => {
  const metadata = await findComponent('meta-data', 'com.google.android.gms.car.application');
  const resourceName = metadata.$['android:resource'].replace('@xml/', '');

  expect(readSources('modules', `${resourceName}.xml`)).toEqual([
    expect.stringContaining('<uses name="media" />'),
  ]);
});

test('exports the artwork provider under the authority that Kotlin uses', async () => {
  const provider = await findComponent('provider', 'app.clarino.mediasession.ArtworkProvider');

  expect(provider.$).toMatchObject({
    'android:authorities': '${applicationId}.artwork',
    'android:exported': 'true',
  });
});

test('an activity handles voice searches', async () => {
  const activity = await findComponent(
    'activity',
    'app.clarino.mediasession.PlayFromSearchActivity',
  );

  expect(listActions(activity)).toEqual(['android.media.action.MEDIA_PLAY_FROM_SEARCH']);
});

test('every Clarino class in the manifest has a Kotlin file', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const pattern = /<(?:activity|provider|receiver|service) android:name="(app\.clarino\.[\w.]+)"/g;
  const classNames = findNames(manifest, pattern);
  const sourceClassNames = listSourceFiles('modules', '.kt').map((sourcePath) =>
    sourcePath.replace(/^.*\/java\/|\.kt$/g, '').replaceAll('/', '.'),
  );

  expect(classNames).toContain(SERVICE_NAME);
  expect(sourceClassNames).toEqual(expect.arrayContaining(classNames));
});

test('replaces the notification icon of Media3', () => {
  const icon = readGeneratedFile(
    `${RESOURCE_DIRECTORY}/drawable/media3_notification_small_icon.png`,
  );

  expect(icon.slice(1, 4)).toBe('PNG');
});

test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
  '%s includes the library database',
  async (attribute) => {
    const [application] = (await readManifest()).application;
    const rules = readGeneratedFile(
      `${RESOURCE_DIRECTORY}/${application.$[attribute].slice(1)}.xml`,
    );

    expect(rules).toContain('<include domain="file" path="data/library.db" />');
  },
);
