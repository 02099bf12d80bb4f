import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, type DerivedValue } from 'react-native-reanimated';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import type { Posture } from '@/domain/poses/posture';
import type { Robot } from '@/domain/records';
import { useSceneClock } from '@/hooks/useSceneClock';
import type { ViewTransform } from '@/rendering/bounds';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { drawStage, recordStageArt } from '../scene/stageArt';

type Props = {
  robot: Robot;
  /** Maps stage coordinates to the window. Null until the stage has been measured. */
  view: ViewTransform | null;
  addedPosture: DerivedValue<Posture>;
};

export function StageScene({ robot: { parts, colorScheme }, view, addedPosture }: Props) {
  const timeS = useSceneClock(!useReducedMotion());
  const art = useMemo(
    () => recordStageArt(SKIA_GRAPHICS, { parts, colorScheme }),
    [colorScheme, parts],
  );
  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      if (view) {
        drawStage(canvas, art, { view, timeS: timeS.get(), addedPosture: addedPosture.get() });
      }
    },
    [addedPosture, art, timeS, view],
  );

  return (
    <View style={[styles.fill, { backgroundColor: getAvatarBackgroundColor(colorScheme) }]}>
      <SceneCanvas drawScene={drawScene} inputs={[timeS, addedPosture]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
