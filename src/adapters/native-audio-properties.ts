import type { AudioProperties } from '@/ports/media-probe';
import type { NativeAudioProperties } from '../../modules/audio-engine/src';

/** The engine names its enumerators after the port's string values, which the cast relies on. */
export function convertAudioProperties(properties: NativeAudioProperties): AudioProperties {
  return { ...properties, bitDepth: properties.bitDepth ?? null } as AudioProperties;
}
