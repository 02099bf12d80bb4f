import { useTranslation } from 'react-i18next';

import type { SyncFailureReason } from '@/state/sync/syncStore';

function getMessageKey(reason: SyncFailureReason) {
  switch (reason) {
    case 'timeout':
      return 'network';
    // A parent can do nothing about these but try again.
    case 'invalidRequest':
    case 'payloadTooLarge':
    case 'profileDeleted':
    case 'unknownProfile':
    case 'unknownRoute':
    case 'unknownSound':
    case 'unsupportedMediaType':
      return 'serverError';
    default:
      return reason;
  }
}

/** Returns what went wrong and what to do next, in a parent's words. */
export function useFailureMessage(reason: SyncFailureReason | null): string | undefined {
  const { t } = useTranslation('account');
  return reason === null ? undefined : t(`failures.${getMessageKey(reason)}`);
}
