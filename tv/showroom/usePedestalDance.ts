import { useEffect, useState } from 'react';

import { getItem } from '@/domain/arrays';
import type { Robot } from '@/domain/records';
import { useDanceTimeline } from '@/hooks/useDanceTimeline';
import type { RobotVoice } from '@/services/audio/AudioPlayback';
import { getLoopDurationMs, MUSIC_IDS } from '@/services/audio/musicLoops';

import { useTvServices } from '../services/TvServices';

/** A stopped dance keeps its `robotId`, so that the robot can ease back into its idle motion. */
type Dance = { robotId: string; musicIndex: number; isPlaying: boolean };

export type PedestalDance = ReturnType<typeof usePedestalDance>;

/** A dance ends one music loop after the last press, or as soon as `focusedRobot` is another. */
export function usePedestalDance(focusedRobot: Robot | undefined) {
  const { audioPlayback } = useTvServices();
  const [dance, setDance] = useState<Dance | null>(null);
  if (dance?.isPlaying && dance.robotId !== focusedRobot?.id) {
    setDance({ ...dance, isPlaying: false });
  }
  const musicId = dance?.isPlaying ? getItem(MUSIC_IDS, dance.musicIndex) : null;
  const { timeS, timeline, addSpecialMove } = useDanceTimeline(audioPlayback, musicId);

  useEffect(() => {
    if (dance && musicId) {
      const stopDance = () => setDance({ ...dance, isPlaying: false });
      const timeoutId = setTimeout(stopDance, getLoopDurationMs(musicId));
      return () => clearTimeout(timeoutId);
    }
  }, [dance, musicId]);

  /** Starts a dance to the next music loop, or adds a special move to the one in progress. */
  function handleRobotPress(robotId: string, voice: RobotVoice) {
    audioPlayback.playVoice(voice);
    if (dance?.isPlaying) {
      addSpecialMove();
      // The new object restarts the timeout.
      setDance({ ...dance, robotId });
    } else {
      const musicIndex = dance ? (dance.musicIndex + 1) % MUSIC_IDS.length : 0;
      setDance({ robotId, musicIndex, isPlaying: true });
    }
  }

  return {
    robotId: dance?.robotId,
    isPlaying: musicId !== null,
    timeS,
    timeline,
    handleRobotPress,
  };
}
