import { getDocumentTreeModule } from '../../modules/document-tree/src';
import { documentTreeStorage } from './document-tree-storage';

vi.mock('../../modules/document-tree/src', () => ({ getDocumentTreeModule: vi.fn() }));

const ROOT_URI = 'content://provider/tree/root';

/** A provider whose document ids say nothing about names or parents. */
function installProvider() {
  const documents = new Map();
  let documentCount = 0;
  const provider = {
    getDocument: async (uri) => documents.get(uri),
    listChildren: async (uri) => [...documents.values()].filter((child) => child.parentUri === uri),
    async createDocument(parentUri, name, isDirectory) {
      const uri = `${ROOT_URI}/document/${++documentCount}`;
      documents.set(uri, { uri, parentUri, name, isDirectory, sizeBytes: 0, modifiedAt: 0 });
      return uri;
    },
    async renameDocument(uri, name) {
      documents.get(uri).name = name;
      return uri;
    },
    deleteDocument: async (uri) => void documents.delete(uri),
    copyContent: vi.fn(async (_sourceUri, uri) => void (documents.get(uri).sizeBytes = 9)),
  };
  vi.mocked(getDocumentTreeModule).mockReturnValue(provider);
  return { ...provider, listNames: () => [...documents.values()].map(({ name }) => name) };
}

test('resolves a copied file by its relative path', async () => {
  installProvider();
  const directory = await documentTreeStorage.createDirectory(ROOT_URI, 'Ann/Blue');

  const entry = await documentTreeStorage.copyFile('/tmp/a.flac', directory, 'a #1.flac');

  expect(entry).toMatchObject({ name: 'a #1.flac', sizeBytes: 9 });
  expect(await documentTreeStorage.resolvePath(ROOT_URI, 'Ann/Blue/a #1.flac')).toBe(entry.path);
});

test('resolves a path under a missing directory to null', async () => {
  installProvider();

  expect(await documentTreeStorage.resolvePath(ROOT_URI, 'Ann/a.flac')).toBeNull();
});

test('reuses existing directories', async () => {
  const provider = installProvider();

  await documentTreeStorage.createDirectory(ROOT_URI, 'Ann/Blue');
  await documentTreeStorage.createDirectory(ROOT_URI, 'Ann/Red');

  expect(provider.listNames()).toEqual(['Ann', 'Blue', 'Red']);
});

test('a failed copy leaves no document', async () => {
  const provider = installProvider();
  provider.copyContent.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(documentTreeStorage.copyFile('/a.flac', ROOT_URI, 'a.flac')).rejects.toThrow(
    'ENOSPC',
  );

  expect(provider.listNames()).toEqual([]);
});

test('an unfinished copy is hidden, and a retry replaces it', async () => {
  const provider = installProvider();
  provider.copyContent.mockReturnValueOnce(new Promise(() => undefined));
  void documentTreeStorage.copyFile('/a.flac', ROOT_URI, 'a.flac');
  await expect.poll(provider.listNames).toEqual([expect.stringMatching(/^\./)]);

  await documentTreeStorage.copyFile('/a.flac', ROOT_URI, 'a.flac');

  expect(provider.listNames()).toEqual(['a.flac']);
});

test('refuses to replace a file', async () => {
  await installProvider().createDocument(ROOT_URI, 'a.flac', false);

  await expect(documentTreeStorage.copyFile('/a.flac', ROOT_URI, 'a.flac')).rejects.toThrow(
    'exists',
  );
});
