import { describe, expect, test } from 'vitest';

import {
  createRequest,
  createTestEngine,
  joinSamples,
  measureMaxStep,
  measurePeak,
  startPlayback,
  writeConstantWav,
} from './engine-harness';

/** A 10 ms fade of a signal at 0.5 moves by 0.0011 a frame. */
const MAX_FADE_STEP = 0.002;

/** Returns an engine that has played the first 1,000 frames of a constant signal at 0.5. */
async function playConstantSignal(frameCount = 44_100) {
  const engine = await startPlayback(writeConstantWav(0.5, frameCount));
  const start = engine.output.renderFrames(1000).samples;
  /** Returns the start and the next callback. */
  async function renderMore() {
    await engine.output.waitUntilIdle();
    return joinSamples(start, engine.output.renderFrames(3000).samples);
  }
  return { ...engine, renderMore };
}

describe('loading', () => {
  test('reports the position and the format', async () => {
    const { audioEngine, output, events } = createTestEngine({ sampleRate: 48_000 });

    audioEngine.loadTrack(createRequest(7, writeConstantWav(0.5, 44_100)), 250);
    await output.waitUntilIdle();

    const source = {
      container: 'wav',
      codec: 'pcm',
      sampleRate: 44_100,
      bitDepth: 16,
      channelCount: 2,
      durationMs: 1000,
    };
    const format = {
      source,
      decodedSampleRate: 44_100,
      isDop: false,
      outputSampleRate: 48_000,
      outputChannelCount: 2,
    };
    expect(events).toEqual([{ type: 'loaded', loadId: 7, positionMs: 250, format }]);
  });

  test('does not start the output', async () => {
    const { audioEngine, output } = createTestEngine();

    audioEngine.loadTrack(createRequest(1, writeConstantWav(0.5, 100)), 0);
    await output.waitUntilIdle();

    expect(output.isRunning()).toBe(false);
  });

  test('clears the next track', async () => {
    const { audioEngine, output, listStateEvents } = await startPlayback(
      writeConstantWav(0.5, 100),
    );
    audioEngine.setNextTrack(createRequest(2, writeConstantWav(0.5, 100)));

    audioEngine.loadTrack(createRequest(3, writeConstantWav(0.5, 100)), 0);
    audioEngine.play();
    await output.pullUntilSilent();

    expect(listStateEvents()).toEqual(['loaded 1', 'loaded 3', 'ended 3']);
  });

  test('plays only the last of 50 rapid skips', async () => {
    const { audioEngine, output } = createTestEngine();

    for (let loadId = 1; loadId <= 50; loadId++) {
      audioEngine.loadTrack(createRequest(loadId, writeConstantWav(loadId / 64, 1)), 0);
      audioEngine.play();
    }

    expect([...(await output.pullUntilSilent()).samples]).toEqual([50 / 64, 50 / 64]);
  });
});

describe('no click', () => {
  test('at a pause', async () => {
    const { audioEngine, renderMore } = await playConstantSignal();

    audioEngine.pause();

    const samples = await renderMore();
    expect(samples.at(-1)).toBe(0);
    expect(measureMaxStep(samples)).toBeLessThan(MAX_FADE_STEP);
  });

  test('at a pause and a resume', async () => {
    const { audioEngine, renderMore } = await playConstantSignal();

    audioEngine.pause();
    audioEngine.play();

    const samples = await renderMore();
    expect(samples.at(-1)).toBe(0.5);
    expect(measureMaxStep(samples)).toBeLessThan(MAX_FADE_STEP);
  });

  test('at a skip to the middle of a track of opposite sign', async () => {
    const { audioEngine, renderMore } = await playConstantSignal();

    audioEngine.loadTrack(createRequest(2, writeConstantWav(-0.5, 44_100)), 100);
    audioEngine.play();

    const samples = await renderMore();
    expect(samples.at(-1)).toBe(-0.5);
    expect(measureMaxStep(samples)).toBeLessThan(MAX_FADE_STEP);
  });

  test('at a seek', async () => {
    const { audioEngine, renderMore } = await playConstantSignal();

    audioEngine.seek(1, 500);

    const samples = await renderMore();
    expect(Math.min(...samples)).toBe(0);
    expect(measureMaxStep(samples)).toBeLessThan(MAX_FADE_STEP);
  });

  test('at a gain change, which is complete within 70 ms despite the decoded buffer', async () => {
    const { audioEngine, renderMore } = await playConstantSignal();

    audioEngine.setTrackGain(1, 0.25);

    const samples = await renderMore();
    expect(samples.at(-1)).toBe(0.125);
    expect(measureMaxStep(samples)).toBeLessThan(MAX_FADE_STEP);
  });
});

describe('playback', () => {
  test('loses no frame across a pause', async () => {
    const { audioEngine, output } = await playConstantSignal(10_000);

    audioEngine.pause();
    const fadeOut = await output.pullUntilSilent();
    audioEngine.play();
    const remainder = await output.pullUntilSilent();

    expect(1000 + fadeOut.frameCount + remainder.frameCount).toBe(10_000);
  });

  test('reports the position about four times a second', async () => {
    const { output, events } = await startPlayback(writeConstantWav(0.5, 50_000));

    for (let index = 0; index < 20; index++) await output.pullFrames(2205);

    expect(events.slice(1)).toEqual(
      [250, 500, 750, 1000].map((positionMs) => ({ type: 'position', loadId: 1, positionMs })),
    );
  });

  test('reports the transition and the end in order', async () => {
    const { audioEngine, output, listStateEvents } = await startPlayback(
      writeConstantWav(0.5, 100),
    );

    audioEngine.setNextTrack(createRequest(2, writeConstantWav(0.5, 100)));
    await output.pullUntilSilent();

    expect(listStateEvents()).toEqual(['loaded 1', 'advanced 2', 'ended 2']);
  });

  test('stops the output after a pause', async () => {
    const { audioEngine, output } = await playConstantSignal();

    audioEngine.pause();

    await expect.poll(output.isRunning).toBe(false);
  });

  test('closes the output on stop', async () => {
    const { audioEngine, output } = await playConstantSignal();

    audioEngine.stop();
    await output.waitUntilIdle();

    expect(output.getFormat()).toBeNull();
  });

  test('reaches the end on the real-time clock while JavaScript only listens', async () => {
    const { output, listStateEvents } = await startPlayback(writeConstantWav(0.5, 4410));
    let audibleSampleCount = 0;

    output.startClock(
      ({ samples }) => (audibleSampleCount += samples.filter((sample) => sample === 0.5).length),
    );

    await expect.poll(listStateEvents).toEqual(['loaded 1', 'ended 1']);
    await expect.poll(() => audibleSampleCount).toBe(2 * 4410);
  });
});

describe('a native suspension', () => {
  test('silences the very next callback', async () => {
    const { output } = await playConstantSignal();

    output.suspend();

    expect(measurePeak(output.renderFrames(100).samples)).toBe(0);
  });

  test('stops the output and reports the position', async () => {
    const { output, events } = await playConstantSignal();

    output.suspend();
    await output.waitUntilIdle();

    expect(output.isRunning()).toBe(false);
    expect(events.at(-1)).toEqual({ type: 'suspended', loadId: 1, positionMs: 1000 / 44.1 });
  });

  test('is not reported while paused', async () => {
    const { audioEngine, output, listStateEvents } = await playConstantSignal();
    audioEngine.pause();

    output.suspend();
    await output.waitUntilIdle();

    expect(listStateEvents()).toEqual(['loaded 1']);
  });

  test('ends with play, which fades in', async () => {
    const { audioEngine, output } = await playConstantSignal();
    output.suspend();

    audioEngine.play();

    const { samples } = await output.pullFrames(1000);
    expect([samples[0], samples.at(-1)]).toEqual([expect.closeTo(0, 2), 0.5]);
  });
});

test('a route change continues at the same position in the new format', async () => {
  const { output, events } = await startPlayback(writeConstantWav(0.5, 44_100), {
    fadeDurationMs: 0,
  });
  await output.pullFrames(22_050);

  output.changeRoute({ sampleRate: 48_000 });

  expect(await output.pullUntilSilent()).toMatchObject({
    format: { sampleRate: 48_000 },
    frameCount: 24_000,
  });
  expect(events).toContainEqual({
    type: 'formatChanged',
    loadId: 1,
    format: expect.objectContaining({ outputSampleRate: 48_000 }),
  });
});

test('an output with an invalid format fails the track', async () => {
  const { events } = await startPlayback(writeConstantWav(0.5, 100), { channelCount: 0 });

  expect(events).toMatchObject([{ type: 'failed', loadId: 1, error: { code: 'outputFailed' } }]);
});
