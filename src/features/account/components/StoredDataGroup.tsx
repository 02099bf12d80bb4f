import Bot from 'lucide-react-native/icons/bot';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { TopicRow } from '@/components/TopicRow';
import { SettingsGroup } from '@/design-system';

export function StoredDataGroup() {
  const { t } = useTranslation('account', { keyPrefix: 'stored' });

  return (
    <SettingsGroup title={t('title')}>
      <TopicRow icon={Bot} title={t('records.title')} body={t('records.body')} />
      <TopicRow icon={Mail} title={t('email.title')} body={t('email.body')} />
    </SettingsGroup>
  );
}
