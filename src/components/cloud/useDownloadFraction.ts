import { useStore } from 'zustand';
import type { Track } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';

/** Returns the fraction received of `track`, or `null` while no bytes have arrived. */
export function useDownloadFraction(track: Track | null): number | null {
  const { cloud } = useServices();
  return useStore(
    cloud.store,
    (state) => (track && state.progressByPath.get(track.relativePath)) || null,
  );
}
