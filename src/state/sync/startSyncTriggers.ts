import type { ActionContext } from '../actions/actionContext';
import type { SyncCoordinator } from './createSyncCoordinator';
import { hasSavedChange } from './uploadQueue';

const POLL_INTERVAL_MS = 30_000;

function startPolling(requestRun: () => void): () => void {
  const intervalId = setInterval(requestRun, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Requests a run on reconnection, and after each saved change or, in `downloadOnly` mode, at an
 * interval. Returns a function that stops it.
 */
export function startSyncTriggers(
  { networkMonitor, recordStore, syncStore, syncMode }: ActionContext,
  { requestRun }: SyncCoordinator,
): () => void {
  const stopNetworkTrigger = networkMonitor.subscribe((isOnline) => {
    const wasOnline = syncStore.getState().isOnline;
    syncStore.setState({ isOnline });
    if (isOnline && !wasOnline) {
      requestRun();
    }
  });

  const stopChangeTrigger =
    syncMode === 'downloadOnly'
      ? startPolling(requestRun)
      : recordStore.subscribe((state, previous) => {
          if (hasSavedChange(state, previous)) {
            requestRun();
          }
        });

  return () => {
    stopNetworkTrigger();
    stopChangeTrigger();
  };
}
