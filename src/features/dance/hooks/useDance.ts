import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useSceneClock } from '@/hooks/useSceneClock';
import { createBeatClock } from '@/rendering/dance/beatClock';
import {
  applyMusicPosition,
  createDanceTimeline,
  replaceClock,
  startSpecialMove,
  type DanceTimeline,
} from '@/rendering/dance/danceTimeline';
import type { RobotVoice } from '@/services/audio/AudioPlayback';
import { MUSIC_LOOPS, type MusicId } from '@/services/audio/musicLoops';
import { MS_PER_SECOND } from '@/services/audio/processing/pcm';
import { useServices } from '@/services/ServicesContext';

function createMusicClock(musicId: MusicId, startTimeS: number) {
  return createBeatClock(musicId, MUSIC_LOOPS[musicId].beatsPerMinute, startTimeS);
}

/** Plays `voice` once, and `musicId` while the screen is focused. `timeline` follows the music. */
export function useDance(musicId: MusicId, voice: RobotVoice) {
  const { audioPlayback } = useServices();
  const timeS = useSceneClock();
  const initialTimeline = createDanceTimeline(createMusicClock(musicId, 0));
  const timeline = useSharedValue(initialTimeline);
  // A write reaches a shared value asynchronously, so reading it back could lose an update.
  const timelineRef = useRef(initialTimeline);

  const setTimeline = useCallback(
    (nextTimeline: DanceTimeline) => {
      timelineRef.current = nextTimeline;
      timeline.set(nextTimeline);
    },
    [timeline],
  );

  useFocusEffect(
    useCallback(() => {
      setTimeline(replaceClock(timelineRef.current, createMusicClock(musicId, timeS.get())));
      audioPlayback.startMusic(musicId, (positionMs) => {
        const positionS = positionMs / MS_PER_SECOND;
        setTimeline(applyMusicPosition(timelineRef.current, positionS, timeS.get()));
      });
      return () => {
        audioPlayback.stopMusic();
        audioPlayback.stopVoice();
      };
    }, [audioPlayback, musicId, setTimeline, timeS]),
  );

  const playOpeningVoice = useEffectEvent(() => audioPlayback.playVoice(voice));
  useEffect(() => playOpeningVoice(), []);

  function playSpecialMove() {
    setTimeline(startSpecialMove(timelineRef.current, timeS.get()));
    audioPlayback.playVoice(voice);
  }

  return { timeS, timeline, playSpecialMove };
}
