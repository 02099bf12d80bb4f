import type { SkCanvas } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Robot } from '@/domain/records';
import { recordDancer } from '@/rendering/dance/dancer';
import type { SlotArt } from '@/rendering/showroom/drawShowroom';
import type { ShowroomLayout } from '@/rendering/showroom/showroomLayout';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import type { Lighting } from '@/state/sessionStore';

import type { RowPositions } from '../focus/useRowPositions';
import { drawFocusableSlot, drawStageLights, type ForegroundFrame } from './drawForeground';
import { recordForegroundArt } from './foregroundArt';
import type { PedestalDance } from './usePedestalDance';

const FADE_DURATION_MS = 300;
/** Reaches to the neighboring robots and nearly to the top of the screen. */
const DANCE_SPACE = { radiusCm: 115, heightCm: 275 };

/** Returns a value that fades to 1 while `isOn` is true, and to 0 otherwise. */
function useFadeLevel(isOn: boolean) {
  const target = isOn ? 1 : 0;
  const level = useSharedValue(target);
  useEffect(() => level.set(withTiming(target, { duration: FADE_DURATION_MS })), [level, target]);
  return level;
}

type Options = {
  layout: ShowroomLayout;
  lighting: Lighting;
  robots: readonly Robot[];
  positions: RowPositions;
  isRowFocused: boolean;
  dance: PedestalDance;
};

/** Returns the `foreground` of `ShowroomScene`, which draws the focus and the dance. */
export function useForeground({
  layout,
  lighting,
  robots,
  positions,
  isRowFocused,
  dance,
}: Options) {
  const { focusPosition } = positions;
  const { timeline, timeS } = dance;
  const isMotionReduced = useReducedMotion();
  const focusLevel = useFadeLevel(isRowFocused);
  const danceLevel = useFadeLevel(dance.isPlaying);
  const frame = useDerivedValue<ForegroundFrame>(() => ({
    focusPosition: focusPosition.get(),
    focusLevel: focusLevel.get(),
    danceLevel: danceLevel.get(),
    timeline: timeline.get(),
    danceTimeS: timeS.get(),
  }));

  const art = useMemo(() => recordForegroundArt(SKIA_GRAPHICS, layout), [layout]);
  const robot = robots.find(({ id }) => id === dance.robotId);
  const dancingRobot = useMemo(
    () =>
      robot && {
        slot: robot.showroomSlot,
        dancer: recordDancer(SKIA_GRAPHICS, robot, DANCE_SPACE),
      },
    [robot],
  );

  return useMemo(() => {
    const scene = { art, lighting, dancingRobot, isMotionReduced };
    return {
      inputs: [frame],
      drawLights: (canvas: SkCanvas) => {
        'worklet';
        drawStageLights(canvas, scene, frame.get());
      },
      drawSlotArt: (canvas: SkCanvas, slotArt: SlotArt) => {
        'worklet';
        drawFocusableSlot(canvas, scene, frame.get(), slotArt);
      },
    };
  }, [art, frame, isMotionReduced, lighting, dancingRobot]);
}
