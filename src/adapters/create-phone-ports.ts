import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@/ports';
import { getDataDirectory } from './app-directories';
import { createDiscogsSource } from './artist-sources/discogs-source';
import { createSpotifySource } from './artist-sources/spotify-source';
import { createStoragePorts } from './cloud/create-storage-ports';
import { createHandsFreePorts } from './hands-free/create-hands-free-ports';
import { createPhoneAudioEngine } from './phone-audio-engine';
import { createPhoneAudioRouteMonitor } from './phone-audio-route-monitor';
import { createPhoneBackgroundTimer } from './phone-background-timer';
import { phoneClipboard } from './phone-clipboard';
import { phoneDevice } from './phone-device';
import { phoneImageDownloader } from './phone-image-downloader';
import { createPhoneMediaProbe } from './phone-media-probe';
import { createPhoneMediaSession } from './phone-media-session';
import { createPhoneNetworkMonitor } from './phone-network-monitor';
import { phoneSecretStorage } from './phone-secret-storage';
import { createPhoneSqlConnection } from './phone-sql-connection';

export function createPhonePorts(): Ports {
  const sourceOptions = {
    secretStorage: phoneSecretStorage,
    getCurrentTimeMs: phoneDevice.getCurrentTimeMs,
  };
  return {
    ...createHandsFreePorts(),
    ...createStoragePorts(AsyncStorage),
    artistSources: [createDiscogsSource(sourceOptions), createSpotifySource(sourceOptions)],
    audioEngine: createPhoneAudioEngine(),
    audioRouteMonitor: createPhoneAudioRouteMonitor(),
    backgroundTimer: createPhoneBackgroundTimer(),
    clipboard: phoneClipboard,
    device: phoneDevice,
    imageDownloader: phoneImageDownloader,
    keyValueStorage: AsyncStorage,
    mediaProbe: createPhoneMediaProbe(),
    mediaSession: createPhoneMediaSession(),
    networkMonitor: createPhoneNetworkMonitor(),
    secretStorage: phoneSecretStorage,
    sqlConnection: createPhoneSqlConnection(getDataDirectory().uri),
  };
}
