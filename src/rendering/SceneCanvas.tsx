import { Canvas, Picture, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

type Props = {
  /**
   * A memoized worklet that draws one frame in layout points. It runs on the UI thread whenever a
   * shared value in `inputs` changes.
   */
  drawScene: (canvas: SkCanvas) => void;
  /** Every shared value that `drawScene` reads. */
  inputs: readonly { get: () => unknown }[];
};

/** Memoized, because each render of a Skia canvas rebuilds its native recorder. */
const PictureCanvas = memo(function PictureCanvas(props: { picture: DerivedValue<SkPicture> }) {
  return (
    <View style={styles.container}>
      <Canvas style={styles.canvas}>
        <Picture picture={props.picture} />
      </Canvas>
    </View>
  );
});

/** Fills its parent with an animated Skia scene that causes no React render per frame. */
export function SceneCanvas({ drawScene, inputs }: Props) {
  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useDerivedValue(() => {
    // Reanimated subscribes to the shared values in this closure, but not to those in `drawScene`.
    void inputs;
    drawScene(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  }, [drawScene, ...inputs]);

  return <PictureCanvas picture={picture} />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
