import type { ArtistSource } from './artist-source';
import type { AudioEngine } from './audio-engine';
import type { AudioRouteMonitor } from './audio-route';
import type { BackgroundTimer } from './background-timer';
import type { CarScreen } from './car-screen';
import type { Clipboard } from './clipboard';
import type { CloudDrive } from './cloud-drive';
import type { Device } from './device';
import type { FilePicker } from './file-picker';
import type { FileStorage } from './file-storage';
import type { HomeWidgets } from './home-widgets';
import type { ImageDownloader } from './image-downloader';
import type { KeyValueStorage } from './key-value-storage';
import type { MediaProbe } from './media-probe';
import type { MediaSession } from './media-session';
import type { MixModel } from './mix-model';
import type { NetworkMonitor } from './network-monitor';
import type { SqlConnection } from './sql-connection';
import type { SystemSearchIndex } from './system-search-index';
import type { VoiceAssistant } from './voice-assistant';

/** Every platform capability. Each entry point constructs one set and passes it to the services. */
export interface Ports {
  artistSources: ArtistSource[];
  audioEngine: AudioEngine;
  audioRouteMonitor: AudioRouteMonitor;
  backgroundTimer: BackgroundTimer;
  carScreen: CarScreen;
  clipboard: Clipboard;
  cloudDrive: CloudDrive;
  device: Device;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  homeWidgets: HomeWidgets;
  imageDownloader: ImageDownloader;
  keyValueStorage: KeyValueStorage;
  mediaProbe: MediaProbe;
  mediaSession: MediaSession;
  mixModel: MixModel;
  networkMonitor: NetworkMonitor;
  secretStorage: KeyValueStorage;
  sqlConnection: SqlConnection;
  systemSearchIndex: SystemSearchIndex;
  voiceAssistant: VoiceAssistant;
}
