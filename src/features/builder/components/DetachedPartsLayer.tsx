import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { getPart } from '@/domain/partCatalog';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { useTransitionProgress } from '../hooks/useTransitionProgress';
import { drawDetachedParts, FLIGHT_DURATION_MS, type PartFlight } from '../scene/drawDetachedParts';
import { getAttachedCenter, type PartDrag } from '../scene/partDrag';
import { createPartSprite } from '../scene/partSprite';
import type { SceneTransition } from '../scene/sceneTransition';
import type { WorkshopView } from '../scene/workshopView';
import { getTabCenter, type TrayLayout } from '../trayLayout';

type Props = {
  view: WorkshopView;
  tray: TrayLayout;
  transition: SceneTransition;
  colorScheme: number;
  drags: SharedValue<PartDrag[]>;
};

/**
 * A transparent canvas above the tray for dragged and returning parts. It stays mounted, because
 * mounting a canvas flickers on Android, and it draws only while such a part moves.
 */
export function DetachedPartsLayer({ view, tray, transition, colorScheme, drags }: Props) {
  const progress = useTransitionProgress(transition, FLIGHT_DURATION_MS);
  const cameraScale = view.camera.scale;
  const flights = useMemo(
    () =>
      transition.returns.map(({ placement, from, to }): PartFlight => {
        const sprite = createPartSprite(SKIA_GRAPHICS, placement, colorScheme);
        return {
          sprite,
          from: from ?? getAttachedCenter(view, sprite),
          to: to ?? getTabCenter(tray, getPart(placement.partId).slot),
        };
      }),
    [colorScheme, transition, tray, view],
  );

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      const flightProgress = progress.get();
      drawDetachedParts(canvas, { drags: drags.get(), flights, flightProgress, cameraScale });
    },
    [cameraScale, drags, flights, progress],
  );

  return <SceneCanvas drawScene={drawScene} inputs={[drags, progress]} />;
}
