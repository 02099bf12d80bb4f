import { Canvas, Picture, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

type Props = {
  /**
   * A memoized worklet that draws one frame in layout points. It runs on the UI thread whenever a
   * shared value in `inputs` changes.
   */
  drawScene: (canvas: SkCanvas) => void;
  /** Every shared value that `drawScene` reads. */
  inputs: readonly { get: () => unknown }[];
};

/** Fills its parent with an animated Skia scene that causes no React render per frame. */
export function SceneCanvas({ drawScene, inputs }: Props) {
  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useDerivedValue(() => {
    // Reanimated subscribes to the shared values in this closure, but not to those in `drawScene`.
    void inputs;
    drawScene(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  }, [drawScene, ...inputs]);

  return (
    <View style={styles.container}>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
