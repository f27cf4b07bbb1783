import type { EventSource } from './subscription';

export type AudioRouteKind = 'speaker' | 'headphones' | 'bluetooth' | 'usb' | 'car' | 'other';

export interface AudioRoute {
  /** Stable across reconnections of the same device. */
  id: string;
  name: string;
  kind: AudioRouteKind;
  /** The hardware rate in Hz, or `null` if the platform does not report it. */
  sampleRate: number | null;
  /** True only while the platform confirms a bit-perfect mixer, which iOS never does. */
  isBitPerfect: boolean;
}

export interface AudioRouteEvent {
  route: AudioRoute;
  /** `disconnected`: the previous device went away, and the native side has paused the engine. */
  reason: 'connected' | 'disconnected' | 'reconfigured';
}

export interface AudioRouteMonitor extends EventSource<AudioRouteEvent> {
  getRoute(): Promise<AudioRoute>;
  /**
   * Returns whether the current route can carry DoP at `carrierSampleRate` unaltered: a USB route at
   * that rate on iOS, a bit-perfect mixer on Android. The output checks again when it opens.
   */
  canCarryDop(carrierSampleRate: number): Promise<boolean>;
}
