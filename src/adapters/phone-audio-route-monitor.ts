import type { AudioRouteMonitor } from '@/ports/audio-route';
import { getAudioRouteModule } from '../../modules/media-session/src';

export function createPhoneAudioRouteMonitor(): AudioRouteMonitor {
  const nativeModule = getAudioRouteModule();

  return {
    subscribe(listener) {
      const subscription = nativeModule.addListener('onRouteChange', listener);
      return () => subscription.remove();
    },
    getRoute: () => nativeModule.getRoute(),
    canCarryDop: (carrierSampleRate) => nativeModule.canCarryDop(carrierSampleRate),
  };
}
