import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';

const POLL_INTERVAL_MS = 1000;

/** Returns the minutes left on the sleep timer's countdown, rounded up, or 0 without one. */
export function useSleepMinuteCount(): number {
  const { sleepTimer } = useServices();
  const timer = useStore(sleepTimer.store, (state) => state.timer);
  const subscribeToClock = useCallback(
    (notify: () => void) => {
      const interval =
        timer?.type === 'countdown' ? setInterval(notify, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [timer],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(sleepTimer.getRemainingMs() / 60_000),
  );
}
