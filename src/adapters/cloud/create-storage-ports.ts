import { Platform } from 'react-native';
import type { Ports } from '@/ports';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createPhoneFilePicker } from '../phone-file-picker';
import { createPhoneFileStorage } from '../phone-file-storage';
import { createDirectoryDrive } from './directory-drive';
import { createICloudPorts } from './icloud-drive';

export function createStoragePorts(
  keyValueStorage: KeyValueStorage,
): Pick<Ports, 'cloudDrive' | 'filePicker' | 'fileStorage'> {
  const filePicker = createPhoneFilePicker();
  const fileStorage = createPhoneFileStorage();
  if (Platform.OS === 'ios') return { filePicker, ...createICloudPorts(fileStorage) };
  const cloudDrive = createDirectoryDrive({ filePicker, fileStorage, keyValueStorage });
  return { cloudDrive, filePicker, fileStorage };
}
