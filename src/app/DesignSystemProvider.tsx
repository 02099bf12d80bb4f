import { useMemo, type ReactNode } from 'react';

import { LabelVisibilityContext, PressFeedbackContext, type PressFeedback } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useActiveProfile } from '@/state/hooks';

type Props = { children: ReactNode };

/** Connects the design system's contexts to the services and the active profile. */
export function DesignSystemProvider({ children }: Props) {
  const { audioPlayback, haptics } = useServices();
  const hasLabels = useActiveProfile()?.readingMode !== 'icons';
  const pressFeedback = useMemo<PressFeedback>(
    () => ({
      playSound: () => audioPlayback.playEffect('press'),
      triggerHaptic: () => haptics.playPattern('press'),
    }),
    [audioPlayback, haptics],
  );

  return (
    <PressFeedbackContext value={pressFeedback}>
      <LabelVisibilityContext value={hasLabels}>{children}</LabelVisibilityContext>
    </PressFeedbackContext>
  );
}
