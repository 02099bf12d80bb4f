import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';

import { useExitOnBackground } from './parent-gate/useExitOnBackground';

type Props = {
  testID: string;
  title: string;
  headerAction?: ReactNode;
  overlay?: ReactNode;
  /** Keeps this screen open while the parent uses another app. Back then leads to the picker. */
  isKeptInBackground?: boolean;
  children: ReactNode;
};

/** The layout of every screen behind the gate. Leaving the app ends the visit. */
export function ParentScreenLayout(props: Props) {
  const { testID, title, headerAction, overlay, isKeptInBackground = false, children } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  useExitOnBackground(isKeptInBackground);

  return (
    <ScreenLayout theme="parent" testID={testID} overlay={overlay}>
      <ScreenHeader
        back={{ label: t('back'), onPress: goBack }}
        title={title}
        trailing={headerAction}
      />
      {children}
    </ScreenLayout>
  );
}
