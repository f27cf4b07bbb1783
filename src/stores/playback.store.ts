import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlaybackState } from '@/services/playback/playback.types';
import type { PlaybackEffect, PlaybackEvent } from '@/services/playback/state-machine/events';
import { INITIAL_PLAYBACK_STATE } from '@/services/playback/state-machine/initial-state';
import { transitionPlayback } from '@/services/playback/state-machine/transition-playback';

export interface PlaybackMachine {
  store: StoreApi<PlaybackState>;
  dispatchEvent(event: PlaybackEvent): void;
}

/** An event that a subscriber or an effect dispatches waits until the current event's effects have run. */
export function createPlaybackMachine(
  runEffect: (effect: PlaybackEffect) => void,
): PlaybackMachine {
  const store = createStore<PlaybackState>(() => INITIAL_PLAYBACK_STATE);
  const pendingEvents: PlaybackEvent[] = [];

  function dispatchEvent(event: PlaybackEvent): void {
    pendingEvents.push(event);
    if (pendingEvents.length > 1) return;
    try {
      // The iteration includes the events that are appended during it.
      for (const pendingEvent of pendingEvents) {
        const { state, effects } = transitionPlayback(store.getState(), pendingEvent);
        store.setState(state, true);
        effects.forEach(runEffect);
      }
    } finally {
      pendingEvents.length = 0;
    }
  }

  return { store, dispatchEvent };
}
