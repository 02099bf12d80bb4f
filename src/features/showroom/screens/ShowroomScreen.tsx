import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function ShowroomScreen({ navigation }: ScreenProps<'Showroom'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout testID="ShowroomScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
