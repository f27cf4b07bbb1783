import type { BackgroundTimer } from '@/ports/background-timer';
import { getBackgroundTimerModule } from '../../modules/media-session/src';

export function createPhoneBackgroundTimer(): BackgroundTimer {
  const nativeModule = getBackgroundTimerModule();
  const callbacksByTimerId = new Map<number, () => void>();
  let lastTimerId = 0;

  nativeModule.addListener('onTimerFired', ({ timerId }) => {
    // Absent if the timer was cancelled while its event was in transit.
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    startTimer(delayMs, callback) {
      const timerId = ++lastTimerId;
      callbacksByTimerId.set(timerId, callback);
      nativeModule.startTimer(timerId, delayMs);
      return () => {
        if (callbacksByTimerId.delete(timerId)) nativeModule.cancelTimer(timerId);
      };
    },
  };
}
