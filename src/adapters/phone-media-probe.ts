import type { AudioError, MediaProbe } from '@/ports/media-probe';
import { createNativeMediaProbe } from '../../modules/audio-engine/src';
import { convertAudioProperties } from './native-audio-properties';

export function createPhoneMediaProbe(): MediaProbe {
  const probe = createNativeMediaProbe();

  return {
    async probeFile(path) {
      const { properties, tags, error } = await probe.probeFile(path);
      return properties === undefined
        ? { isReadable: false, error: error as AudioError }
        : { isReadable: true, properties: convertAudioProperties(properties), tags };
    },
    async extractArtwork(path, outputDirectory) {
      return (await probe.extractArtwork(path, outputDirectory)) ?? null;
    },
    computeFileDigest: (path) => probe.computeFileDigest(path),
  };
}
