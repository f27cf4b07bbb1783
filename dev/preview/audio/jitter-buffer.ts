export interface JitterBuffer {
  /** Appends interleaved samples. */
  writeSamples(samples: Float32Array): void;
  /** Fills one zeroed array per channel. Frames that have not arrived stay silent. */
  readFrames(channels: Float32Array[]): void;
}

interface JitterBufferOptions {
  channelCount: number;
  /** Output starts, and restarts after an underrun, once this many frames are queued. */
  targetFrameCount: number;
  /** Past this backlog the oldest chunks are dropped, which bounds the latency. */
  maxFrameCount: number;
}

export function createJitterBuffer({
  channelCount,
  targetFrameCount,
  maxFrameCount,
}: JitterBufferOptions): JitterBuffer {
  const chunks: Float32Array[] = [];
  let readIndex = 0;
  let queuedFrameCount = 0;
  let isFilling = true;

  function dropChunk(): void {
    queuedFrameCount -= ((chunks.shift()?.length ?? 0) - readIndex) / channelCount;
    readIndex = 0;
  }

  return {
    writeSamples(samples) {
      if (samples.length === 0) return;
      chunks.push(samples);
      queuedFrameCount += samples.length / channelCount;
      if (queuedFrameCount > maxFrameCount) {
        while (queuedFrameCount > targetFrameCount) dropChunk();
      }
      if (queuedFrameCount >= targetFrameCount) isFilling = false;
    },
    readFrames(channels) {
      if (isFilling) return;
      const frameCount = channels[0]?.length ?? 0;
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        const chunk = chunks[0];
        if (!chunk) {
          isFilling = true;
          return;
        }
        for (const channel of channels) channel[frameIndex] = chunk[readIndex++] ?? 0;
        queuedFrameCount--;
        if (readIndex === chunk.length) dropChunk();
      }
    },
  };
}
