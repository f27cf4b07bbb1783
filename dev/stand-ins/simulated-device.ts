import { createEventEmitter } from '@/lib/event-emitter';
import type { Device, DeviceEvent } from '@/ports/device';

export interface SimulatedDevice extends Device {
  emitEvent(event: DeviceEvent): void;
  advanceClock(durationMs: number): void;
}

export function createSimulatedDevice(languageCodes: string[]): SimulatedDevice {
  let clockOffsetMs = 0;
  return {
    ...createEventEmitter<DeviceEvent>(),
    getLanguageCodes: () => languageCodes,
    getCurrentTimeMs: () => Date.now() + clockOffsetMs,
    createUuid: () => crypto.randomUUID(),
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
