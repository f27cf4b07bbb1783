import type { KeyValueStorage } from '@/ports/key-value-storage';
import type { SimulatedCloudDrive } from './cloud/simulated-cloud-drive';
import { createSimulatedArtistSource } from './simulated-artist-source';
import { createSimulatedAudioRoute } from './simulated-audio-route';
import { createSimulatedClipboard } from './simulated-clipboard';
import { createSimulatedDevice } from './simulated-device';
import { createSimulatedHandsFreePorts } from './simulated-hands-free';
import { createSimulatedMediaSession } from './simulated-media-session';
import { createSimulatedNetwork } from './simulated-network';

interface SimulatedPortOptions {
  languageCodes: string[];
  audioOutput: Parameters<typeof createSimulatedAudioRoute>[0];
  cloudDrive: Pick<SimulatedCloudDrive, 'setOnline'>;
  secretStorage: KeyValueStorage;
}

/** The stand-ins that use no Node API. The caller adds `backgroundTimer` and `filePicker`. */
export function createSimulatedPorts({
  languageCodes,
  audioOutput,
  cloudDrive,
  secretStorage,
}: SimulatedPortOptions) {
  const networkMonitor = createSimulatedNetwork();
  networkMonitor.subscribe(({ isOnline }) => void cloudDrive.setOnline(isOnline));
  return {
    ...createSimulatedHandsFreePorts(),
    artistSources: [
      createSimulatedArtistSource('discogs', secretStorage),
      createSimulatedArtistSource('spotify', secretStorage),
    ],
    audioRouteMonitor: createSimulatedAudioRoute(audioOutput),
    clipboard: createSimulatedClipboard(),
    device: createSimulatedDevice(languageCodes),
    mediaSession: createSimulatedMediaSession(audioOutput),
    networkMonitor,
  };
}
