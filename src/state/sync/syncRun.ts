import type { CloudApi, CloudFailureReason, CloudResult } from '@/services/api/CloudApi';
import type { Credentials } from '@/services/token/TokenStore';

import type { ActionContext } from '../actions/actionContext';
import type { SyncFailureReason } from './syncStore';

/** These would fail every later request too. Any other reason concerns only one record. */
const FATAL_REASONS: CloudFailureReason[] = ['network', 'timeout', 'unauthorized', 'rateLimited'];

/** These only report a change that another device made. */
const NON_ERROR_REASONS: CloudFailureReason[] = ['profileDeleted', 'unknownSound'];

/** Ends a run early. The run has already recorded its failure, if it has one. */
export class RunAbortedError extends Error {}

export type SyncRun = ReturnType<typeof createSyncRun>;

/** The context of one run, which belongs to one sign-in and is aborted when that ends. */
export function createSyncRun(
  context: ActionContext,
  credentials: Credentials,
  isAfterRecordingChoice: boolean,
) {
  let failure: SyncFailureReason | null = null;

  function abortIfSignInEnded(): void {
    if (context.syncStore.getState().credentials !== credentials) {
      throw new RunAbortedError('The sign-in of this run has ended');
    }
  }

  function abortRun(reason: SyncFailureReason): never {
    failure = reason;
    throw new RunAbortedError(`The run failed with reason "${reason}"`);
  }

  /** Lets the run continue. The first reason is the one that the parent area explains. */
  function recordFailure(reason: SyncFailureReason): void {
    failure ??= reason;
  }

  return {
    ...context,
    accountId: credentials.accountId,
    isAfterRecordingChoice,
    abortIfSignInEnded,
    recordFailure,
    getFailure: () => failure,

    async sendRequest<Value>(
      callApi: (api: CloudApi, token: string) => Promise<CloudResult<Value>>,
    ): Promise<CloudResult<Value>> {
      abortIfSignInEnded();
      const result = await callApi(context.cloudApi, credentials.token);
      abortIfSignInEnded();
      if (result.status === 'failed' && FATAL_REASONS.includes(result.reason)) {
        abortRun(result.reason);
      }
      if (result.status === 'failed' && !NON_ERROR_REASONS.includes(result.reason)) {
        recordFailure(result.reason);
      }
      return result;
    },

    /** Returns only when every change so far is stored. */
    async awaitWrites(): Promise<void> {
      if (!(await context.flushWrites())) {
        abortRun('storage');
      }
      abortIfSignInEnded();
    },
  };
}
