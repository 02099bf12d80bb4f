import { useState } from 'react';

import { useAccountRequest } from '@/hooks/useAccountRequest';
import { useStores } from '@/state/StoresProvider';

export type AccountActionName = 'removeRecordings' | 'signOut' | 'deleteAccount';

/** Asks before it runs an account action, and holds the outcome of the latest one. */
export function useConfirmedAction() {
  const { account } = useStores();
  const { isPending, errorMessage, sendRequest } = useAccountRequest();
  const [unconfirmedName, setUnconfirmedName] = useState<AccountActionName | null>(null);
  const [startedName, setStartedName] = useState<AccountActionName | null>(null);
  const finishedName = isPending ? null : startedName;

  return {
    unconfirmedName,
    pendingName: isPending ? startedName : null,
    succeededName: errorMessage === undefined ? finishedName : null,
    getErrorMessage: (name: AccountActionName) =>
      name === finishedName ? errorMessage : undefined,

    requestConfirmation(name: AccountActionName): void {
      if (!isPending) {
        setUnconfirmedName(name);
      }
    },
    cancelAction: () => setUnconfirmedName(null),
    runAction(name: AccountActionName): void {
      setUnconfirmedName(null);
      setStartedName(name);
      sendRequest(account[name]);
    },
  };
}
