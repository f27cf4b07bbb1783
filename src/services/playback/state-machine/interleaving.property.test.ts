import fc from 'fast-check';
import { createSimulatedPlayback } from '../../../../test/support/simulated-playback';
import { getCurrentItem } from '../queue/queue';
import { getFollowingIndex } from './loading';

const trackIds = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'damaged'), {
  minLength: 1,
  maxLength: 4,
});
const itemId = fc.integer({ min: 1, max: 12 });
const createEvent = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const command = fc.oneof(
  fc
    .constantFrom(
      'play',
      'play',
      'pause',
      'skipToNext',
      'skipToPrevious',
      'clearQueue',
      'disableShuffle',
    )
    .map((type) => ({ type })),
  fc
    .constantFrom('interruptionBegan', 'routeDisconnected', 'releaseEngine')
    .map((type) => ({ type })),
  createEvent('interruptionEnded', { shouldResume: fc.boolean() }),
  createEvent('playContext', {
    selection: fc.record({
      trackIds,
      startIndex: fc.constant(0),
      shuffleSeed: fc.constantFrom(null, 0.5),
    }),
  }),
  createEvent('addItems', { trackIds, placement: fc.constantFrom('first', 'last') }),
  createEvent('seek', { positionMs: fc.integer({ min: 0, max: 11_000 }) }),
  createEvent('skipToItem', { itemId }),
  createEvent('removeItem', { itemId }),
  createEvent('tracksRemoved', { trackIds }),
  createEvent('moveItem', {
    move: fc.record({ itemId, afterItemId: itemId, source: fc.constant('user') }),
  }),
  createEvent('enableShuffle', { seed: fc.constant(0.25) }),
  createEvent('setRepeat', { repeat: fc.constantFrom('off', 'all', 'one') }),
  createEvent('setPausesAfterCurrentTrack', { isEnabled: fc.boolean() }),
);

/** A method of the simulation and its argument. */
const step = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(fc.constant('dispatchEvent'), command) },
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constant('deliverReply'), fc.constantFrom('loader', 'engine')),
  },
  { weight: 2, arbitrary: fc.constant(['deliverAllReplies']) },
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constant('renderAudio'), fc.constantFrom(250, 4000, 10_000)),
  },
  { weight: 1, arbitrary: fc.constant(['suspendEngine']) },
);

/** Runs commands while replies are delayed at random, then checks the settled state. */
function assertAfterAnyInterleaving(checkPlayback) {
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const playback = createSimulatedPlayback();
    playback.startTracks(['a', 'b', 'c']);
    for (const [methodName, argument] of steps) playback[methodName](argument);
    playback.deliverAllReplies();
    checkPlayback(playback.getState(), playback.engine);
  });
  fc.assert(property, { seed: 20_270_110, numRuns: 3000 });
}

test('the engine plays exactly when the status is playing', () => {
  assertAfterAnyInterleaving((state, engine) => {
    expect(engine.isPlaying).toBe(state.status === 'playing');
  });
});

test('playback never remains in loading', () => {
  assertAfterAnyInterleaving((state) => {
    expect(state.shouldPlay).toBe(state.status === 'playing');
  });
});

test('the title, the position and the sound agree', () => {
  assertAfterAnyInterleaving((state, engine) => {
    if (state.loadPhase !== 'loaded') return;
    const { trackId } = getCurrentItem(state.queue);
    expect([state.currentTrack.id, engine.current.trackId]).toEqual([trackId, trackId]);
    expect(state.positionMs).toBe(engine.positionMs);
  });
});

test('the engine’s next track is the item that follows', () => {
  assertAfterAnyInterleaving((state, engine) => {
    if (state.status !== 'playing') return;
    const trackId = state.queue.items[getFollowingIndex(state)]?.trackId;
    const isPreloadable = trackId !== 'damaged' && !state.pausesAfterCurrentTrack;
    expect(engine.next?.trackId).toBe(isPreloadable ? trackId : undefined);
  });
});
