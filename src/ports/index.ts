import type { AudioEngine } from './audio-engine';
import type { AudioRouteMonitor } from './audio-route';
import type { BackgroundTimer } from './background-timer';
import type { Device } from './device';
import type { KeyValueStorage } from './key-value-storage';
import type { MediaProbe } from './media-probe';
import type { MediaSession } from './media-session';
import type { NetworkMonitor } from './network-monitor';
import type { SqlConnection } from './sql-connection';

/** Every platform capability. Each entry point constructs one set and passes it to the services. */
export interface Ports {
  audioEngine: AudioEngine;
  audioRouteMonitor: AudioRouteMonitor;
  backgroundTimer: BackgroundTimer;
  device: Device;
  keyValueStorage: KeyValueStorage;
  mediaProbe: MediaProbe;
  mediaSession: MediaSession;
  networkMonitor: NetworkMonitor;
  sqlConnection: SqlConnection;
}
