import { createEventEmitter } from '@/lib/event-emitter';
import type { NetworkMonitor, NetworkState } from '@/ports/network-monitor';

export interface SimulatedNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const events = createEventEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true };
  return {
    subscribe: events.subscribe,
    getNetworkState: async () => state,
    setOnline(isOnline) {
      state = { isOnline };
      events.emitEvent(state);
    },
  };
}
