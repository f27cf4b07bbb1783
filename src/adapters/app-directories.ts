import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

function ensureExists(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** The local storage root. On iOS it is `Documents`, which the Files app shows. */
export function getMusicDirectory(): Directory {
  return Platform.OS === 'ios'
    ? Paths.document
    : ensureExists(new Directory(Paths.document, 'music'));
}

/** For the database and the artwork: outside the music directory, and never purged as caches are. */
export function getDataDirectory(): Directory {
  return ensureExists(
    Platform.OS === 'ios'
      ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'Clarino')
      : new Directory(Paths.document, 'data'),
  );
}
