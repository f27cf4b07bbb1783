const FILE_SCHEME = 'file://';

export function isContentUri(path: string): boolean {
  return path.startsWith('content://');
}

/**
 * Encodes every reserved character. expo-file-system's own joining leaves some, such as `[`, that
 * `java.net.URI` refuses. A `content://` URI is returned unchanged.
 */
export function convertPathToUri(path: string): string {
  if (isContentUri(path)) return path;
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Drops a trailing slash. A `content://` URI stays encoded. */
export function convertUriToPath(uri: string): string {
  const trimmedUri = uri.replace(/\/$/, '');
  return isContentUri(uri) ? trimmedUri : decodeURIComponent(trimmedUri.slice(FILE_SCHEME.length));
}
