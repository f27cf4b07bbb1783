import type { BackgroundTimer } from '@/ports/background-timer';

export function createRealTimeTimer(): BackgroundTimer {
  return {
    startTimer(delayMs, callback) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  };
}

export interface ManualTimer extends BackgroundTimer {
  /** Runs the timers that expire within `durationMs`, in order of expiry. */
  advanceTime(durationMs: number): void;
}

/** A timer on which time passes only through `advanceTime`. */
export function createManualTimer(): ManualTimer {
  const timers = new Set<{ expiryMs: number; callback: () => void }>();
  let currentTimeMs = 0;
  const findEarliestTimer = () =>
    [...timers].sort((left, right) => left.expiryMs - right.expiryMs)[0];

  return {
    startTimer(delayMs, callback) {
      const timer = { expiryMs: currentTimeMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTimeMs = currentTimeMs + durationMs;
      let timer = findEarliestTimer();
      while (timer !== undefined && timer.expiryMs <= endTimeMs) {
        timers.delete(timer);
        currentTimeMs = timer.expiryMs;
        timer.callback();
        timer = findEarliestTimer();
      }
      currentTimeMs = endTimeMs;
    },
  };
}
