import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, ScreenLayout } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';

import { useExitOnBackground } from './parent-gate/useExitOnBackground';

type Props = {
  testID: string;
  title: string;
  headerAction?: ReactNode;
  overlay?: ReactNode;
  /** Keeps this screen open while the parent uses another app. Back then leads to the picker. */
  canStayOpenInBackground?: boolean;
  children: ReactNode;
};

/** The layout of every screen behind the gate. Leaving the app ends the visit. */
export function ParentScreenLayout(props: Props) {
  const { testID, title, headerAction, overlay, canStayOpenInBackground = false, children } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  useExitOnBackground(canStayOpenInBackground);

  return (
    <ScreenLayout theme="parent" testID={testID} overlay={overlay}>
      <ScreenHeader
        back={{ label: t('back'), onPress: goBack }}
        title={title}
        trailing={headerAction}
      />
      {/* Edge-to-edge Android neither resizes the window nor reports a keyboard that is already
          open, so this view pads on both platforms and outlives a change of form. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={{ flex: 1, marginBottom: -insets.bottom }}
      >
        {children}
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
}
