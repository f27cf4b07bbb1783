import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from '@/ports/network-monitor';

/** `isConnected` is `null` while unknown; a request then decides. */
function convertNetInfoState(state: NetInfoState): NetworkState {
  return { isOnline: state.isConnected !== false };
}

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getNetworkState: async () => convertNetInfoState(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(convertNetInfoState(state))),
  };
}
