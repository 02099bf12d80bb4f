import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CHILD_COLORS, RADII } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import { expandBounds, fitBounds } from '@/rendering/bounds';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import { drawPicture, type PictureArt } from '../scene/pictureArt';

// Fractions of the picture's shorter side.
const MARGIN_FRACTION = 0.08;
const DISC_FRACTIONS = [0.96, 0.8];

type Props = { art: PictureArt };

/** Fills its parent. It is decorative: the page's text says what it shows. */
export function AnimatedPicture({ art }: Props) {
  const timeS = useSceneClock(!useReducedMotion());
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const shorterSide = Math.min(width, height);

  const view = useMemo(() => {
    const frame = { left: 0, top: 0, right: width, bottom: height };
    return fitBounds(art.bounds, expandBounds(frame, -MARGIN_FRACTION * shorterSide));
  }, [art, height, shorterSide, width]);

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      drawPicture(canvas, art, view, timeS.get());
    },
    [art, timeS, view],
  );

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {DISC_FRACTIONS.map((fraction) => (
        <View key={fraction} style={[styles.disc, { width: fraction * shorterSide }]} />
      ))}
      <SceneCanvas drawScene={drawScene} inputs={[timeS]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    opacity: 0.36,
  },
});
