import { getICloudDriveModule } from '../../../modules/icloud-drive/src';
import { createICloudPorts } from './icloud-drive';

vi.mock('../../../modules/icloud-drive/src', () => ({ getICloudDriveModule: vi.fn() }));

const DOCUMENTS_PATH = '/var/Mobile Documents/Clarino/Documents';
const ITEM = {
  path: `/private${DOCUMENTS_PATH}/Blue/1.flac`,
  sizeBytes: 9,
  modifiedAt: 5,
  isDownloaded: false,
  isDownloading: false,
  downloadedPercent: 0,
  isUploaded: true,
  isUploading: false,
  hasConflict: false,
};

async function createPorts(items = []) {
  const listeners = {};
  const nativeModule = {
    addListener: (name, listener) => (listeners[name] = listener),
    getDocumentsPath: vi.fn(async () => DOCUMENTS_PATH),
    listItems: async () => items,
    isDownloaded: async () => true,
    downloadItem: async () => {},
    copyItem: vi.fn(async () => ({ sizeBytes: 9, modifiedAt: 5 })),
  };
  vi.mocked(getICloudDriveModule).mockReturnValue(nativeModule);
  const plainStorage = { copyFile: vi.fn() };
  const ports = createICloudPorts(plainStorage);
  await ports.cloudDrive.getStatus();
  const events = [];
  ports.cloudDrive.subscribe((event) => events.push(event));
  const changeItem = (changes) =>
    listeners.onItemsChange({ changedItems: [{ ...ITEM, ...changes }], hasOtherChanges: false });
  return { ...ports, nativeModule, plainStorage, events, changeItem };
}

test('reports a missing container as signed out', async () => {
  const { cloudDrive, nativeModule } = await createPorts();
  nativeModule.getDocumentsPath.mockResolvedValue(null);

  expect((await cloudDrive.getStatus()).availability).toBe('signedOut');
});

test('derives the relative path of an item that is reported under /private', async () => {
  const { cloudDrive } = await createPorts([ITEM]);

  expect(await cloudDrive.listFiles()).toMatchObject([
    { relativePath: 'Blue/1.flac', name: '1.flac', isCloudOnly: true },
  ]);
});

test('lists a download as complete before the query reports it', async () => {
  const { cloudDrive } = await createPorts([ITEM]);
  await cloudDrive.downloadFile('Blue/1.flac');

  expect(await cloudDrive.listFiles()).toMatchObject([{ isCloudOnly: false }]);
});

test('lists a copy as not uploaded until the query reports it', async () => {
  const items = [];
  const { cloudDrive, fileStorage } = await createPorts(items);
  await fileStorage.copyFile('/tmp/1.flac', `${DOCUMENTS_PATH}/Blue`, '1.flac');
  expect(await cloudDrive.listFiles()).toMatchObject([{ isUploaded: false }]);

  items.push(ITEM);
  expect(await cloudDrive.listFiles()).toMatchObject([{ isUploaded: true }]);
});

test('leaves a copy outside the container to the plain file storage', async () => {
  const { fileStorage, plainStorage } = await createPorts();
  await fileStorage.copyFile('/tmp/1.flac', `${DOCUMENTS_PATH} 2`, '1.flac');

  expect(plainStorage.copyFile).toHaveBeenCalledOnce();
});

test('download progress does not announce a change of the files', async () => {
  const { events, changeItem } = await createPorts();
  changeItem({ isDownloading: true, downloadedPercent: 25 });

  expect(events).toEqual([
    { type: 'downloadProgressed', relativePath: 'Blue/1.flac', fraction: 0.25 },
  ]);
});

test('a finished upload announces a change of the files', async () => {
  const { events, changeItem } = await createPorts();
  changeItem({ isUploaded: true });

  expect(events).toEqual([{ type: 'filesChanged' }]);
});
