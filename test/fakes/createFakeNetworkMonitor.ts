import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

type FakeNetworkMonitor = NetworkMonitor & { setConnected(isConnected: boolean): void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    readIsConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
