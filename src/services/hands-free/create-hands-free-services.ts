import type { Ports } from '@/ports';
import { createCarService } from '../car/car.service';
import type { LibraryService } from '../library/library.types';
import { createLinksService } from '../links/links.service';
import { createMixService } from '../mix/mix.service';
import type { PlaybackService } from '../playback/playback.types';
import type { PlaylistsService } from '../playlists/playlists.types';
import { createSystemSearchService } from '../system-search/system-search.service';
import { createVoiceService } from '../voice/voice.service';
import { createWidgetsService } from '../widgets/widgets.service';
import type { ContentSources } from './content-changes';
import { createMediaLoader } from './media-loader';

interface Dependencies extends Ports, ContentSources {
  library: LibraryService;
  playback: PlaybackService;
  playlists: PlaylistsService;
}

export function createHandsFreeServices(dependencies: Dependencies) {
  const sharedDependencies = { ...dependencies, mediaLoader: createMediaLoader(dependencies) };
  const mix = createMixService(sharedDependencies);
  return {
    car: createCarService(sharedDependencies),
    links: createLinksService(sharedDependencies),
    mix,
    systemSearch: createSystemSearchService(sharedDependencies),
    voice: createVoiceService({ ...sharedDependencies, mix }),
    widgets: createWidgetsService(sharedDependencies),
  };
}
