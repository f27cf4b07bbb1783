import type { StoreApi } from 'zustand/vanilla';
import type { BackgroundTimer, CancelTimer } from '@/ports/background-timer';
import type { Device } from '@/ports/device';
import type { Toasts } from '@/stores/toast.store';
import type { SettingsService } from '../../settings/settings.service';
import type { PlaybackState } from '../playback.types';
import type { PlaybackStorage } from './playback-storage';

/** Lets the sound start before a new queue is written, and merges rapid edits into one write. */
export const SAVE_DELAY_MS = 500;

/** The most that a process killed during playback loses. */
const POSITION_SAVE_INTERVAL_MS = 5000;

export interface AutosaveDependencies {
  backgroundTimer: BackgroundTimer;
  device: Device;
  settings: SettingsService;
  toasts: Toasts;
}

function needsSave(state: PlaybackState, savedState: PlaybackState): boolean {
  const unsavedMs = Math.abs(state.positionMs - savedState.positionMs);
  return (
    state.queue !== savedState.queue ||
    state.repeat !== savedState.repeat ||
    state.isPlayCounted !== savedState.isPlayCounted ||
    unsavedMs > (state.status === 'playing' ? POSITION_SAVE_INTERVAL_MS : 0)
  );
}

/** Saves every later change of `store`. The returned function saves once more and stops. */
export function startAutosave(
  store: StoreApi<PlaybackState>,
  storage: PlaybackStorage,
  { backgroundTimer, device, settings, toasts }: AutosaveDependencies,
): () => Promise<void> {
  let savedState = store.getState();
  let cancelTimer: CancelTimer | null = null;
  let hasReportedFailure = false;

  async function saveNow(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    savedState = store.getState();
    try {
      await storage.savePlayback(savedState);
      hasReportedFailure = false;
    } catch {
      // The next change tries again. One toast is enough while the disk stays full.
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      toasts.showToast({ message: settings.translate('player.queueNotSaved'), tone: 'error' });
    }
  }

  const unsubscribeFromStore = store.subscribe((state) => {
    if (cancelTimer === null && needsSave(state, savedState)) {
      cancelTimer = backgroundTimer.startTimer(SAVE_DELAY_MS, () => void saveNow());
    }
  });
  const unsubscribeFromDevice = device.subscribe((event) => {
    if (event.type === 'enteredBackground') void saveNow();
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromDevice();
    return saveNow();
  };
}
