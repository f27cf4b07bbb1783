import { createDatabase } from '@/database/database';
import type { Ports } from '@/ports';
import { createToasts } from '@/stores/toast.store';
import { createArtistInfoService } from './artist-info/artist-info.service';
import { createEqualizerService } from './equalizer/equalizer.service';
import { createLibraryServices } from './library/create-library-services';
import { createPlayerServices } from './playback/create-player-services';
import { localTrackAccess } from './playback/track-access';
import { createSettingsService } from './settings/settings.service';
import { createStartupService } from './startup/startup.service';

export type Services = ReturnType<typeof createServices>;

/** Constructs every service. Nothing runs until `startup.startServices()`. */
export function createServices(ports: Ports) {
  const toasts = createToasts();
  const core = {
    database: createDatabase(ports.sqlConnection),
    settings: createSettingsService({ ...ports, toasts }),
    toasts,
  };
  const collection = createLibraryServices({ ...ports, ...core });
  const base = { ...ports, ...core, ...collection };

  const equalizer = createEqualizerService(base);
  const player = createPlayerServices({ ...base, trackAccess: localTrackAccess });
  const artistInfo = createArtistInfoService(base);

  const startup = createStartupService({
    ...core,
    essentialServices: [
      collection.library,
      equalizer,
      player.playback,
      player.sleepTimer,
      player.sound,
    ],
    backgroundServices: [collection.scan],
  });

  return { ...core, ...collection, ...player, artistInfo, equalizer, startup };
}
