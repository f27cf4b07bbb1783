import type { EventSource } from './subscription';

export interface NetworkState {
  isOnline: boolean;
}

export interface NetworkMonitor extends EventSource<NetworkState> {
  getNetworkState(): Promise<NetworkState>;
}
