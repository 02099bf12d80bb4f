import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function RobotDetailScreen({ navigation }: ScreenProps<'RobotDetail'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout testID="RobotDetailScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
