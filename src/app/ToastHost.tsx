import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ActionToast } from '@/components/toast/actionToast';
import { ActionToastCard } from '@/components/toast/ActionToastCard';
import { useWindowLayout } from '@/design-system';

/** Also the default type, because the library renders that one before the first toast. */
const ACTION_TOAST_TYPE = 'action';

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader could still reach it.
  [ACTION_TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ActionToast>) =>
    isVisible && <ActionToastCard {...props} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const { sizes } = useWindowLayout();
  const headerHeight = sizes.largeControl + sizes.gutter;

  return (
    <Toast
      config={TOAST_CONFIG}
      type={ACTION_TOAST_TYPE}
      topOffset={insets.top + headerHeight}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
