import { hashText } from '@/lib/hash-text';
import type { DirectoryEntry, FileEntry, FileStorage } from '@/ports/file-storage';
import { getDocumentTreeModule, type TreeDocument } from '../../modules/document-tree/src';
import { convertPathToUri } from './file-uris';

/** The operations that differ between a file system path and a `content://` URI. */
export type StorageBackend = Pick<
  FileStorage,
  'listDirectory' | 'resolvePath' | 'createDirectory' | 'readBytes' | 'copyFile' | 'deleteFile'
>;

function createFileEntry({ uri, name, sizeBytes, modifiedAt }: TreeDocument): FileEntry {
  return { type: 'file', name, path: uri, sizeBytes, modifiedAt };
}

function createEntry(document: TreeDocument): FileEntry | DirectoryEntry {
  if (!document.isDirectory) return createFileEntry(document);
  return { type: 'directory', name: document.name, path: document.uri };
}

function splitPath(relativePath: string): string[] {
  return relativePath.split('/').filter((name) => name !== '');
}

/** A document id is opaque, so a child is found by listing its directory. */
async function findChild(directoryUri: string, name: string): Promise<string | null> {
  const children = await getDocumentTreeModule().listChildren(directoryUri);
  return children.find((child) => child.name === name)?.uri ?? null;
}

export const documentTreeStorage: StorageBackend = {
  listDirectory: async (directory) =>
    (await getDocumentTreeModule().listChildren(directory)).map(createEntry),

  async resolvePath(directory, relativePath) {
    let uri: string | null = directory;
    for (const name of splitPath(relativePath)) uri = uri && (await findChild(uri, name));
    return uri;
  },

  async createDirectory(directory, relativePath) {
    let uri = directory;
    for (const name of splitPath(relativePath)) {
      uri =
        (await findChild(uri, name)) ??
        (await getDocumentTreeModule().createDocument(uri, name, true));
    }
    return uri;
  },

  readBytes: (path, offset, length) => getDocumentTreeModule().readBytes(path, offset, length),

  async copyFile(sourcePath, directory, name) {
    const documentTree = getDocumentTreeModule();
    // The scan ignores this hidden name, and a retry replaces what a killed process left under it.
    const partialName = `.${hashText(name)}.partial`;
    for (const child of await documentTree.listChildren(directory)) {
      if (child.name === name) throw new Error(`name=${name} exists in directory=${directory}`);
      if (child.name === partialName) await documentTree.deleteDocument(child.uri);
    }
    let uri = await documentTree.createDocument(directory, partialName, false);
    try {
      await documentTree.copyContent(convertPathToUri(sourcePath), uri);
      uri = await documentTree.renameDocument(uri, name);
    } catch (error) {
      await documentTree.deleteDocument(uri);
      throw error;
    }
    return createFileEntry(await documentTree.getDocument(uri));
  },

  deleteFile: (path) => getDocumentTreeModule().deleteDocument(path),
};
