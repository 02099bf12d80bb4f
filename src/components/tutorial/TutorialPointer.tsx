import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';

import { PointingHand } from './PointingHand';
import { useIsFirstVisit } from './useIsFirstVisit';
import { useIsIdle } from './useIsIdle';

export type TutorialStepId = ParseKeys<'tutorial'>;

type Props = {
  stepId: TutorialStepId;
  /** The fingertip's position in the parent. The default is beside the label of a wide button. */
  left?: DimensionValue;
  top?: DimensionValue;
};

function IdlePointer({ stepId, left = '76%', top = '36%' }: Props) {
  const prompt = useTranslation('tutorial').t(stepId);
  const isIdle = useIsIdle();
  useSpokenPrompt(isIdle ? prompt : null);

  return (
    isIdle && (
      <View testID="tutorial-pointer" style={[styles.fingertip, { left, top }]}>
        <PointingHand accessibilityLabel={prompt} />
      </View>
    )
  );
}

/**
 * On a first visit, points at the next step and speaks its prompt once the child has been idle on
 * the active screen. Touches pass through it, and any touch hides it.
 */
export function TutorialPointer(props: Props) {
  const isFirstVisit = useIsFirstVisit();
  const isActive = useIsScreenActive();

  return isFirstVisit && isActive && <IdlePointer key={props.stepId} {...props} />;
}

const styles = StyleSheet.create({
  fingertip: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
