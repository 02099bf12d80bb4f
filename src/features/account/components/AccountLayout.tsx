import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';

type Props = { testID: string; title: string; overlay?: ReactNode; children: ReactNode };

export function AccountLayout({ testID, title, overlay, children }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <ScreenLayout theme="parent" testID={testID} overlay={overlay}>
      <ScreenHeader back={{ label: t('back'), onPress: goBack }} title={title} />
      {children}
    </ScreenLayout>
  );
}
