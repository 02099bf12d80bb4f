import { useEffect, useMemo, useRef, useState } from 'react';

import type { SoundFilter } from '@/domain/records';
import type { VoiceId } from '@/domain/voices';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import type { PcmClip } from '@/services/audio/processing/pcm';
import { renderRecording } from '@/services/audio/processing/renderRecording';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/state/StoresProvider';

import { startReviewPlayback } from '../reviewFiles';
import type { Meter } from './useMeter';

type ReviewOptions = {
  robotId: string;
  /** Null while nothing is under review. */
  clip: PcmClip | null;
  defaultVoiceId: VoiceId;
  meter: Meter;
  onSaved: () => void;
};

type WriteFailure = { clip: PcmClip; operation: 'play' | 'save' };

/** Plays `clip` when it arrives and after each `playWithFilter`. The audio stays in memory. */
export function useReview({ robotId, clip, defaultVoiceId, meter, onSaved }: ReviewOptions) {
  const services = useServices();
  const { sounds } = useStores();
  const [filter, setFilter] = useState<SoundFilter>('none');
  const [replayCount, setReplayCount] = useState(0);
  const [playedClip, setPlayedClip] = useState<PcmClip | null>(null);
  const [latestFailure, setLatestFailure] = useState<WriteFailure | null>(null);
  const isSavingRef = useRef(false);
  const recording = useMemo(() => clip && renderRecording(clip, filter), [clip, filter]);
  const failure = latestFailure?.clip === clip ? latestFailure : null;

  useEffect(() => {
    if (clip === null || recording === null) {
      return;
    }
    return startReviewPlayback(services, {
      wavBytes: recording.wavBytes,
      defaultVoiceId,
      onStart: () => meter.showPlayback(recording.durationMs),
      onEnd: () => setPlayedClip(clip),
      onWriteError: () => setLatestFailure({ clip, operation: 'play' }),
    });
  }, [clip, defaultVoiceId, meter, recording, replayCount, services]);

  function playWithFilter(selectedFilter: SoundFilter) {
    setLatestFailure(null);
    setFilter(selectedFilter);
    setReplayCount((count) => count + 1);
  }

  async function saveRecording() {
    if (clip === null || recording === null || isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const result = await sounds.saveRecording(robotId, { ...recording, filter });
    if (result.status === 'failed') {
      console.warn(`Saving a recording for robotId "${robotId}" failed`, result.error);
      isSavingRef.current = false;
      setLatestFailure({ clip, operation: 'save' });
      return;
    }
    services.audioPlayback.playEffect('saved');
    services.haptics.playPattern('success');
    onSaved();
  }

  useSaveFailureToast(
    failure,
    failure?.operation === 'save' ? saveRecording : () => playWithFilter(filter),
  );

  return {
    filter,
    hasFailure: failure !== null,
    /** The automatic playback has ended, and the child has not yet used a filter or Play. */
    isAwaitingFirstInput: playedClip === clip && replayCount === 0,
    playWithFilter,
    saveRecording,
  };
}
