import { createSimulatedPlayback } from '../../../../test/support/simulated-playback';

function createPlayingMachine(durationMs?: number) {
  const playback = createSimulatedPlayback(durationMs);
  playback.startTracks(['a', 'b', 'c']);
  return playback;
}

function playFor(playback, elapsedMs) {
  playback.renderAudio(elapsedMs);
  playback.deliverAllReplies();
}

const listCountedTrackIds = ({ effects }) =>
  effects.filter(({ type }) => type === 'recordPlay').map(({ trackId }) => trackId);

describe('stale events', () => {
  test('the end of a track that was just skipped does not skip again', () => {
    const playback = createPlayingMachine();
    playback.renderAudio(10_000);

    playback.dispatchEvent({ type: 'skipToNext' });
    playback.deliverAllReplies();

    expect(playback.getState().currentTrack.id).toBe('b');
  });

  test('a position from before a seek does not move the position back', () => {
    const playback = createPlayingMachine();
    playback.renderAudio(1000);

    playback.dispatchEvent({ type: 'seek', positionMs: 8000 });
    playback.deliverReply('engine');

    expect(playback.getState().positionMs).toBe(8000);
  });

  test('an edit that came too late for the gapless transition still decides the next track', () => {
    const playback = createPlayingMachine();
    playback.renderAudio(10_000);

    playback.dispatchEvent({ type: 'addItems', trackIds: ['x'], placement: 'first' });
    playback.deliverAllReplies();

    expect(playback.engine).toMatchObject({ current: { trackId: 'x' }, isPlaying: true });
  });

  test('a suspension during a skip keeps the new track silent', () => {
    const playback = createPlayingMachine();
    playback.suspendEngine();

    playback.dispatchEvent({ type: 'skipToNext' });
    playback.deliverAllReplies();

    expect(playback.engine.isPlaying).toBe(false);
  });
});

describe('seek', () => {
  test('applies to a track that is still opening', () => {
    const playback = createPlayingMachine();
    playback.dispatchEvent({ type: 'skipToNext' });
    playback.deliverReply('loader');
    playback.deliverReply('loader');

    playback.dispatchEvent({ type: 'seek', positionMs: 4000 });
    playback.deliverAllReplies();

    expect(playback.engine).toMatchObject({ current: { trackId: 'b' }, positionMs: 4000 });
  });

  test.each([
    [-5, 0],
    [99_000, 10_000],
    [NaN, 0],
  ])('to %d ms lands at %d ms', (positionMs, expectedMs) => {
    const playback = createPlayingMachine();

    playback.dispatchEvent({ type: 'seek', positionMs });

    expect(playback.getState().positionMs).toBe(expectedMs);
  });
});

test('a skip while paused stays paused', () => {
  const playback = createPlayingMachine();
  playback.dispatchEvent({ type: 'pause' });

  playback.dispatchEvent({ type: 'skipToNext' });
  playback.deliverAllReplies();

  expect(playback.getState()).toMatchObject({ status: 'paused', currentTrack: { id: 'b' } });
});

test('a song added behind a restored track that is unavailable starts playing', () => {
  const saved = createPlayingMachine().getState();
  const playback = createSimulatedPlayback();
  playback.dispatchEvent({ type: 'restored', saved: { queue: saved.queue }, track: null });

  playback.dispatchEvent({ type: 'addItems', trackIds: ['x'], placement: 'last' });
  playback.deliverAllReplies();

  expect(playback.engine).toMatchObject({ current: { trackId: 'x' }, isPlaying: true });
});

test('a failed output keeps the track and the position', () => {
  const playback = createPlayingMachine();
  playFor(playback, 4000);
  const { loadId } = playback.getState();

  playback.dispatchEvent({ type: 'failed', loadId, error: { code: 'outputFailed' } });
  playback.deliverAllReplies();
  playback.dispatchEvent({ type: 'play' });
  playback.deliverAllReplies();

  expect(playback.engine).toMatchObject({ current: { trackId: 'a' }, positionMs: 4000 });
});

describe('an interruption', () => {
  test('resumes also when the engine reported its suspension first', () => {
    const playback = createPlayingMachine();
    playback.suspendEngine();
    playback.deliverAllReplies();
    playback.dispatchEvent({ type: 'interruptionBegan' });

    playback.dispatchEvent({ type: 'interruptionEnded', shouldResume: true });

    expect(playback.engine.isPlaying).toBe(true);
  });

  test('does not resume after the user pressed pause during it', () => {
    const playback = createPlayingMachine();
    playback.dispatchEvent({ type: 'interruptionBegan' });
    playback.dispatchEvent({ type: 'pause' });

    playback.dispatchEvent({ type: 'interruptionEnded', shouldResume: true });

    expect(playback.engine.isPlaying).toBe(false);
  });
});

describe('a play is counted', () => {
  test.each([
    { durationMs: 10_000, thresholdMs: 5000 },
    { durationMs: 3_600_000, thresholdMs: 240_000 },
  ])('past $thresholdMs ms of a $durationMs ms track', ({ durationMs, thresholdMs }) => {
    const playback = createPlayingMachine(durationMs);

    playFor(playback, thresholdMs);
    expect(listCountedTrackIds(playback)).toEqual([]);
    playFor(playback, 1);

    expect(listCountedTrackIds(playback)).toEqual(['a']);
  });

  test('once, also when the user seeks back', () => {
    const playback = createPlayingMachine();
    playFor(playback, 6000);

    playback.dispatchEvent({ type: 'seek', positionMs: 0 });
    playFor(playback, 10_000);

    expect(listCountedTrackIds(playback)).toEqual(['a']);
  });

  test('for each loop of repeat one', () => {
    const playback = createPlayingMachine();
    playback.dispatchEvent({ type: 'setRepeat', repeat: 'one' });

    playFor(playback, 10_000);
    playFor(playback, 10_000);

    expect(listCountedTrackIds(playback)).toEqual(['a', 'a']);
  });

  test('not for a seek to the end', () => {
    const playback = createPlayingMachine();

    playback.dispatchEvent({ type: 'seek', positionMs: 9000 });
    playFor(playback, 1000);

    expect(listCountedTrackIds(playback)).toEqual([]);
  });
});
