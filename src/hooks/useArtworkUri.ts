import { useServices } from './useServices';

export function useArtworkUri(artworkPath: string | null): string | null {
  const { library } = useServices();
  return artworkPath === null ? null : library.getArtworkUri(artworkPath);
}
