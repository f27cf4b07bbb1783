import { createEventEmitter } from '@/lib/event-emitter';
import type { AudioRoute, AudioRouteEvent, AudioRouteMonitor } from '@/ports/audio-route';

interface OutputDevice extends Pick<AudioRoute, 'name' | 'kind'> {
  /** `null`: the device follows the rate of the source. */
  sampleRate: number | null;
  /** 0: the device cannot carry DoP. */
  maximumDopSampleRate: number;
}

export const OUTPUT_DEVICES = {
  speaker: { name: 'Speaker', kind: 'speaker', sampleRate: null, maximumDopSampleRate: 0 },
  headphones: {
    name: 'Headphones',
    kind: 'headphones',
    sampleRate: 48_000,
    maximumDopSampleRate: 0,
  },
  bluetooth: {
    name: 'Wireless Buds',
    kind: 'bluetooth',
    sampleRate: 44_100,
    maximumDopSampleRate: 0,
  },
  car: { name: 'Car Audio', kind: 'car', sampleRate: 48_000, maximumDopSampleRate: 0 },
  usbAdapter: { name: 'USB-C Adapter', kind: 'usb', sampleRate: 48_000, maximumDopSampleRate: 0 },
  usbDac: { name: 'USB DAC', kind: 'usb', sampleRate: null, maximumDopSampleRate: 352_800 },
} satisfies Record<string, OutputDevice>;

export type OutputDeviceId = keyof typeof OUTPUT_DEVICES;

/** The calls that a phone's native side makes into the engine on a route change. */
export interface RouteAwareOutput {
  suspend(): unknown;
  changeRoute(device: { sampleRate?: number; canCarryDop?: boolean }): unknown;
}

export interface SimulatedAudioRoute extends AudioRouteMonitor {
  getDeviceId(): OutputDeviceId;
  connectDevice(deviceId: OutputDeviceId): void;
  /** Unplugs the current device, which leaves the speaker. */
  disconnectDevice(): void;
}

export function createSimulatedAudioRoute(output: RouteAwareOutput): SimulatedAudioRoute {
  const events = createEventEmitter<AudioRouteEvent>();
  let currentDeviceId: OutputDeviceId = 'speaker';

  function getCurrentRoute(): AudioRoute {
    const { name, kind, sampleRate } = OUTPUT_DEVICES[currentDeviceId];
    return { id: currentDeviceId, name, kind, sampleRate, isBitPerfect: false };
  }

  function switchDevice(deviceId: OutputDeviceId, reason: AudioRouteEvent['reason']): void {
    currentDeviceId = deviceId;
    const { sampleRate, maximumDopSampleRate } = OUTPUT_DEVICES[deviceId];
    output.changeRoute({
      ...(sampleRate !== null && { sampleRate }),
      canCarryDop: maximumDopSampleRate > 0,
    });
    events.emitEvent({ route: getCurrentRoute(), reason });
  }

  return {
    subscribe: events.subscribe,
    getRoute: async () => getCurrentRoute(),
    canCarryDop: async (carrierSampleRate) =>
      carrierSampleRate <= OUTPUT_DEVICES[currentDeviceId].maximumDopSampleRate,
    getDeviceId: () => currentDeviceId,
    connectDevice: (deviceId) => switchDevice(deviceId, 'connected'),
    disconnectDevice() {
      output.suspend();
      switchDevice('speaker', 'disconnected');
    },
  };
}
