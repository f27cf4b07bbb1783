import type { AudioError, MediaProbe } from '@/ports/media-probe';

import { loadAddon } from './native-addon';

/** Returns the engine's file inspection alone, which needs no disposal. */
export function createHostMediaProbe(): MediaProbe {
  const addon = loadAddon();
  return {
    async probeFile(path) {
      try {
        return { isReadable: true, ...(await addon.probeFile(path)) };
      } catch (error) {
        const { code = 'damagedFile', message } = error as Partial<AudioError> & Error;
        return { isReadable: false, error: { code, message } };
      }
    },
    extractArtwork: (path, outputDirectory) => addon.extractArtwork(path, outputDirectory),
    computeFileDigest: (path) => addon.computeFileDigest(path),
  };
}
