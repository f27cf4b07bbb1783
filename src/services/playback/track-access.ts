import type { Track } from '@/database/library.types';

export type TrackPreparation =
  /** `track` is the current row, which a download may have given its tags. */
  | { status: 'ready'; track: Track }
  /** The file is not on the device and cannot be fetched now. The queue passes over it. */
  | { status: 'offline' }
  | { status: 'failed' };

export interface TrackAccess {
  /**
   * Resolves once the track's file can be opened, after downloading it if necessary. Playback calls
   * it for the current track and, ahead of time, for the next one, so calls can overlap.
   */
  prepareTrack(track: Track): Promise<TrackPreparation>;
}
