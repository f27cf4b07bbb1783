import { createDatabase } from '@/database/database';
import type { Ports } from '@/ports';
import { createToasts } from '@/stores/toast.store';
import { createArtistInfoService } from './artist-info/artist-info.service';
import { createCloudService } from './cloud/cloud.service';
import { createEqualizerService } from './equalizer/equalizer.service';
import { createHandsFreeServices } from './hands-free/create-hands-free-services';
import { createLibraryServices } from './library/create-library-services';
import { createNetworkService } from './network/network.service';
import { createPlayerServices } from './playback/create-player-services';
import { createSettingsService } from './settings/settings.service';
import { createStartupService } from './startup/startup.service';
import { createStorageSwitchService } from './storage-switch/storage-switch.service';

export type Services = ReturnType<typeof createServices>;

/** Constructs every service. Nothing runs until `startup.startServices()`. */
export function createServices(ports: Ports) {
  const toasts = createToasts();
  const core = {
    database: createDatabase(ports.sqlConnection),
    network: createNetworkService(ports),
    settings: createSettingsService({ ...ports, toasts }),
    toasts,
  };
  const collection = createLibraryServices({ ...ports, ...core });
  const base = { ...ports, ...core, ...collection };

  const cloud = createCloudService(base);
  const storageSwitch = createStorageSwitchService({ ...base, cloud });
  const equalizer = createEqualizerService(base);
  const player = createPlayerServices({ ...base, trackAccess: cloud });
  const handsFree = createHandsFreeServices({ ...base, ...player });
  const artistInfo = createArtistInfoService(base);

  const startup = createStartupService({
    ...core,
    essentialServices: [
      core.network,
      collection.library,
      cloud,
      equalizer,
      player.playback,
      player.sleepTimer,
      player.sound,
      handsFree.car,
      handsFree.voice,
      handsFree.widgets,
    ],
    backgroundServices: [collection.scan, storageSwitch, handsFree.systemSearch],
  });

  return {
    ...core,
    ...collection,
    ...player,
    ...handsFree,
    artistInfo,
    cloud,
    equalizer,
    startup,
    storageSwitch,
  };
}
