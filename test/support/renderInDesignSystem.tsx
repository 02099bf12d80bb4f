import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LabelVisibilityContext, PressFeedbackContext } from '@/design-system';

import { TEST_INSETS } from './testInsets';

/** Renders a component that needs only the design system's contexts. */
export function renderInDesignSystem(element: ReactElement, { hasLabels = true } = {}) {
  const feedback = { playSound: jest.fn(), triggerHaptic: jest.fn() };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaInsetsContext value={TEST_INSETS}>
        <PressFeedbackContext value={feedback}>
          <LabelVisibilityContext value={hasLabels}>{children}</LabelVisibilityContext>
        </PressFeedbackContext>
      </SafeAreaInsetsContext>
    );
  }

  render(element, { wrapper: Providers });
  return { feedback };
}
