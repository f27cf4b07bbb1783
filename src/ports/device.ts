import type { EventSource } from './subscription';

export type DeviceEvent = { type: 'enteredForeground' } | { type: 'enteredBackground' };

export interface Device extends EventSource<DeviceEvent> {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  getCurrentTimeMs(): number;
  createUuid(): string;
}
