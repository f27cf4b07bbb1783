import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const OUTPUT_DIRECTORY_NAMES = ['.cxx', 'build', 'generated', 'node_modules'];

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Lists the source files under `directory`. Both it and the results are relative to the project. */
export function listSourceFiles(directory: string, extension: string): string[] {
  const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);
  if (!existsSync(absoluteDirectory)) return [];
  return readdirSync(absoluteDirectory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return entry.name.endsWith(extension) ? [entryPath] : [];
    return OUTPUT_DIRECTORY_NAMES.includes(entry.name) ? [] : listSourceFiles(entryPath, extension);
  });
}

export function readSources(directory: string, extension: string) {
  return listSourceFiles(directory, extension).map(readProjectFile);
}

/** Returns the first capture group of every match, sorted and without duplicates. */
export function findNames(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}
