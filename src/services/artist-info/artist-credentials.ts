import type { KeyValueStorage } from '@/ports/key-value-storage';

const CREDENTIAL_NAMES = ['discogsToken', 'spotifyClientId', 'spotifyClientSecret'] as const;

/** An empty string means that the user has entered none. */
export type ArtistCredentials = Record<(typeof CREDENTIAL_NAMES)[number], string>;

/** A credential travels in an HTTP header, which takes printable ASCII only. */
export function isValidCredential(text: string): boolean {
  return /^[!-~]{0,256}$/.test(text.trim());
}

export async function loadCredentials(secretStorage: KeyValueStorage): Promise<ArtistCredentials> {
  const entries = await Promise.all(
    CREDENTIAL_NAMES.map(async (name) => [name, (await secretStorage.getItem(name)) ?? '']),
  );
  return Object.fromEntries(entries);
}

export async function storeCredentials(
  secretStorage: KeyValueStorage,
  changes: Partial<ArtistCredentials>,
): Promise<void> {
  for (const name of CREDENTIAL_NAMES) {
    // Pasted credentials often carry a space or a line break.
    const value = changes[name]?.trim();
    if (value === undefined) continue;
    await (value === '' ? secretStorage.removeItem(name) : secretStorage.setItem(name, value));
  }
}
