import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionToast } from '@/components/toast/actionToast';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useSaveError } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

/** Offers a retry while a change exists only in memory. A dismissed toast returns on the next failure. */
export function SaveFailureToast() {
  const { t } = useTranslation();
  const stores = useStores();
  const saveError = useSaveError();
  useSpokenPrompt(saveError ? t('saveFailure.prompt') : null);

  useEffect(() => {
    if (!saveError) {
      return;
    }
    return showActionToast({
      icon: TriangleAlert,
      tone: 'selected',
      message: t('saveFailure.message'),
      isMessageRequired: true,
      action: {
        icon: RefreshCw,
        label: t('saveFailure.retry'),
        onPress: () => void stores.flushWrites(),
      },
    });
  }, [saveError, stores, t]);

  return null;
}
