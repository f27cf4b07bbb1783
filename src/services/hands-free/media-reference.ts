import type { MediaKind } from '@/ports/voice-assistant';

export interface MediaReference {
  kind: MediaKind;
  id: string;
}

const MEDIA_KINDS: MediaKind[] = ['song', 'album', 'artist', 'playlist'];

/** Ids are hashes or UUIDs, so they need no escaping. */
export function formatMediaId({ kind, id }: MediaReference): string {
  return `${kind}/${id}`;
}

export function parseMediaId(mediaId: string): MediaReference | null {
  const [kindText, id, ...otherSegments] = mediaId.split('/');
  const kind = MEDIA_KINDS.find((knownKind) => knownKind === kindText);
  return kind && id && otherSegments.length === 0 ? { kind, id } : null;
}

/** The route `app/open/[...segments].tsx` handles this link. */
export function formatMediaLink(reference: MediaReference): string {
  return `clarino://open/${formatMediaId(reference)}`;
}
