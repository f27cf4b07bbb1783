import type { FileStorage } from '@/ports/file-storage';
import { createSleepTimerService } from '../sleep-timer/sleep-timer.service';
import { createSoundService } from '../sound/sound.service';
import { createPlaybackService, type PlaybackDependencies } from './playback.service';

export function createPlayerServices(
  dependencies: PlaybackDependencies & { fileStorage: FileStorage },
) {
  const playback = createPlaybackService(dependencies);
  const sleepTimer = createSleepTimerService({ ...dependencies, playback });
  const sound = createSoundService({ ...dependencies, playback });
  return { playback, sleepTimer, sound };
}
