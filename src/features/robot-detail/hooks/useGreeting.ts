import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getItem } from '@/domain/arrays';
import type { Robot } from '@/domain/records';
import { useRobotVoice } from '@/hooks/useRobotVoice';
import { useServices } from '@/services/ServicesContext';

import {
  computeGreetingPosture,
  GREETING_DURATION_MS,
  GREETING_IDS,
  type GreetingId,
} from '../scene/greetings';

/** A tap needs a visible response with the sound off, so Reduce Motion keeps the wave. */
const GREETING_TIMING = {
  duration: GREETING_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** `playGreeting` plays the robot's voice and the next gesture, which `posture` follows. */
export function useGreeting(robot: Robot) {
  const { audioPlayback } = useServices();
  const voice = useRobotVoice(robot);
  const isMotionReduced = useReducedMotion();
  const playCount = useRef(0);
  const greetingId = useSharedValue<GreetingId>('wave');
  const progress = useSharedValue(0);
  const posture = useDerivedValue(() => computeGreetingPosture(greetingId.get(), progress.get()));

  useFocusEffect(useCallback(() => () => audioPlayback.stopVoice(), [audioPlayback]));

  function playGreeting() {
    const nextGreetingId = getItem(GREETING_IDS, playCount.current % GREETING_IDS.length);
    playCount.current += 1;
    greetingId.set(isMotionReduced ? 'wave' : nextGreetingId);
    progress.set(0);
    progress.set(withTiming(1, GREETING_TIMING));
    audioPlayback.playVoice(voice);
  }

  return { posture, playGreeting };
}
