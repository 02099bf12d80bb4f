import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

/** Follows the browser's offline switch. */
export const previewNetworkMonitor: NetworkMonitor = {
  readIsConnected: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => controller.abort();
  },
};
