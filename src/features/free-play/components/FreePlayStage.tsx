import type { SkCanvas } from '@shopify/react-native-skia';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { createActivationProps, useWindowLayout } from '@/design-system';
import type { Bounds } from '@/rendering/bounds';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import { useTouchTracking } from '../hooks/useTouchTracking';
import { drawFreePlay } from '../scene/drawFreePlay';
import type { FreePlayScene } from '../scene/freePlayScene';
import type { Frame } from '../session/frame';
import { handleSceneTouch, requestToss, tapRobot } from '../session/input';
import type { FreePlaySession } from '../session/session';

type Props = {
  robotName: string;
  session: FreePlaySession;
  scene: FreePlayScene;
  frame: SharedValue<Frame>;
  stage: Bounds;
};

/** Fills the window. Memoized, because each React commit of a Skia canvas rebuilds its recorder. */
export const FreePlayStage = memo(function FreePlayStage(props: Props) {
  const { robotName, session, scene, frame, stage } = props;
  const { t } = useTranslation('freePlay');
  const { width, height } = useWindowLayout();
  const viewport = useMemo(() => ({ width, height, stage }), [height, stage, width]);
  const gesture = useTouchTracking('playground', (touch) =>
    handleSceneTouch(session, viewport, touch),
  );
  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      drawFreePlay(canvas, scene, frame.get(), viewport);
    },
    [frame, scene, viewport],
  );

  const activationProps = createActivationProps(() => tapRobot(session));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') {
      tapRobot(session);
    } else {
      requestToss(session, actionName === 'throwLeft' ? -1 : 1);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        accessibilityLabel={t('robot', { name: robotName })}
        {...activationProps}
        accessibilityActions={[
          ...(activationProps.accessibilityActions ?? []),
          { name: 'throwLeft', label: t('throwLeft') },
          { name: 'throwRight', label: t('throwRight') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        <SceneCanvas drawScene={drawScene} inputs={[frame]} />
      </View>
    </GestureDetector>
  );
});
