import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';

export function usePlaylists(searchText = '') {
  const { playlists } = useServices();
  const search = searchText.trim();
  return useDatabaseQuery({
    key: ['playlists', search],
    topics: ['playlists', 'library'],
    keepsPreviousData: true,
    loadData: async () => ({ search, rows: await playlists.listPlaylists({ search }) }),
  });
}
