import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionToast } from '@/components/toast/actionToast';

import { useSpokenPrompt } from './useSpokenPrompt';

/** Shows "Couldn't save" while `failure` is set. A dismissed toast returns with the next `failure`. */
export function useSaveFailureToast(failure: object | null, onRetry: () => void): void {
  const { t } = useTranslation();
  const handleRetry = useEffectEvent(onRetry);
  useSpokenPrompt(failure ? t('saveFailure.prompt') : null);

  useEffect(() => {
    if (!failure) {
      return;
    }
    return showActionToast({
      icon: TriangleAlert,
      tone: 'selected',
      message: t('saveFailure.message'),
      isMessageRequired: true,
      action: { icon: RefreshCw, label: t('saveFailure.retry'), onPress: () => handleRetry() },
    });
  }, [failure, t]);
}
