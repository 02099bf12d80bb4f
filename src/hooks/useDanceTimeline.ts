import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createBeatClock } from '@/rendering/dance/beatClock';
import {
  applyMusicPosition,
  createDanceTimeline,
  replaceClock,
  startSpecialMove,
  type DanceTimeline,
} from '@/rendering/dance/danceTimeline';
import type { AudioPlayback } from '@/services/audio/AudioPlayback';
import { MUSIC_IDS, MUSIC_LOOPS, type MusicId } from '@/services/audio/musicLoops';
import { MS_PER_SECOND } from '@/services/audio/processing/pcm';

import { useSceneClock } from './useSceneClock';

function createMusicClock(musicId: MusicId, startTimeS: number) {
  return createBeatClock(musicId, MUSIC_LOOPS[musicId].beatsPerMinute, startTimeS);
}

/**
 * Plays `musicId` while the screen is focused, and stops any voice together with it. `timeline`
 * follows the music. While `musicId` is null, `timeS` stands still.
 */
export function useDanceTimeline(audioPlayback: AudioPlayback, musicId: MusicId | null) {
  const timeS = useSceneClock(musicId !== null);
  const initialTimeline = createDanceTimeline(createMusicClock(musicId ?? MUSIC_IDS[0], 0));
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
      if (musicId === null) {
        return;
      }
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

  function addSpecialMove() {
    setTimeline(startSpecialMove(timelineRef.current, timeS.get()));
  }

  return { timeS, timeline, addSpecialMove };
}
