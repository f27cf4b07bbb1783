import type { DeviceOptions, NativeChunk, NativeEngine, OutputFormat } from './native-addon';

export interface AudioChunk<Samples> {
  format: OutputFormat;
  frameCount: number;
  /** Interleaved, with full scale at ±1. */
  samples: Samples;
}

export type ClockListener = (chunk: AudioChunk<Float32Array>) => void;

/** The simulated device. Playback advances only through a pull, `renderFrames` or the clock. */
export interface HostOutput {
  /** Returns `null` while the output is closed. */
  getFormat(): OutputFormat | null;
  isRunning(): boolean;
  getUnderrunCount(): number;
  /** Resolves once all earlier commands have run and their events are delivered. */
  waitUntilIdle(): Promise<void>;
  /**
   * Renders as fast as possible, without padding. It returns fewer frames at a pause, a track change,
   * a format change or the end, and none only if nothing is playing. Samples are not clamped.
   */
  pullFrames(maxFrameCount: number): Promise<AudioChunk<Float64Array>>;
  /** Like `pullFrames`, into the caller's array. Integers are left-justified. */
  pullFramesInto(samples: Float64Array | Int32Array): Promise<Omit<AudioChunk<never>, 'samples'>>;
  /** Joins all frames until playback pauses or ends. `format` is that of the first frames. */
  pullUntilSilent(): Promise<AudioChunk<Float64Array>>;
  /** Runs one device callback, padded with silence or DoP filler. It is empty while closed. */
  renderFrames(frameCount: number): AudioChunk<Float32Array>;
  /** Renders in real time on a native thread. Returns the function that stops the clock. */
  startClock(listener: ClockListener): () => void;
  /** Simulates the native pause of a disconnection or an interruption. */
  suspend(): void;
  /** Simulates the switch to another device. */
  changeRoute(options?: DeviceOptions): void;
}

const CLOSED_FORMAT: OutputFormat = { sampleRate: 0, channelCount: 0, isDop: false };
const PULL_FRAME_COUNT = 65_536;
const MAX_CHANNEL_COUNT = 8;

export function convertToAudioChunk({ format, buffer }: NativeChunk): AudioChunk<Float32Array> {
  const samples = new Float32Array(buffer);
  return { format, frameCount: samples.length / format.channelCount, samples };
}

function joinChunks(chunks: AudioChunk<Float64Array>[]): AudioChunk<Float64Array> {
  const samples = new Float64Array(chunks.reduce((sum, chunk) => sum + chunk.samples.length, 0));
  let sampleCount = 0;
  let frameCount = 0;
  for (const chunk of chunks) {
    samples.set(chunk.samples, sampleCount);
    sampleCount += chunk.samples.length;
    frameCount += chunk.frameCount;
  }
  return { format: chunks[0]?.format ?? CLOSED_FORMAT, frameCount, samples };
}

interface HostOutputDependencies {
  engine: NativeEngine;
  deliverMessages(): void;
  setClockListener(listener: ClockListener | null): void;
}

export function createHostOutput({
  engine,
  deliverMessages,
  setClockListener,
}: HostOutputDependencies): HostOutput {
  async function pullInto(samples: Float64Array | Int32Array, maxFrameCount: number) {
    while (true) {
      const { format, frameCount, isInterrupted } = await engine.pullFrames(samples, maxFrameCount);
      deliverMessages();
      if (frameCount > 0 || !isInterrupted) return { format: format ?? CLOSED_FORMAT, frameCount };
    }
  }

  async function pullFrames(maxFrameCount: number): Promise<AudioChunk<Float64Array>> {
    const samples = new Float64Array(maxFrameCount * MAX_CHANNEL_COUNT);
    const { format, frameCount } = await pullInto(samples, maxFrameCount);
    return { format, frameCount, samples: samples.slice(0, frameCount * format.channelCount) };
  }

  return {
    getFormat: () => engine.getFormat(),
    isRunning: () => engine.isRunning(),
    getUnderrunCount: () => engine.getUnderrunCount(),
    async waitUntilIdle() {
      await engine.waitUntilIdle();
      deliverMessages();
    },
    pullFrames,
    pullFramesInto: (samples) => pullInto(samples, samples.length),
    async pullUntilSilent() {
      const chunks = [await pullFrames(PULL_FRAME_COUNT)];
      while (chunks.at(-1)?.frameCount) chunks.push(await pullFrames(PULL_FRAME_COUNT));
      return joinChunks(chunks);
    },
    renderFrames(frameCount) {
      const chunk = engine.renderFrames(frameCount);
      return chunk
        ? convertToAudioChunk(chunk)
        : { format: CLOSED_FORMAT, frameCount: 0, samples: new Float32Array() };
    },
    startClock(listener) {
      setClockListener(listener);
      engine.startClock();
      return () => {
        engine.stopClock();
        setClockListener(null);
      };
    },
    suspend: () => engine.suspend(),
    changeRoute: (options = {}) => engine.changeRoute(options),
  };
}
