import type { Track } from '@/database/library.types';
import type { AudioEngine, TrackRequest } from '@/ports/audio-engine';
import type { AudioRouteMonitor } from '@/ports/audio-route';
import type { PlaybackMachine } from '@/stores/playback.store';
import type { LibraryService } from '../library/library.types';
import type { SettingsService } from '../settings/settings.service';
import { decideDsdOutput, type DsdDecision } from '../sound/dsd-decision';
import { computeReplayGain } from '../sound/replay-gain';
import type { PlaybackErrorCode, PreparedTrack } from './playback.types';
import { findItemIndex, getCurrentItem } from './queue/queue';
import type { TrackAccess } from './track-access';

export interface TrackLoaderDependencies {
  audioEngine: AudioEngine;
  audioRouteMonitor: AudioRouteMonitor;
  library: LibraryService;
  settings: SettingsService;
  trackAccess: TrackAccess;
}

export type TrackLoader = ReturnType<typeof createTrackLoader>;

/** Turns queue items into engine requests, and keeps the current and the next one up to date. */
export function createTrackLoader(
  { store, dispatchEvent }: PlaybackMachine,
  { audioEngine, audioRouteMonitor, library, settings, trackAccess }: TrackLoaderDependencies,
) {
  /** Counts changes of the route and of the DSD settings. */
  let outputRevision = 0;

  const getLinearGain = (track: Track) =>
    computeReplayGain(track, settings.store.getState()).linearGain;

  function isLoadActive(loadId: number): boolean {
    const state = store.getState();
    return loadId === state.loadId || loadId === state.preload?.loadId;
  }

  /** Returns the current and the preloaded track, with the id that the queue now has for each. */
  function listActiveLoads(): { loadId: number; trackId: string; track: Track | null }[] {
    const { loadId, currentTrack, queue, preload } = store.getState();
    const currentItem = getCurrentItem(queue);
    if (currentItem === undefined) return [];
    const currentLoad = { loadId, trackId: currentItem.trackId, track: currentTrack };

    const nextItem = preload && queue.items[findItemIndex(queue, preload.itemId)];
    if (!nextItem || !preload.preparedTrack) return [currentLoad];
    const { track } = preload.preparedTrack;
    return [currentLoad, { loadId: preload.loadId, trackId: nextItem.trackId, track }];
  }

  /** Decides again if the output changed meanwhile: DoP must not reach an unconfirmed device. */
  async function decideForCurrentOutput(track: Track): Promise<DsdDecision | null> {
    const revision = outputRevision;
    const decision = await decideDsdOutput(track, settings.store.getState(), audioRouteMonitor);
    return revision === outputRevision ? decision : decideForCurrentOutput(track);
  }

  function reportFailure(loadId: number, code: PlaybackErrorCode): void {
    dispatchEvent({ type: 'failed', loadId, error: { code } });
  }

  async function runPreparation(loadId: number, trackId: string): Promise<void> {
    const storedTrack = await library.getTrack(trackId);
    if (!isLoadActive(loadId)) return;
    if (storedTrack === null) {
      return dispatchEvent({ type: 'trackUnavailable', loadId, reason: 'notInLibrary' });
    }
    dispatchEvent({ type: 'trackRead', loadId, track: storedTrack });

    const { shouldPlay, loadId: currentLoadId } = store.getState();
    if (loadId === currentLoadId && !shouldPlay && storedTrack.downloadState !== 'local') {
      return dispatchEvent({ type: 'trackDeferred', loadId });
    }
    const preparation = await trackAccess.prepareTrack(storedTrack).catch(() => null);
    if (preparation?.status === 'offline') {
      return dispatchEvent({ type: 'trackUnavailable', loadId, reason: 'offline' });
    }
    if (preparation?.status !== 'ready') return reportFailure(loadId, 'downloadFailed');

    const { track } = preparation;
    const path = await library.resolveTrackPath(track);
    if (path === null) return reportFailure(loadId, 'fileNotFound');
    const dsdDecision = await decideForCurrentOutput(track);
    dispatchEvent({ type: 'trackPrepared', loadId, preparedTrack: { track, path, dsdDecision } });
  }

  return {
    prepareTrack(loadId: number, trackId: string): void {
      runPreparation(loadId, trackId).catch(() => reportFailure(loadId, 'readFailed'));
    },

    createRequest(loadId: number, { track, path, dsdDecision }: PreparedTrack): TrackRequest {
      const dsdOutput = dsdDecision === 'dop' ? 'dop' : 'pcm';
      return { loadId, path, linearGain: getLinearGain(track), dsdOutput };
    },

    applyReplayGain(): void {
      for (const { loadId, track } of listActiveLoads()) {
        if (track !== null) audioEngine.setTrackGain(loadId, getLinearGain(track));
      }
    },

    async reviewDsdOutput(): Promise<void> {
      outputRevision++;
      const { loadId: currentLoadId, dsdDecision: currentDecision } = store.getState();
      for (const { loadId, track } of listActiveLoads()) {
        // A current track without a decision is PCM, or is still being prepared.
        if (track === null || (loadId === currentLoadId && currentDecision === null)) continue;
        const dsdDecision = await decideForCurrentOutput(track);
        dispatchEvent({ type: 'dsdOutputDecided', loadId, dsdDecision });
      }
    },

    /** Reads the rows again after a library write, which can change tags, gain or the favorite flag. */
    async refreshTracks(): Promise<void> {
      for (const { loadId, trackId, track: previousTrack } of listActiveLoads()) {
        // After a failed read, the previous row remains good enough to show.
        const track = await library.getTrack(trackId).catch(() => null);
        if (track === null) continue;
        dispatchEvent({ type: 'trackRead', loadId, track });
        if (previousTrack !== null && getLinearGain(track) !== getLinearGain(previousTrack)) {
          audioEngine.setTrackGain(loadId, getLinearGain(track));
        }
      }
    },
  };
}
