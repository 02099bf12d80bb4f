import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import { showActionToast } from '@/components/toast/actionToast';
import { IconButton } from '@/design-system';
import { useServices } from '@/services/ServicesContext';

/** Opens the server's copy of the manual in the system browser, after the parent gate. */
export function WebCopyButton() {
  const { t } = useTranslation(['account', 'common']);
  const { cloudApi } = useServices();
  const requestParentApproval = useParentApproval();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (!failure) {
      return;
    }
    return showActionToast({
      icon: TriangleAlert,
      tone: 'selected',
      message: t('webCopy.failure'),
      isMessageRequired: true,
      action: { icon: Check, label: t('common:close'), onPress: () => setFailure(null) },
    });
  }, [failure, t]);

  async function openWebCopy() {
    if (await requestParentApproval()) {
      // Parental controls often disable the browser on a child's device.
      await Linking.openURL(cloudApi.getPageUrl('manual')).catch((error: unknown) =>
        setFailure({ error }),
      );
    }
  }

  return (
    <IconButton
      icon={Globe}
      accessibilityLabel={t('webCopy.open')}
      onPress={() => void openWebCopy()}
    />
  );
}
