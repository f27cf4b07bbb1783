import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackgroundTimer, CancelTimer } from '@/ports/background-timer';
import type { Device } from '@/ports/device';
import type { Unsubscribe } from '@/ports/subscription';
import type { PlaybackService, PlaybackState } from '../playback/playback.types';

export type SleepTimer =
  { type: 'countdown'; minuteCount: number; expiresAt: number } | { type: 'endOfTrack' };

export interface SleepTimerService {
  store: StoreApi<{ timer: SleepTimer | null }>;
  start(): Promise<void>;
  dispose(): void;
  startCountdown(minuteCount: number): void;
  pauseAtEndOfTrack(): void;
  cancelTimer(): void;
  /** Returns 0 unless a countdown is running. */
  getRemainingMs(): number;
}

interface Dependencies {
  backgroundTimer: BackgroundTimer;
  device: Device;
  playback: PlaybackService;
}

export function createSleepTimerService({
  backgroundTimer,
  device,
  playback,
}: Dependencies): SleepTimerService {
  const store = createStore<{ timer: SleepTimer | null }>(() => ({ timer: null }));
  let cancelCountdown: CancelTimer | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function getRemainingMs(): number {
    const { timer } = store.getState();
    if (timer?.type !== 'countdown') return 0;
    return Math.max(0, timer.expiresAt - device.getCurrentTimeMs());
  }

  function replaceTimer(timer: SleepTimer | null): void {
    cancelCountdown?.();
    cancelCountdown = undefined;
    store.setState({ timer });
    playback.setPausesAfterCurrentTrack(timer?.type === 'endOfTrack');
  }

  function handlePlaybackChange(state: PlaybackState, previous: PlaybackState): void {
    const { timer } = store.getState();
    if (timer?.type === 'endOfTrack' && !state.pausesAfterCurrentTrack) replaceTimer(null);

    // A suspended app gets its timer late, and that must not pause the next morning's playback.
    const hasResumed = state.shouldPlay && !previous.shouldPlay;
    if (timer?.type === 'countdown' && hasResumed && getRemainingMs() === 0) replaceTimer(null);
  }

  return {
    store,
    getRemainingMs,
    async start() {
      unsubscribe = playback.store.subscribe(handlePlaybackChange);
    },
    dispose() {
      unsubscribe?.();
      cancelCountdown?.();
    },
    startCountdown(minuteCount) {
      const delayMs = minuteCount * 60_000;
      const expiresAt = device.getCurrentTimeMs() + delayMs;
      replaceTimer({ type: 'countdown', minuteCount, expiresAt });
      cancelCountdown = backgroundTimer.startTimer(delayMs, () => {
        replaceTimer(null);
        playback.pause();
      });
    },
    pauseAtEndOfTrack: () => replaceTimer({ type: 'endOfTrack' }),
    cancelTimer: () => replaceTimer(null),
  };
}
