import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useSyncState } from '@/state/hooks';

type Props = Pick<ScreenProps<'ProfileEditor'>, 'navigation'>;

/** For a device without profiles, where the parent area cannot be reached. */
export function RestoreOffer({ navigation }: Props) {
  const { t } = useTranslation('account');
  const { credentials } = useSyncState();

  function openRestore() {
    if (credentials) {
      navigation.navigate('CloudRestore');
    } else {
      navigation.navigate('CloudConsent', { isRestoring: true });
    }
  }

  return (
    <SettingsGroup title={t('restore.offer')}>
      <SettingsRow icon={CloudDownload} label={t('restore.title')} onPress={openRestore} />
    </SettingsGroup>
  );
}
