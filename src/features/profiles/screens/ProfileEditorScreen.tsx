import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout theme="parent" testID="ProfileEditorScreen">
      <ScreenHeader back={{ label: t('back'), onPress: navigation.goBack }} />
    </ScreenLayout>
  );
}
