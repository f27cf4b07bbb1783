import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor, NetworkState } from '@/ports/network-monitor';
import type { Unsubscribe } from '@/ports/subscription';

export interface NetworkService {
  store: StoreApi<NetworkState>;
  start(): Promise<void>;
  dispose(): void;
}

export function createNetworkService({
  networkMonitor,
}: {
  networkMonitor: NetworkMonitor;
}): NetworkService {
  const store = createStore<NetworkState>(() => ({ isOnline: true }));
  let unsubscribe: Unsubscribe | undefined;
  return {
    store,
    async start() {
      unsubscribe = networkMonitor.subscribe((state) => store.setState(state));
      store.setState(await networkMonitor.getNetworkState());
    },
    dispose: () => unsubscribe?.(),
  };
}
