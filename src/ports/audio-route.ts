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
   * Returns whether the current route can carry DoP at `carrierSampleRate` unaltered: a bit-perfect
   * mixer on Android, a USB route on iOS, which cannot list a DAC's rates. It never disturbs
   * playback. The output verifies the rate when it opens, and plays PCM if the route refuses it.
   */
  canCarryDop(carrierSampleRate: number): Promise<boolean>;
}
