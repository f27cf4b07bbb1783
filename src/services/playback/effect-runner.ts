import type { Track } from '@/database/library.types';
import type { AudioEngine } from '@/ports/audio-engine';
import type { BackgroundTimer, CancelTimer } from '@/ports/background-timer';
import type { MediaSession } from '@/ports/media-session';
import type { PlaybackMachine } from '@/stores/playback.store';
import type { Toasts } from '@/stores/toast.store';
import type { LibraryService } from '../library/library.types';
import type { SettingsService } from '../settings/settings.service';
import type { PlaybackErrorCode } from './playback.types';
import { getCurrentItem } from './queue/queue';
import type { PlaybackEffect } from './state-machine/events';
import type { TrackLoader } from './track-loader';

const ERROR_SKIP_DELAY_MS = 3000;

const RETRYABLE_ERROR_CODES: PlaybackErrorCode[] = ['downloadFailed', 'readFailed', 'outputFailed'];

export interface EffectRunnerDependencies {
  audioEngine: AudioEngine;
  backgroundTimer: BackgroundTimer;
  library: LibraryService;
  mediaSession: MediaSession;
  settings: SettingsService;
  toasts: Toasts;
}

/** Carries out the effects that the state machine returns. */
export function createEffectRunner(
  { store, dispatchEvent }: PlaybackMachine,
  trackLoader: TrackLoader,
  dependencies: EffectRunnerDependencies,
) {
  const { audioEngine, backgroundTimer, library, mediaSession, toasts } = dependencies;
  const { translate } = dependencies.settings;
  let cancelSkipTimer: CancelTimer | undefined;

  async function startOutput(): Promise<void> {
    const isActive = await mediaSession.activateSession().catch(() => false);
    if (store.getState().status !== 'playing') return;
    if (isActive) {
      audioEngine.play();
    } else {
      dispatchEvent({ type: 'pause' });
      toasts.showToast({ message: translate('player.audioInUse'), tone: 'error' });
    }
  }

  function retryItem(itemId: number): void {
    const isCurrent = getCurrentItem(store.getState().queue)?.id === itemId;
    dispatchEvent(isCurrent ? { type: 'play' } : { type: 'skipToItem', itemId });
  }

  function showFailure(itemId: number, track: Track | null, errorCode: PlaybackErrorCode): void {
    const cause = translate(`player.errors.${errorCode}`);
    toasts.showToast({
      tone: 'error',
      message: track ? translate('player.trackFailed', { title: track.title, cause }) : cause,
      ...(RETRYABLE_ERROR_CODES.includes(errorCode) && {
        action: { label: translate('common.retry'), onPress: () => retryItem(itemId) },
      }),
    });
  }

  function runEffect(effect: PlaybackEffect): void {
    switch (effect.type) {
      case 'prepareTrack':
        return trackLoader.prepareTrack(effect.loadId, effect.trackId);
      case 'loadTrack': {
        const request = trackLoader.createRequest(effect.loadId, effect.preparedTrack);
        return audioEngine.loadTrack(request, effect.positionMs);
      }
      case 'setNextTrack':
        return audioEngine.setNextTrack(
          trackLoader.createRequest(effect.loadId, effect.preparedTrack),
        );
      case 'clearNextTrack':
        return audioEngine.setNextTrack(null);
      case 'play':
        void startOutput();
        return;
      case 'pause':
        return audioEngine.pause();
      case 'stop':
        return audioEngine.stop();
      case 'seek':
        return audioEngine.seek(effect.loadId, effect.positionMs);
      case 'startSkipTimer':
        cancelSkipTimer?.();
        cancelSkipTimer = backgroundTimer.startTimer(ERROR_SKIP_DELAY_MS, () =>
          dispatchEvent({ type: 'skipTimerElapsed', loadId: effect.loadId }),
        );
        return;
      case 'recordPlay':
        library
          .recordPlay(effect.trackId)
          .catch((error: unknown) => console.error('recordPlay failed', error));
        return;
      case 'reportFailure':
        return showFailure(effect.itemId, effect.track, effect.errorCode);
      case 'reportUnavailable':
        return toasts.showToast({
          message: effect.offlineTrack
            ? translate('player.trackOffline', { title: effect.offlineTrack.title })
            : translate('player.tracksUnavailable'),
        });
    }
  }

  return { runEffect, dispose: () => cancelSkipTimer?.() };
}
