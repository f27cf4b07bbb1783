import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEventEmitter } from '@/lib/event-emitter';
import type { MediaSession, MediaSessionEvent, MediaSessionState } from '@/ports/media-session';

export interface SimulatedMediaSession extends MediaSession {
  /** What the lock screen shows; `null` before the first `publishState`. */
  stateStore: StoreApi<{ publishedState: MediaSessionState | null }>;
  getPublishedState(): MediaSessionState | null;
  /** Presses a button on the lock screen, a headset or the car's Now Playing screen. */
  emitEvent(event: MediaSessionEvent): void;
  beginInterruption(): void;
  endInterruption(shouldResume: boolean): void;
  setActivationAllowed(isAllowed: boolean): void;
}

/** `output.suspend` is the engine's native pause, which a phone calls when an interruption begins. */
export function createSimulatedMediaSession(output: { suspend(): unknown }): SimulatedMediaSession {
  const events = createEventEmitter<MediaSessionEvent>();
  const stateStore = createStore<{ publishedState: MediaSessionState | null }>(() => ({
    publishedState: null,
  }));
  let undeliveredEvents: MediaSessionEvent[] | null = [];
  let isActivationAllowed = true;

  function emitEvent(event: MediaSessionEvent): void {
    if (undeliveredEvents === null) events.emitEvent(event);
    else undeliveredEvents.push(event);
  }

  return {
    stateStore,
    emitEvent,
    subscribe(listener) {
      const unsubscribe = events.subscribe(listener);
      const earlierEvents = undeliveredEvents ?? [];
      undeliveredEvents = null;
      earlierEvents.forEach(emitEvent);
      return unsubscribe;
    },
    activateSession: async () => isActivationAllowed,
    publishState: (publishedState) => stateStore.setState({ publishedState }),
    getPublishedState: () => stateStore.getState().publishedState,
    beginInterruption() {
      output.suspend();
      emitEvent({ type: 'interruptionBegan' });
    },
    endInterruption: (shouldResume) => emitEvent({ type: 'interruptionEnded', shouldResume }),
    setActivationAllowed(isAllowed) {
      isActivationAllowed = isAllowed;
    },
  };
}
