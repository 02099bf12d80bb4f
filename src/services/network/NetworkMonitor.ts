/** Reports whether the device has a network connection. It makes no request to find out. */
export type NetworkMonitor = {
  readIsConnected(): Promise<boolean>;
  /** `listener` may receive the same value repeatedly. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
};
