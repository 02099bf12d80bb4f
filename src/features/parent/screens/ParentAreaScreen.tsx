import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout theme="parent" testID="ParentAreaScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
