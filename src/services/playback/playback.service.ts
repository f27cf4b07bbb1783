import type { Unsubscribe } from '@/ports/subscription';
import { createPlaybackMachine } from '@/stores/playback.store';
import type { LibraryEvent } from '../library/library.types';
import type { Settings } from '../settings/settings.schema';
import { createEffectRunner, type EffectRunnerDependencies } from './effect-runner';
import { connectMediaSession, type MediaSessionBridgeDependencies } from './media-session-bridge';
import type { PlaybackService, PlayContextRequest } from './playback.types';
import { createUndoableRemover } from './queue-undo';
import { getCurrentItem } from './queue/queue';
import { startAutosave, type AutosaveDependencies } from './storage/playback-autosave';
import {
  createPlaybackStorage,
  type PlaybackStorageDependencies,
} from './storage/playback-storage';
import { createTrackLoader, type TrackLoaderDependencies } from './track-loader';

export type PlaybackDependencies = AutosaveDependencies &
  EffectRunnerDependencies &
  MediaSessionBridgeDependencies &
  PlaybackStorageDependencies &
  TrackLoaderDependencies;

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const { audioEngine, audioRouteMonitor, database, library, settings } = dependencies;
  const machine = createPlaybackMachine((effect) => effectRunner.runEffect(effect));
  const { store, dispatchEvent } = machine;
  const trackLoader = createTrackLoader(machine, dependencies);
  const effectRunner = createEffectRunner(machine, trackLoader, dependencies);
  const removeWithUndo = createUndoableRemover(machine, dependencies);
  const storage = createPlaybackStorage(dependencies);
  const subscriptions: Unsubscribe[] = [];
  let stopAutosave: (() => Promise<void>) | undefined;

  function handleLibraryEvent(event: LibraryEvent): void {
    if (event.type === 'trackIdsChanged') {
      dispatchEvent(event);
      void trackLoader.refreshTracks();
    }
    // The tracks of an unavailable root stay queued, because they are expected to return.
    if (event.type === 'tracksRemoved' && event.reason !== 'rootUnavailable') dispatchEvent(event);
  }

  function handleSettingsChange(current: Settings, previous: Settings): void {
    const hasChanged = (name: keyof Settings) => current[name] !== previous[name];
    if (hasChanged('replayGainMode') || hasChanged('rgPreampDb')) trackLoader.applyReplayGain();
    if (hasChanged('dsdOutput') || hasChanged('dopConfirmedRouteIds')) {
      void trackLoader.reviewDsdOutput();
    }
  }

  async function restorePlayback(): Promise<void> {
    const saved = await storage.loadPlayback();
    const item = getCurrentItem(saved.queue);
    const track = item ? await library.getTrack(item.trackId) : null;
    dispatchEvent({ type: 'restored', saved, track });
  }

  function playContext({ context, trackIds, startIndex, shuffle = false }: PlayContextRequest) {
    if (trackIds.length === 0) return;
    const isStartValid = startIndex !== undefined && trackIds[startIndex] !== undefined;
    const defaultIndex = shuffle ? Math.floor(Math.random() * trackIds.length) : 0;
    const selection = {
      trackIds,
      startIndex: isStartValid ? startIndex : defaultIndex,
      shuffleSeed: shuffle ? Math.random() : null,
    };
    dispatchEvent({ type: 'playContext', context, selection });
  }

  const service: PlaybackService = {
    store,

    async start() {
      subscriptions.push(
        audioEngine.subscribe(dispatchEvent),
        library.subscribe(handleLibraryEvent),
        settings.store.subscribe(handleSettingsChange),
        audioRouteMonitor.subscribe(({ reason }) => {
          if (reason === 'disconnected') dispatchEvent({ type: 'routeDisconnected' });
          void trackLoader.reviewDsdOutput();
        }),
        database.subscribe((topics) => {
          const affectsTracks = topics.includes('library') || topics.includes('favorites');
          if (affectsTracks) void trackLoader.refreshTracks();
        }),
      );
      try {
        await restorePlayback();
      } finally {
        stopAutosave = startAutosave(store, storage, dependencies);
        // Last, because the session delivers a play command that launched the app on subscription.
        subscriptions.push(connectMediaSession(service, machine, dependencies));
      }
    },

    async dispose() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      effectRunner.dispose();
      dispatchEvent({ type: 'releaseEngine' });
      await stopAutosave?.();
      stopAutosave = undefined;
    },

    playContext,
    play: () => dispatchEvent({ type: 'play' }),
    pause: () => dispatchEvent({ type: 'pause' }),
    togglePlayback: () => dispatchEvent({ type: store.getState().shouldPlay ? 'pause' : 'play' }),
    skipToNext: () => dispatchEvent({ type: 'skipToNext' }),
    skipToPrevious: () => dispatchEvent({ type: 'skipToPrevious' }),
    skipToItem: (itemId) => dispatchEvent({ type: 'skipToItem', itemId }),
    seekTo: (positionMs) => dispatchEvent({ type: 'seek', positionMs }),
    setShuffle: (shuffle) =>
      dispatchEvent(
        shuffle ? { type: 'enableShuffle', seed: Math.random() } : { type: 'disableShuffle' },
      ),
    setRepeat: (repeat) => dispatchEvent({ type: 'setRepeat', repeat }),

    playNext: (trackIds) => dispatchEvent({ type: 'addItems', trackIds, placement: 'first' }),
    addToQueue: (trackIds) => dispatchEvent({ type: 'addItems', trackIds, placement: 'last' }),
    moveQueueItem: (move) => dispatchEvent({ type: 'moveItem', move }),
    removeQueueItem: (itemId) =>
      removeWithUndo({ type: 'removeItem', itemId }, settings.translate('player.queue.removed')),
    clearQueue: () =>
      removeWithUndo({ type: 'clearQueue' }, settings.translate('player.queue.cleared')),

    setPausesAfterCurrentTrack: (isEnabled) =>
      dispatchEvent({ type: 'setPausesAfterCurrentTrack', isEnabled }),
    releaseEngine: () => dispatchEvent({ type: 'releaseEngine' }),
  };
  return service;
}
