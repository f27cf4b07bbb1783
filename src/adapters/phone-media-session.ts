import { AppRegistry } from 'react-native';
import type { MediaSession } from '@/ports/media-session';
import { BACKGROUND_TASK_KEY, getMediaSessionModule } from '../../modules/media-session/src';

export function createPhoneMediaSession(): MediaSession {
  const nativeModule = getMediaSessionModule();
  // The task does nothing and never settles: Android's native side decides when it ends.
  AppRegistry.registerHeadlessTask(BACKGROUND_TASK_KEY, () => () => new Promise(() => {}));

  return {
    subscribe(listener) {
      const subscription = nativeModule.addListener('onSessionEvent', listener);
      return () => subscription.remove();
    },
    activateSession: () => nativeModule.activateSession(),
    publishState: (state) => nativeModule.publishState(state),
  };
}
