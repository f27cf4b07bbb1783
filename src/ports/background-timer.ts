export type CancelTimer = () => void;

/** A native timer, because JavaScript timers stall while the screen is off. */
export interface BackgroundTimer {
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
