// A list is `songs`, `album/ID` and so on, and a range of it is `LIST@2@5`.
// A playable row is `play/LIST#shuffle` or `play/LIST#INDEX:TRACK_ID`.
import type { TrackCollection } from '@/database/library.types';
import { parseMediaId } from '../hands-free/media-reference';

export interface PlayTarget {
  collection: TrackCollection;
  /** Null to shuffle. `index` tells apart the entries of a track that a playlist has twice. */
  entry: { index: number; trackId: string } | null;
}

export function formatRangeId(listId: string, path: number[]): string {
  return [listId, ...path].join('@');
}

export function parseRangeId(nodeId: string): { listId: string; path: number[] } {
  const [listId = '', ...indexes] = nodeId.split('@');
  return { listId, path: indexes.map(Number) };
}

export function formatCollectionId(collection: TrackCollection): string {
  if ('id' in collection) return `${collection.type}/${collection.id}`;
  return collection.type === 'all' ? 'songs' : 'favorites';
}

export function parseCollectionId(listId: string): TrackCollection | null {
  if (listId === 'songs') return { type: 'all' };
  if (listId === 'favorites') return { type: 'favorites' };
  const reference = parseMediaId(listId);
  return reference && reference.kind !== 'song' ? { type: reference.kind, id: reference.id } : null;
}

export function formatPlayId({ collection, entry }: PlayTarget): string {
  const suffix = entry ? `${entry.index}:${entry.trackId}` : 'shuffle';
  return `play/${formatCollectionId(collection)}#${suffix}`;
}

export function parsePlayId(nodeId: string): PlayTarget | null {
  const [, listId = '', index, trackId] = /^play\/(.+)#(?:shuffle|(\d+):(.+))$/.exec(nodeId) ?? [];
  const collection = parseCollectionId(listId);
  return collection && { collection, entry: trackId ? { index: Number(index), trackId } : null };
}
