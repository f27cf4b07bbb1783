import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@/ports';
import { getDataDirectory } from './app-directories';
import { createDiscogsSource } from './artist-sources/discogs-source';
import { createSpotifySource } from './artist-sources/spotify-source';
import { createStoragePorts } from './cloud/create-storage-ports';
import { expoClipboard } from './expo-clipboard';
import { expoDevice } from './expo-device';
import { expoImageDownloader } from './expo-image-downloader';
import { expoSecretStorage } from './expo-secret-storage';
import { createExpoSqlConnection } from './expo-sql-connection';
import { createHandsFreePorts } from './hands-free/create-hands-free-ports';
import { createNetInfoNetworkMonitor } from './net-info-network-monitor';
import { createPhoneAudioEngine } from './phone-audio-engine';
import { createPhoneAudioRouteMonitor } from './phone-audio-route-monitor';
import { createPhoneBackgroundTimer } from './phone-background-timer';
import { createPhoneMediaProbe } from './phone-media-probe';
import { createPhoneMediaSession } from './phone-media-session';

export function createPhonePorts(): Ports {
  const sourceOptions = {
    secretStorage: expoSecretStorage,
    getCurrentTimeMs: expoDevice.getCurrentTimeMs,
  };
  return {
    ...createHandsFreePorts(),
    ...createStoragePorts(AsyncStorage),
    artistSources: [createDiscogsSource(sourceOptions), createSpotifySource(sourceOptions)],
    audioEngine: createPhoneAudioEngine(),
    audioRouteMonitor: createPhoneAudioRouteMonitor(),
    backgroundTimer: createPhoneBackgroundTimer(),
    clipboard: expoClipboard,
    device: expoDevice,
    imageDownloader: expoImageDownloader,
    keyValueStorage: AsyncStorage,
    mediaProbe: createPhoneMediaProbe(),
    mediaSession: createPhoneMediaSession(),
    networkMonitor: createNetInfoNetworkMonitor(),
    secretStorage: expoSecretStorage,
    sqlConnection: createExpoSqlConnection(getDataDirectory().uri),
  };
}
