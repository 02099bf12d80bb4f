import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

/** An unknown state counts as connected, so that it cannot suspend the cloud copy. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo on iOS requests a Google address every 60 s.
  configure({ reachabilityShouldRun: () => false });
  return {
    // The cached state may be stale, because iOS delivers no change while the app is suspended.
    readIsConnected: async () => isConnected(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(isConnected(state))),
  };
}
