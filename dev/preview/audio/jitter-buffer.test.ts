import { createJitterBuffer } from './jitter-buffer';

function readFrames(buffer, frameCount, channelCount = 1) {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount));
  buffer.readFrames(channels);
  return channels.map((channel) => [...channel]);
}

const createMonoBuffer = () =>
  createJitterBuffer({ channelCount: 1, targetFrameCount: 2, maxFrameCount: 5 });

test('deinterleaves frames across chunk boundaries', () => {
  const buffer = createJitterBuffer({ channelCount: 2, targetFrameCount: 1, maxFrameCount: 9 });
  buffer.writeSamples(Float32Array.of(1, -1));
  buffer.writeSamples(Float32Array.of(2, -2, 3, -3));
  expect(readFrames(buffer, 3, 2)).toEqual([
    [1, 2, 3],
    [-1, -2, -3],
  ]);
});

test('stays silent until the target is queued', () => {
  const buffer = createMonoBuffer();
  buffer.writeSamples(Float32Array.of(1));
  expect(readFrames(buffer, 2)).toEqual([[0, 0]]);
  buffer.writeSamples(Float32Array.of(2));
  expect(readFrames(buffer, 2)).toEqual([[1, 2]]);
});

test('refills to the target after an underrun', () => {
  const buffer = createMonoBuffer();
  buffer.writeSamples(Float32Array.of(1, 2));
  expect(readFrames(buffer, 3)).toEqual([[1, 2, 0]]);
  buffer.writeSamples(Float32Array.of(3));
  expect(readFrames(buffer, 1)).toEqual([[0]]);
});

test('drops the oldest chunks when the backlog exceeds the maximum', () => {
  const buffer = createMonoBuffer();
  for (const value of [1, 2, 3]) buffer.writeSamples(Float32Array.of(value, value));
  expect(readFrames(buffer, 3)).toEqual([[3, 3, 0]]);
});
