import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function BuilderScreen({ navigation }: ScreenProps<'Builder'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout testID="BuilderScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
