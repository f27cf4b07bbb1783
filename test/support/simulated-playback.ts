import type { PlaybackEffect, PlaybackEvent } from '@/services/playback/state-machine/events';
import { INITIAL_PLAYBACK_STATE } from '@/services/playback/state-machine/initial-state';
import { transitionPlayback } from '@/services/playback/state-machine/transition-playback';

/**
 * The state machine over a model of the track loader and the engine. Their replies wait in two
 * queues until the test delivers them, so a test controls how they interleave with commands.
 * A track whose id starts with `damaged` fails to load.
 */
export function createSimulatedPlayback(durationMs = 10_000) {
  const format = { source: { durationMs }, isDop: false };
  const engine = { current: null, next: null, isPlaying: false, positionMs: 0 };
  const replies = { loader: [] as PlaybackEvent[], engine: [] as PlaybackEvent[] };
  const effects: PlaybackEffect[] = [];
  let state = INITIAL_PLAYBACK_STATE;

  const reportEvent = (type, fields = {}) =>
    replies.engine.push({ type, loadId: engine.current.loadId, ...fields });
  const reportPosition = (type) => reportEvent(type, { positionMs: engine.positionMs });

  function openTrack({ loadId, preparedTrack: { track } }) {
    if (!track.id.startsWith('damaged')) return { loadId, trackId: track.id };
    replies.engine.push({ type: 'failed', loadId, error: { code: 'damagedFile' } });
    return null;
  }

  const effectHandlers = {
    prepareTrack({ loadId, trackId }) {
      const track = { id: trackId, durationMs };
      replies.loader.push(
        { type: 'trackRead', loadId, track },
        { type: 'trackPrepared', loadId, preparedTrack: { track, dsdDecision: null } },
      );
    },
    loadTrack(effect) {
      const { positionMs } = effect;
      Object.assign(engine, {
        current: openTrack(effect),
        next: null,
        isPlaying: false,
        positionMs,
      });
      if (engine.current) reportEvent('loaded', { positionMs, format });
    },
    setNextTrack: (effect) => (engine.next = openTrack(effect)),
    clearNextTrack: () => (engine.next = null),
    play: () => (engine.isPlaying = engine.current !== null),
    pause() {
      engine.isPlaying = false;
      if (engine.current) reportPosition('position');
    },
    stop: () => Object.assign(engine, { current: null, next: null, isPlaying: false }),
    seek({ loadId, positionMs }) {
      if (loadId !== engine.current?.loadId) return;
      engine.positionMs = Math.min(positionMs, durationMs);
      reportPosition('position');
    },
    startSkipTimer: ({ loadId }) => replies.loader.push({ type: 'skipTimerElapsed', loadId }),
  };

  function dispatchEvent(event: PlaybackEvent) {
    const transition = transitionPlayback(Object.freeze(state), event);
    state = transition.state;
    effects.push(...transition.effects);
    for (const effect of transition.effects) effectHandlers[effect.type]?.(effect);
  }

  function deliverReply(source: keyof typeof replies) {
    const event = replies[source].shift();
    if (event) dispatchEvent(event);
  }

  function deliverAllReplies() {
    for (let count = 0; replies.loader.length + replies.engine.length > 0; count++) {
      if (count > 10_000) throw new Error('Playback did not settle within 10,000 events');
      deliverReply(replies.engine.length > 0 ? 'engine' : 'loader');
    }
  }

  return {
    engine,
    effects,
    dispatchEvent,
    deliverReply,
    deliverAllReplies,
    getState: () => state,

    startTracks(trackIds: string[], startIndex = 0) {
      const selection = { trackIds, startIndex, shuffleSeed: null };
      dispatchEvent({ type: 'playContext', context: { type: 'all' }, selection });
      deliverAllReplies();
    },

    /** Plays for `elapsedMs`, or to the end of the current track if that comes first. */
    renderAudio(elapsedMs: number) {
      if (!engine.isPlaying) return;
      engine.positionMs = Math.min(engine.positionMs + elapsedMs, durationMs);
      if (engine.positionMs < durationMs) {
        reportPosition('position');
      } else if (engine.next) {
        Object.assign(engine, { current: engine.next, next: null, positionMs: 0 });
        reportEvent('advanced', { format });
      } else {
        engine.isPlaying = false;
        reportEvent('ended');
      }
    },

    suspendEngine() {
      if (engine.isPlaying) reportPosition('suspended');
      engine.isPlaying = false;
    },
  };
}
