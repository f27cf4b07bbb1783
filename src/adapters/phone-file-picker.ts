import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { getBaseName } from '@/lib/relative-paths';
import { forEachInSlices } from '@/lib/time-slicing';
import type { FilePicker } from '@/ports/file-picker';
import type { FileEntry } from '@/ports/file-storage';
import { getDocumentTreeModule } from '../../modules/document-tree/src';
import { convertPathToUri, convertUriToPath, isContentUri } from './file-uris';

/** The codes with which `pickDirectoryAsync` rejects on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function selectDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

export function createPhoneFilePicker(): FilePicker {
  const temporaryPaths = new Set<string>();

  async function pickDocuments(options: DocumentPickerOptions): Promise<FileEntry[]> {
    const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size, lastModified }) => {
      const path = convertUriToPath(uri);
      // Android returns the user's own document; iOS always copies it to the app's tmp directory.
      if (!isContentUri(path)) temporaryPaths.add(path);
      return { type: 'file', name, path, sizeBytes: size ?? 0, modifiedAt: lastModified };
    });
  }

  return {
    // A type filter would hide DSF, DFF and Opus files, which the systems do not all class as audio.
    pickFiles: () => pickDocuments({ type: '*/*', multiple: true }),
    pickTextFile: async () => (await pickDocuments({ type: 'text/*' }))[0] ?? null,

    async pickDirectory() {
      const directory = await selectDirectory();
      if (directory === null) return null;
      const path = convertUriToPath(directory.uri);
      const name = isContentUri(path)
        ? (await getDocumentTreeModule().getDocument(path)).name
        : getBaseName(path);
      return { type: 'directory', name, path };
    },

    releaseFiles: (paths) =>
      forEachInSlices(paths, (path) => {
        if (!temporaryPaths.delete(path)) return;
        const file = new File(convertPathToUri(path));
        if (file.exists) file.delete();
      }),
  };
}
