import { useEffect, useState } from 'react';

import type { RobotVoice } from '@/services/audio/AudioPlayback';
import { useServices } from '@/services/ServicesContext';

/** Plays the sound that the robot has now: its kept recording, or its default. */
export function useCurrentVoice(voice: RobotVoice) {
  const { audioPlayback } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => () => audioPlayback.stopVoice(), [audioPlayback]);

  function playVoice(selectedVoice: RobotVoice) {
    // Stopping calls the previous `onEnd`, which must not clear the flag of this playback.
    audioPlayback.stopVoice();
    setIsPlaying(true);
    audioPlayback.playVoice(selectedVoice, () => setIsPlaying(false));
  }

  return {
    isPlaying,
    playCurrentVoice: () => playVoice(voice),
    playDefaultVoice: () => playVoice({ ...voice, recordingPath: null }),
  };
}
