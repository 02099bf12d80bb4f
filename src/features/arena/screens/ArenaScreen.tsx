import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function ArenaScreen({ navigation }: ScreenProps<'Arena'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout testID="ArenaScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
