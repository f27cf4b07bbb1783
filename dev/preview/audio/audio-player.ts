import { createStore, type StoreApi } from 'zustand/vanilla';
import { ENDPOINTS } from '../protocol';
import type { StreamFormat } from './audio-chunk';
import type { StreamStart } from './audio-worker';

/** Longer than the worklet's maximum latency, so that the previous stream plays to its end. */
const DRAIN_DURATION_MS = 600;

export interface AudioPlayer {
  store: StoreApi<{ format: StreamFormat | null }>;
  stopPlayer(): void;
}

async function connectStream(context: AudioContext, streamStart: StreamStart): Promise<void> {
  await context.audioWorklet.addModule(ENDPOINTS.audioWorklet);
  if (context.state === 'closed') return;
  const node = new AudioWorkletNode(context, 'stream', {
    numberOfInputs: 0,
    outputChannelCount: [streamStart.format.channelCount],
  });
  node.port.postMessage(streamStart, [streamStart.samplePort]);
  node.connect(context.destination);
}

/** Plays the engine's output. An AudioContext has a fixed rate, so each format gets a new one. */
export function startAudioPlayer(): AudioPlayer {
  const store = createStore<{ format: StreamFormat | null }>(() => ({ format: null }));
  const worker = new Worker(ENDPOINTS.audioWorker);
  let context: AudioContext | null = null;

  worker.onmessage = ({ data: streamStart }: MessageEvent<StreamStart>) => {
    const previousContext = context;
    setTimeout(() => void previousContext?.close(), DRAIN_DURATION_MS);
    context = new AudioContext({ sampleRate: streamStart.format.sampleRate });
    store.setState({ format: streamStart.format });
    void connectStream(context, streamStart);
  };

  return { store, stopPlayer: () => worker.terminate() };
}
