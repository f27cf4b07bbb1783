import type { StreamStart } from './audio-worker';
import { createJitterBuffer, type JitterBuffer } from './jitter-buffer';

// TypeScript has no library for the AudioWorklet scope.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

const TARGET_LATENCY_SECONDS = 0.06;
const MAX_LATENCY_SECONDS = 0.4;

class StreamProcessor extends AudioWorkletProcessor {
  private buffer: JitterBuffer | null = null;

  constructor() {
    super();
    this.port.onmessage = ({ data: { format, samplePort } }: MessageEvent<StreamStart>) => {
      const buffer = createJitterBuffer({
        channelCount: format.channelCount,
        targetFrameCount: format.sampleRate * TARGET_LATENCY_SECONDS,
        maxFrameCount: format.sampleRate * MAX_LATENCY_SECONDS,
      });
      samplePort.onmessage = ({ data }: MessageEvent<Float32Array>) => buffer.writeSamples(data);
      this.buffer = buffer;
    };
  }

  process(_inputs: Float32Array[][], [channels = []]: Float32Array[][]): boolean {
    this.buffer?.readFrames(channels);
    return true;
  }
}

registerProcessor('stream', StreamProcessor);
