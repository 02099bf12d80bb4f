import { useEffect, useRef, useState } from 'react';

import type { Capture, CaptureResult } from '@/services/audio/Microphone';
import type { PcmClip } from '@/services/audio/processing/pcm';
import { prepareRecording } from '@/services/audio/processing/prepareRecording';
import { useServices } from '@/services/ServicesContext';

import { appendInputLevel, computeWaveformLevels, createSilentLevels } from '../meterLevels';
import type { CaptureStatus } from '../recorderStatus';
import type { Meter } from './useMeter';

/** Stop is ignored for this long, because the second tap of a double tap on Record lands on it. */
export const MIN_CAPTURE_DURATION_MS = 500;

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
  const startTimeMsRef = useRef(0);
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
    startTimeMsRef.current = performance.now();

    void capture.result.then((result) => {
      if (captureRef.current === capture) {
        const resultState = createResultState(result);
        const { clip } = resultState;
        meter.showLevels(clip ? computeWaveformLevels(clip) : createSilentLevels());
        setState(resultState);
      }
    });
    return () => {
      captureRef.current = null;
      capture.stop();
    };
  }, [isRecording, meter, microphone]);

  function stopCapture() {
    if (performance.now() - startTimeMsRef.current >= MIN_CAPTURE_DURATION_MS) {
      captureRef.current?.stop();
    }
  }

  return {
    ...state,
    startCapture: () => setState({ status: 'recording', clip: null }),
    stopCapture,
  };
}
