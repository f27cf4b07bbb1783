import type { TrackCollection } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { usePagedList } from './usePagedList';

export function useTrackList(collection: TrackCollection, searchText?: string) {
  const { library } = useServices();
  return usePagedList(
    {
      key: ['tracks', collection],
      topics: ['library', 'favorites'],
      loadSummary: (options) => library.getTrackSummary(collection, options),
      loadRows: (options) => library.listTracks(collection, options),
    },
    searchText,
  );
}
