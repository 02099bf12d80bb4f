import { useEffect, useRef, useState } from 'react';

import type { Capture, CaptureResult } from '@/services/audio/Microphone';
import type { PcmClip } from '@/services/audio/processing/pcm';
import { prepareRecording } from '@/services/audio/processing/prepareRecording';
import { useServices } from '@/services/ServicesContext';

import { appendInputLevel, computeWaveformLevels, createSilentLevels } from '../meterLevels';
import type { CaptureStatus } from '../recorderStatus';
import type { Meter } from './useMeter';

/**
 * Presses are ignored for this long after a capture starts or ends, because the controls change
 * under the finger: a second tap on Record lands on Stop, and a second or late one on Stop on Keep.
 */
export const PRESS_GUARD_DURATION_MS = 500;

/** `clip` is set only in the `review` status. */
type CaptureState = { status: CaptureStatus; clip: PcmClip | null };

function createResultState(result: CaptureResult): CaptureState {
  return result.status === 'captured'
    ? { status: 'review', clip: prepareRecording(result.clip) }
    : { status: result.status, clip: null };
}

/** The microphone is open only in the `recording` status. `Microphone` handles backgrounding. */
export function useCapture(meter: Meter) {
  const { microphone } = useServices();
  const [state, setState] = useState<CaptureState>({ status: 'ready', clip: null });
  const captureRef = useRef<Capture | null>(null);
  const statusChangeTimeMsRef = useRef(-Infinity);
  const isRecording = state.status === 'recording';

  // React runs all cleanups of a commit before its effects, so the spoken prompt stops first.
  useEffect(() => {
    if (!isRecording) {
      return;
    }
    let barLevels = createSilentLevels();
    meter.showLevels(barLevels);
    const capture = microphone.startCapture((level) => {
      barLevels = appendInputLevel(barLevels, level);
      meter.showLevels(barLevels);
    });
    captureRef.current = capture;
    statusChangeTimeMsRef.current = performance.now();

    void capture.result.then((result) => {
      if (captureRef.current === capture) {
        const resultState = createResultState(result);
        const { clip } = resultState;
        meter.showLevels(clip ? computeWaveformLevels(clip) : createSilentLevels());
        statusChangeTimeMsRef.current = performance.now();
        setState(resultState);
      }
    });
    return () => {
      captureRef.current = null;
      capture.stop();
    };
  }, [isRecording, meter, microphone]);

  return {
    ...state,
    startCapture: () => setState({ status: 'recording', clip: null }),
    stopCapture: () => captureRef.current?.stop(),
    canPress: () => performance.now() - statusChangeTimeMsRef.current >= PRESS_GUARD_DURATION_MS,
  };
}
