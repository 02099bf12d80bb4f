import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout testID="ProfilePickerScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
