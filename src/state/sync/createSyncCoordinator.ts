import { getCurrentTimestamp } from '@/domain/timestamps';
import type { Credentials } from '@/services/token/TokenStore';

import type { ActionContext } from '../actions/actionContext';
import { bindAccount } from './bindAccount';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createSyncRun, RunAbortedError, type SyncRun } from './syncRun';
import { transferSounds } from './transferSounds';

export type SyncCoordinator = ReturnType<typeof createSyncCoordinator>;

async function runSteps(run: SyncRun): Promise<void> {
  const isOnline = await run.networkMonitor.readIsConnected();
  run.syncStore.setState({ isOnline });
  run.abortIfSignInEnded();
  await bindAccount(run);
  if (!isOnline) {
    return;
  }
  if (run.syncMode === 'twoWay') {
    await pushChanges(run);
  }
  const changes = await pullChanges(run);
  if (changes) {
    await transferSounds(run, changes);
  }
  if (run.getFailure() === null) {
    run.updateCloudState({ lastSyncedAt: getCurrentTimestamp() });
  }
}

/** Executes one run at a time, and never repeats a failed one by itself. */
export function createSyncCoordinator(context: ActionContext) {
  const { syncStore, sessionStore } = context;
  let isRunRequested = false;
  let hasNewRecordingChoice = false;
  let activeRuns: Promise<void> | null = null;

  function getUsableCredentials(): Credentials | null {
    const { credentials, failure } = syncStore.getState();
    const isHydrated = sessionStore.getState().hydration.status === 'ready';
    return isHydrated && failure !== 'unauthorized' ? credentials : null;
  }

  async function executeRun(): Promise<void> {
    const credentials = getUsableCredentials();
    if (!credentials) {
      return;
    }
    const run = createSyncRun(context, credentials, hasNewRecordingChoice);
    hasNewRecordingChoice = false;
    try {
      await runSteps(run);
    } catch (error) {
      if (!(error instanceof RunAbortedError)) {
        console.warn('A sync run failed on this device', error);
        run.recordFailure('storage');
      }
    }
    if (syncStore.getState().credentials === credentials) {
      syncStore.setState({ failure: run.getFailure() });
    }
  }

  async function executeRequestedRuns(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      await executeRun();
    }
    activeRuns = null;
    syncStore.setState({ isRunning: false });
  }

  /** Starts a run, or schedules one more after the current one. Does nothing while signed out. */
  function requestRun(): void {
    if (getUsableCredentials()) {
      isRunRequested = true;
      syncStore.setState({ isRunning: true });
      activeRuns ??= executeRequestedRuns();
    }
  }

  return {
    requestRun,

    /**
     * The parent's choice overrides a removal of recordings that this run finds. If the run fails,
     * the removal wins, because a later run cannot tell which came first.
     */
    requestRunAfterRecordingChoice(): void {
      hasNewRecordingChoice = true;
      requestRun();
    },

    /** Resolves when no run is active or scheduled. Never rejects. */
    async waitUntilIdle(): Promise<void> {
      await activeRuns;
    },
  };
}
