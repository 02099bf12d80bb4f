import { speak, stop } from 'expo-speech';
import { AppState } from 'react-native';

import type { Speech } from './Speech';

/** Slightly slower than the system rate of 1, for young listeners. */
const SPEECH_RATE = 0.92;

function logSpeechError(error: unknown) {
  console.warn('Speech synthesis failed', error);
}

function stopSpeech() {
  stop().catch(logSpeechError);
}

export function createDeviceSpeech(): Speech {
  let latestUtteranceId = 0;

  // Android's speech engine is another process, which continues after the app has left the screen.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      stopSpeech();
    }
  });

  return {
    speakText(text, languageCode, onEnd) {
      latestUtteranceId += 1;
      const utteranceId = latestUtteranceId;
      let isStopped = false;
      const handleEnd = () => {
        if (!isStopped) {
          onEnd?.();
        }
      };
      // expo-speech queues utterances, so the previous one must be stopped first.
      stopSpeech();
      speak(text, {
        language: languageCode,
        rate: SPEECH_RATE,
        onDone: handleEnd,
        onStopped: handleEnd,
        onError(error) {
          logSpeechError(error);
          handleEnd();
        },
      });
      return () => {
        isStopped = true;
        if (utteranceId === latestUtteranceId) {
          stopSpeech();
        }
      };
    },
  };
}
