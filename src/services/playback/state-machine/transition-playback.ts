import type { PlaybackState, PlaybackStatus } from '../playback.types';
import { getCurrentItem } from '../queue/queue';
import { moveItem, replaceTrackIds } from '../queue/queue-edits';
import { disableShuffle, enableShuffle } from '../queue/queue-shuffle';
import * as engineReports from './engine-reports';
import type { PlaybackEvent, Transition } from './events';
import * as failures from './failures';
import * as loading from './loading';
import * as queueChanges from './queue-changes';
import * as transport from './transport';

function deriveStatus({ queue, errorCode, shouldPlay, loadPhase }: PlaybackState): PlaybackStatus {
  if (queue.items.length === 0) return 'idle';
  if (errorCode !== null) return 'error';
  if (!shouldPlay) return 'paused';
  return loadPhase === 'loaded' ? 'playing' : 'loading';
}

/** `state.status` keeps its value from before the event until this function returns. */
function applyEvent(transition: Transition, event: PlaybackEvent): void {
  const { state } = transition;
  switch (event.type) {
    case 'playContext':
      return transport.playContext(transition, event);
    case 'play':
      return transport.resumePlayback(transition);
    case 'pause':
    case 'routeDisconnected':
      return transport.pausePlayback(transition);
    case 'skipToNext':
      return transport.skipToNext(transition);
    case 'skipToPrevious':
      return transport.skipToPrevious(transition);
    case 'skipToItem':
      return transport.skipToItem(transition, event.itemId);
    case 'seek':
      return transport.seekTo(transition, event.positionMs);
    case 'releaseEngine':
      return transport.releaseEngine(transition);
    case 'interruptionBegan':
      return transport.handleInterruptionBegan(transition);
    case 'interruptionEnded':
      return transport.handleInterruptionEnded(transition, event.shouldResume);
    case 'setRepeat':
      state.repeat = event.repeat;
      return;
    case 'setPausesAfterCurrentTrack':
      state.pausesAfterCurrentTrack = event.isEnabled;
      return;

    case 'enableShuffle':
      state.queue = enableShuffle(state.queue, event.seed);
      return;
    case 'disableShuffle':
      state.queue = disableShuffle(state.queue);
      return;
    case 'moveItem':
      state.queue = moveItem(state.queue, event.move);
      return;
    case 'trackIdsChanged': {
      const newIds = new Map(event.changes.map(({ previousId, id }) => [previousId, id]));
      state.queue = replaceTrackIds(state.queue, newIds);
      return;
    }
    case 'addItems':
      return queueChanges.addItems(transition, event);
    case 'removeItem':
      return queueChanges.removeMatchingItems(transition, (item) => item.id === event.itemId);
    case 'clearQueue': {
      const currentItem = getCurrentItem(state.queue);
      return queueChanges.removeMatchingItems(transition, (item) => item !== currentItem);
    }
    case 'tracksRemoved': {
      const trackIds = new Set(event.trackIds);
      return queueChanges.removeMatchingItems(transition, (item) => trackIds.has(item.trackId));
    }
    case 'restoreItems':
      return queueChanges.undoRemoval(transition, event.items);
    case 'restored':
      return queueChanges.restorePlayback(transition, event);

    case 'trackRead':
      return loading.handleTrackRead(transition, event);
    case 'trackPrepared':
      return loading.handleTrackPrepared(transition, event);
    case 'dsdOutputDecided':
      return loading.handleDsdOutputDecided(transition, event);
    case 'trackDeferred':
      return failures.handleTrackDeferred(transition, event.loadId);
    case 'trackUnavailable':
      return failures.handleTrackUnavailable(transition, event);
    case 'failed':
      return failures.handleFailed(transition, event);
    case 'skipTimerElapsed':
      return failures.handleSkipTimerElapsed(transition, event.loadId);

    case 'loaded':
      return engineReports.handleLoaded(transition, event);
    case 'position':
      return engineReports.handlePosition(transition, event);
    case 'suspended':
      return engineReports.handleSuspended(transition, event);
    case 'formatChanged':
      return engineReports.handleFormatChanged(transition, event);
    case 'advanced':
      return engineReports.handleAdvanced(transition, event);
    case 'ended':
      return engineReports.handleEnded(transition, event);
  }
}

/** The playback state machine. Returns the next state and the effects to run, in order. */
export function transitionPlayback(state: PlaybackState, event: PlaybackEvent): Transition {
  const transition: Transition = { state: { ...state }, effects: [] };
  applyEvent(transition, event);
  loading.updatePreload(transition);
  transition.state.status = deriveStatus(transition.state);
  return transition;
}
