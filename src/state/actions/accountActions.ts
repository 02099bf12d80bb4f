import type { CloudResult } from '@/services/api/CloudApi';
import type { Credentials } from '@/services/token/TokenStore';

import { resetSyncProgress } from '../sync/bindAccount';
import type { SyncCoordinator } from '../sync/createSyncCoordinator';
import type { SyncFailureReason } from '../sync/syncStore';
import type { ActionContext } from './actionContext';

export type AccountResult = { status: 'ok' } | { status: 'failed'; reason: SyncFailureReason };

const STORAGE_FAILURE: AccountResult = { status: 'failed', reason: 'storage' };

/** Resolves to false when `update` rejects. */
async function awaitTokenStoreUpdate(update: Promise<void>): Promise<boolean> {
  try {
    await update;
    return true;
  } catch (error) {
    console.warn('Updating the stored credentials failed', error);
    return false;
  }
}

/** No action rejects. */
export function createAccountActions(context: ActionContext, coordinator: SyncCoordinator) {
  const { cloudApi, tokenStore, syncStore } = context;

  /** The result is not needed: no copy of the token remains, and an unused one expires. */
  function revokeSession({ token }: Credentials): void {
    void cloudApi.deleteSession(token);
  }

  async function clearCredentials(): Promise<AccountResult> {
    if (!(await awaitTokenStoreUpdate(tokenStore.deleteCredentials()))) {
      return STORAGE_FAILURE;
    }
    syncStore.setState({ credentials: null, isRunning: false, failure: null });
    if (context.syncMode === 'downloadOnly') {
      resetSyncProgress(context);
    }
    return { status: 'ok' };
  }

  /** A response that arrives after its sign-in has ended counts as `unauthorized`. */
  async function sendRequest(
    callApi: (token: string) => Promise<CloudResult>,
  ): Promise<AccountResult> {
    const { credentials } = syncStore.getState();
    const result = credentials && (await callApi(credentials.token));
    if (!result || syncStore.getState().credentials !== credentials) {
      return { status: 'failed', reason: 'unauthorized' };
    }
    if (result.status === 'failed' && result.reason === 'unauthorized') {
      syncStore.setState({ failure: result.reason });
    }
    return result;
  }

  return {
    requestCode: cloudApi.requestCode,

    /** Changes nothing on this device. Pass the value to `signIn` or to `revokeSession`. */
    async redeemCode(email: string, code: string): Promise<CloudResult<Credentials>> {
      const result = await cloudApi.createSession(email, code);
      return result.status === 'ok' ? { status: 'ok', value: { ...result.value, email } } : result;
    },

    /** True when `signIn` would copy the records to another account, which needs consent. */
    isAccountSwitch(credentials: Credentials): boolean {
      const { accountId } = context.getCloudState();
      return (
        context.syncMode === 'twoWay' && accountId !== null && accountId !== credentials.accountId
      );
    },

    revokeSession,

    /** Stores the choice before the token, so that no run can follow an earlier choice. */
    async signIn(
      credentials: Credentials,
      isRecordingUploadEnabled: boolean,
    ): Promise<AccountResult> {
      context.updateCloudState({ isRecordingUploadEnabled });
      const isStored =
        (await context.flushWrites()) &&
        (await awaitTokenStoreUpdate(tokenStore.writeCredentials(credentials)));
      if (!isStored) {
        revokeSession(credentials);
        return STORAGE_FAILURE;
      }
      syncStore.setState({ credentials, isOnline: true, failure: null });
      coordinator.requestRunAfterRecordingChoice();
      return { status: 'ok' };
    },

    /** Also works offline. The records stay, except in `downloadOnly` mode. */
    async signOut(): Promise<AccountResult> {
      const { credentials } = syncStore.getState();
      const result = await clearCredentials();
      if (result.status === 'ok' && credentials) {
        revokeSession(credentials);
      }
      return result;
    },

    /** Erases the cloud copy and signs out. The records stay on this device. */
    async deleteAccount(): Promise<AccountResult> {
      const result = await sendRequest(cloudApi.deleteAccount);
      if (result.status === 'failed') {
        return result;
      }
      const signOutResult = await clearCredentials();
      resetSyncProgress(context);
      return signOutResult;
    },

    setRecordingUploadEnabled(isRecordingUploadEnabled: boolean): void {
      context.updateCloudState({ isRecordingUploadEnabled });
      coordinator.requestRun();
    },

    /** Removes every recording from the cloud copy. The devices keep theirs. */
    async removeRecordings(): Promise<AccountResult> {
      context.updateCloudState({ isRecordingUploadEnabled: false });
      // An upload in progress could otherwise arrive after the removal.
      await coordinator.waitUntilIdle();
      const result = await sendRequest(cloudApi.deleteSounds);
      if (result.status === 'ok') {
        coordinator.requestRunAfterRecordingChoice();
      }
      return result;
    },
  };
}
