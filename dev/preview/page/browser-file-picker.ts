import type { FilePicker } from '@/ports/file-picker';
import type { FileEntry, FileStorage } from '@/ports/file-storage';
import { ENDPOINTS } from '../protocol';

type ChooserOptions = Partial<Pick<HTMLInputElement, 'multiple' | 'webkitdirectory'>>;

/** Resolves with no files if the user cancels. */
function openFileChooser(options: ChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(Object.assign(input, options));
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

async function uploadFile(file: File, relativePath: string): Promise<FileEntry> {
  const url = `${ENDPOINTS.upload}?path=${encodeURIComponent(relativePath)}`;
  const response = await fetch(url, { method: 'POST', body: file });
  if (!response.ok) throw new Error(`Upload of path=${relativePath} got status=${response.status}`);
  const path = await response.text();
  return {
    type: 'file',
    name: file.name,
    path,
    sizeBytes: file.size,
    modifiedAt: file.lastModified,
  };
}

async function pickAndUploadFiles(options: ChooserOptions): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const file of await openFileChooser(options)) {
    entries.push(await uploadFile(file, `${crypto.randomUUID()}/${file.name}`));
  }
  return entries;
}

/** The browser's file chooser. A page has no paths, so it uploads copies to the data directory. */
export function createBrowserFilePicker(fileStorage: FileStorage): FilePicker {
  return {
    pickFiles: () => pickAndUploadFiles({ multiple: true }),
    pickTextFile: async () => (await pickAndUploadFiles({}))[0] ?? null,
    async pickDirectory() {
      const uploadId = crypto.randomUUID();
      let directory = null;
      for (const file of await openFileChooser({ webkitdirectory: true })) {
        const { path } = await uploadFile(file, `${uploadId}/${file.webkitRelativePath}`);
        const [name = ''] = file.webkitRelativePath.split('/');
        directory = { name, path: path.slice(0, -file.webkitRelativePath.length) + name };
      }
      return directory && { type: 'directory', ...directory };
    },
    async releaseFiles(paths) {
      await Promise.all(paths.map((path) => fileStorage.deleteFile(path)));
    },
  };
}
