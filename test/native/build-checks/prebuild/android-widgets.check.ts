import { readProjectFile } from '../../native-sources';
import { findComponent, listActions } from './generated-project';

const RESOURCE_DIRECTORY = 'modules/home-widgets/android/src/main/res';

describe.each(['NowPlayingWidgetProvider', 'PlaylistsWidgetProvider'])('%s', (className) => {
  const findReceiver = () => findComponent('receiver', `app.clarino.homewidgets.${className}`);

  test('receives widget updates', async () => {
    expect(listActions(await findReceiver())).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
    ]);
  });

  test('is not exported', async () => {
    expect((await findReceiver()).$['android:exported']).toBe('false');
  });

  test('refers to a provider description', async () => {
    const [metadata] = (await findReceiver())['meta-data'];
    const resourcePath = metadata.$['android:resource'].slice(1);

    expect(metadata.$['android:name']).toBe('android.appwidget.provider');
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/${resourcePath}.xml`)).toContain(
      '<appwidget-provider',
    );
  });

  test('has a translated label', async () => {
    const stringName = (await findReceiver()).$['android:label'].replace('@string/', '');

    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values-fr/strings.xml`)).toContain(
      `<string name="${stringName}">`,
    );
  });
});
