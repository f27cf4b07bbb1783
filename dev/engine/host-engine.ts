import type { AudioEngine, AudioEngineEvent } from '@/ports/audio-engine';
import type { MediaProbe } from '@/ports/media-probe';

import { createHostMediaProbe } from './host-media-probe';
import {
  type ClockListener,
  createHostOutput,
  type HostOutput,
  convertToAudioChunk,
} from './host-output';
import { type HostEngineOptions, loadAddon, type NativeEngine } from './native-addon';

export type { AudioChunk, HostOutput } from './host-output';
export type { DeviceOptions, HostEngineOptions, OutputFormat } from './native-addon';

export interface HostEngine {
  audioEngine: AudioEngine;
  mediaProbe: MediaProbe;
  output: HostOutput;
  /** Stops the engine's threads, which keep the process alive. Later commands are ignored. */
  dispose(): Promise<void>;
}

/** Returns the phone's C++ engine on a simulated output. It loads the addon and never builds it. */
export function createHostEngine(options: HostEngineOptions = {}): HostEngine {
  const addon = loadAddon();
  const listeners = new Set<(event: AudioEngineEvent) => void>();
  let clockListener: ClockListener | null = null;
  const engine = new addon.Engine(options, deliverMessages);
  let liveEngine: NativeEngine | null = engine;

  function deliverMessages(): void {
    for (const chunk of engine.takeChunks()) clockListener?.(convertToAudioChunk(chunk));
    for (const event of engine.takeEvents()) {
      for (const listener of [...listeners]) listener(event);
    }
  }

  return {
    audioEngine: {
      loadTrack: (request, positionMs) => liveEngine?.loadTrack(request, positionMs),
      setNextTrack: (request) => liveEngine?.setNextTrack(request),
      play: () => liveEngine?.play(),
      pause: () => liveEngine?.pause(),
      stop: () => liveEngine?.stop(),
      seek: (loadId, positionMs) => liveEngine?.seek(loadId, positionMs),
      setTrackGain: (loadId, linearGain) => liveEngine?.setTrackGain(loadId, linearGain),
      setEqualizer: (configuration) => liveEngine?.setEqualizer(configuration),
      getFrequencyResponse: addon.getFrequencyResponse,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    mediaProbe: createHostMediaProbe(),
    output: createHostOutput({
      engine,
      deliverMessages,
      setClockListener: (listener) => (clockListener = listener),
    }),
    async dispose() {
      listeners.clear();
      liveEngine = null;
      engine.dispose();
    },
  };
}
