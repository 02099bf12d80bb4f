import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { useDerivedValue, useReducedMotion, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/design-system';
import type { RobotDesign } from '@/domain/robotRules';
import { useSceneClock } from '@/hooks/useSceneClock';
import { fitBounds, type Bounds } from '@/rendering/bounds';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import type { Meter } from '../hooks/useMeter';
import type { RecorderStatus } from '../recorderStatus';
import { PORTRAIT_EXPRESSIONS } from '../scene/expressions';
import type { MeterFrame } from '../scene/meterBars';
import { drawRecorderScene, recordRecorderScene, SCENE_BOUNDS } from '../scene/recorderScene';

type Props = {
  design: RobotDesign;
  status: RecorderStatus;
  meter: Meter;
  isVoicePlaying: boolean;
  stageBounds: Bounds;
};

function getMeterSource(status: RecorderStatus, isVoicePlaying: boolean): MeterFrame['source'] {
  if (status === 'recording') {
    return 'input';
  }
  return isVoicePlaying ? 'voice' : 'waveform';
}

export function RecorderCanvas({ design, status, meter, isVoicePlaying, stageBounds }: Props) {
  const { barLevels, playedFraction } = meter;
  const isMotionReduced = useReducedMotion();
  const timeS = useSceneClock(!isMotionReduced);
  const ringTimeS = useSceneClock(!isMotionReduced && status === 'recording');
  const scene = useMemo(() => recordRecorderScene(SKIA_GRAPHICS, design), [design]);
  const view = useMemo(() => fitBounds(SCENE_BOUNDS, stageBounds), [stageBounds]);
  const expression = PORTRAIT_EXPRESSIONS[status];
  const tiltDeg = useDerivedValue(() => withSpring(expression.tiltDeg, SPRINGS.bouncy));
  const source = getMeterSource(status, isVoicePlaying);

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      drawRecorderScene(canvas, scene, {
        view,
        expression: { ...expression, tiltDeg: tiltDeg.get() },
        meter: { source, barLevels: barLevels.get(), playedFraction: playedFraction.get() },
        timeS: timeS.get(),
        ringTimeS: ringTimeS.get(),
        isMotionReduced,
      });
    },
    [
      barLevels,
      expression,
      isMotionReduced,
      playedFraction,
      ringTimeS,
      scene,
      source,
      tiltDeg,
      timeS,
      view,
    ],
  );

  return (
    <SceneCanvas
      drawScene={drawScene}
      inputs={[timeS, ringTimeS, tiltDeg, barLevels, playedFraction]}
    />
  );
}
