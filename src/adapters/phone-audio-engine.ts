import { createEventEmitter } from '@/lib/event-emitter';
import type { AudioEngine, AudioEngineEvent } from '@/ports/audio-engine';
import { createNativeAudioEngine, type NativeEngineEvent } from '../../modules/audio-engine/src';
import { convertAudioProperties } from './native-audio-properties';

/** Nitro has no tagged unions. cpp/EngineTypes.hpp lists the fields that each event type sets. */
function convertEvent({ format, ...event }: NativeEngineEvent): AudioEngineEvent {
  if (format === undefined) return event as AudioEngineEvent;
  const source = convertAudioProperties(format.source);
  return { ...event, format: { ...format, source } } as AudioEngineEvent;
}

export function createPhoneAudioEngine(): AudioEngine {
  const engine = createNativeAudioEngine();
  const { subscribe, emitEvent } = createEventEmitter<AudioEngineEvent>();
  engine.setEventListener((event) => emitEvent(convertEvent(event)));

  return {
    subscribe,
    loadTrack: (request, positionMs) => engine.loadTrack(request, positionMs),
    setNextTrack: (request) => engine.setNextTrack(request ?? undefined),
    play: () => engine.play(),
    pause: () => engine.pause(),
    stop: () => engine.stop(),
    seek: (loadId, positionMs) => engine.seek(loadId, positionMs),
    setTrackGain: (loadId, linearGain) => engine.setTrackGain(loadId, linearGain),
    setEqualizer: (configuration) => engine.setEqualizer(configuration ?? undefined),
    getFrequencyResponse: (configuration, sampleRate, frequenciesHz) =>
      engine.getFrequencyResponse(configuration, sampleRate, frequenciesHz),
  };
}
