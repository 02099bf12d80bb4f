import { useEffect } from 'react';

import type { Robot } from '@/domain/records';
import { useRobotVoice } from '@/hooks/useRobotVoice';
import type { EffectId } from '@/services/audio/effects';
import type { HapticPattern } from '@/services/haptics/Haptics';
import { useServices } from '@/services/ServicesContext';

import type { Cue } from '../session/cues';

type Feedback = { effectId: EffectId; hapticPattern?: HapticPattern; hasVoice?: boolean };

const FEEDBACK_BY_CUE: Record<Cue, Feedback> = {
  stepLeft: { effectId: 'stepLeft' },
  stepRight: { effectId: 'stepRight' },
  hop: { effectId: 'hop' },
  landing: { effectId: 'stepLeft', hapticPattern: 'impact' },
  tumble: { effectId: 'tumble', hapticPattern: 'impact' },
  pickUp: { effectId: 'pickUp', hapticPattern: 'press' },
  throw: { effectId: 'flip', hasVoice: true },
  toss: { effectId: 'hop', hasVoice: true },
  standUp: { effectId: 'flip' },
  sparkle: { effectId: 'press' },
  tree: { effectId: 'rustle', hapticPattern: 'press' },
  cloud: { effectId: 'rain', hapticPattern: 'press' },
  snowman: { effectId: 'flip', hapticPattern: 'press' },
  mole: { effectId: 'pickUp', hapticPattern: 'press' },
  mushroom: { effectId: 'paint', hapticPattern: 'press' },
  flower: { effectId: 'remove', hapticPattern: 'press' },
  bird: { effectId: 'birdsong', hapticPattern: 'press' },
};

/** Returns a function that plays the sound and the vibration of a cue. */
export function useCueFeedback(robot: Robot): (cue: Cue) => void {
  const { audioPlayback, haptics } = useServices();
  const voice = useRobotVoice(robot);

  useEffect(() => () => audioPlayback.stopVoice(), [audioPlayback]);

  return (cue) => {
    const { effectId, hapticPattern, hasVoice } = FEEDBACK_BY_CUE[cue];
    audioPlayback.playEffect(effectId);
    if (hapticPattern) {
      haptics.playPattern(hapticPattern);
    }
    if (hasVoice) {
      audioPlayback.playVoice(voice);
    }
  };
}
