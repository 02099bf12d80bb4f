import { useMutation } from '@tanstack/react-query';

import type { AccountResult } from '@/state/actions/accountActions';

import { useFailureMessage } from './useFailureMessage';

type AccountRequest = () => Promise<AccountResult>;

/** Runs one account request at a time and holds the outcome of the latest. */
export function useAccountRequest() {
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: (request: AccountRequest) => request(),
    // A request reports its failure in its result, so a rejection is a programming error.
    throwOnError: true,
  });
  const errorMessage = useFailureMessage(data?.status === 'failed' ? data.reason : null);

  return {
    isPending,
    errorMessage,

    /** Ignored while a request is pending. `onSuccess` is not called after an unmount. */
    sendRequest(request: AccountRequest, onSuccess?: () => void): void {
      if (!isPending) {
        mutate(request, { onSuccess: ({ status }) => status === 'ok' && onSuccess?.() });
      }
    },

    clearError(): void {
      if (!isPending) {
        reset();
      }
    },
  };
}
