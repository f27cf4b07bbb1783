// A relative path has `/` separators and no leading or trailing one. The root is `''`.

export function joinPath(directory: string, name: string): string {
  return directory === '' ? name : `${directory}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the extension in lower case without its dot, or `''`. */
export function getExtension(path: string): string {
  const name = getBaseName(path);
  const dotIndex = name.lastIndexOf('.');
  return dotIndex <= 0 ? '' : name.slice(dotIndex + 1).toLowerCase();
}

/** Returns the base name without its extension. */
export function getStem(path: string): string {
  const name = getBaseName(path);
  const dotIndex = name.lastIndexOf('.');
  return dotIndex <= 0 ? name : name.slice(0, dotIndex);
}
