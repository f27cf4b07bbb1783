import { useStore } from 'zustand';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';

export interface TrackStatus {
  isCurrent: boolean;
  isPlaying: boolean;
  /** The file is only in the cloud drive, and the device is offline. */
  isUnavailable: boolean;
}

/** Each selector returns a boolean, so a row renders again only when its own status changes. */
export function useTrackStatus(track: Track): TrackStatus {
  const { network } = useServices();
  const isCurrent = usePlayback((state) => state.currentTrack?.id === track.id);
  const isPlaying = usePlayback((state) => isCurrent && state.status === 'playing');
  const isUnavailable = useStore(
    network.store,
    (state) => track.downloadState !== 'local' && !state.isOnline,
  );
  return { isCurrent, isPlaying, isUnavailable };
}
