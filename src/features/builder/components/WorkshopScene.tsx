import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useReducedMotion, withSpring } from 'react-native-reanimated';

import type { PlacementSlot } from '@/domain/slots';
import { useSceneClock } from '@/hooks/useSceneClock';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import type { DragController } from '../hooks/useDragController';
import { useSceneGesture } from '../hooks/useSceneGesture';
import { useTransitionProgress } from '../hooks/useTransitionProgress';
import { drawWorkshop, TRANSITION_DURATION_MS } from '../scene/drawWorkshop';
import type { SceneTransition } from '../scene/sceneTransition';
import { recordWorkshopArt } from '../scene/workshopArt';
import type { WorkshopLayout } from '../scene/workshopLayout';
import type { WorkshopView } from '../scene/workshopView';

/** Critically damped, so that the robot never overshoots into the buttons. */
const CAMERA_SPRING = { mass: 1, stiffness: 144, damping: 24 };

type Props = {
  layout: WorkshopLayout;
  view: WorkshopView;
  transition: SceneTransition;
  dragController: DragController;
  onEmptyTap: (markerSlot: PlacementSlot | null) => void;
};

export function WorkshopScene({ layout, view, transition, dragController, onEmptyTap }: Props) {
  const { drags } = dragController;
  const art = useMemo(() => recordWorkshopArt(SKIA_GRAPHICS, layout), [layout]);
  const gesture = useSceneGesture(dragController, view, onEmptyTap);
  const timeS = useSceneClock(!useReducedMotion());
  const progress = useTransitionProgress(transition, TRANSITION_DURATION_MS);
  const targetScale = view.camera.scale;
  const cameraScale = useDerivedValue(() => withSpring(targetScale, CAMERA_SPRING));

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      drawWorkshop(canvas, {
        art,
        view,
        transition,
        progress: progress.get(),
        timeS: timeS.get(),
        cameraScale: cameraScale.get(),
        drags: drags.get(),
      });
    },
    [art, cameraScale, drags, progress, timeS, transition, view],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="workshop-scene" collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas drawScene={drawScene} inputs={[progress, timeS, cameraScale, drags]} />
      </View>
    </GestureDetector>
  );
}
