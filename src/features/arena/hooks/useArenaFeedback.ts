import { useEffect } from 'react';

import type { EffectId } from '@/services/audio/effects';
import type { HapticPattern } from '@/services/haptics/Haptics';
import { useServices } from '@/services/ServicesContext';

import { getCountdownNumber, type ArenaState } from '../arenaState';
import type { Cue } from '../playback/cues';

type Feedback = { effectId?: EffectId; hapticPattern?: HapticPattern };

function getCueFeedback(cue: Cue): Feedback {
  switch (cue.type) {
    case 'sound':
      return { effectId: cue.effectId };
    case 'tumble':
      return { effectId: 'tumble', hapticPattern: 'impact' };
    case 'badge':
    case 'finish':
      return { effectId: cue.type, hapticPattern: 'success' };
    default:
      return {};
  }
}

/** Plays the countdown and thrust sounds of `state`, and returns the player of a cue's feedback. */
export function useArenaFeedback(state: ArenaState, isActive: boolean): (cue: Cue) => void {
  const { audioPlayback, haptics } = useServices();
  const countdownNumber = getCountdownNumber(state);
  const isRunning = state.phase === 'run';
  const isThrustAudible = state.isThrustActive && isActive;

  useEffect(() => {
    if (countdownNumber !== null) {
      audioPlayback.playEffect('countdownTick');
    }
  }, [audioPlayback, countdownNumber]);

  useEffect(() => {
    if (isRunning) {
      audioPlayback.playEffect('countdownGo');
      haptics.playPattern('impact');
    }
  }, [audioPlayback, haptics, isRunning]);

  useEffect(() => {
    if (isThrustAudible) {
      audioPlayback.setThrustActive(true);
      return () => audioPlayback.setThrustActive(false);
    }
  }, [audioPlayback, isThrustAudible]);

  return (cue) => {
    const { effectId, hapticPattern } = getCueFeedback(cue);
    if (effectId) {
      audioPlayback.playEffect(effectId);
    }
    if (hapticPattern) {
      haptics.playPattern(hapticPattern);
    }
  };
}
