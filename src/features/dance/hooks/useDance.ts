import { useEffect, useEffectEvent } from 'react';

import { useDanceTimeline } from '@/hooks/useDanceTimeline';
import type { RobotVoice } from '@/services/audio/AudioPlayback';
import type { MusicId } from '@/services/audio/musicLoops';
import { useServices } from '@/services/ServicesContext';

/** Plays `voice` once, and `musicId` while the screen is focused. `timeline` follows the music. */
export function useDance(musicId: MusicId, voice: RobotVoice) {
  const { audioPlayback } = useServices();
  const { timeS, timeline, addSpecialMove } = useDanceTimeline(audioPlayback, musicId);

  const playOpeningVoice = useEffectEvent(() => audioPlayback.playVoice(voice));
  useEffect(() => playOpeningVoice(), []);

  function playSpecialMove() {
    addSpecialMove();
    audioPlayback.playVoice(voice);
  }

  return { timeS, timeline, playSpecialMove };
}
