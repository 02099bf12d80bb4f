import { speak, stop } from 'expo-speech';

import type { Speech } from './Speech';

/** Slightly slower than the system rate of 1, for young listeners. */
const SPEECH_RATE = 0.92;

function logSpeechError(error: unknown) {
  console.warn('Speech synthesis failed', error);
}

export function createDeviceSpeech(): Speech {
  let latestUtteranceId = 0;

  return {
    speakText(text, languageCode) {
      latestUtteranceId += 1;
      const utteranceId = latestUtteranceId;
      // expo-speech queues utterances, so the previous one must be stopped first.
      stop().catch(logSpeechError);
      speak(text, { language: languageCode, rate: SPEECH_RATE, onError: logSpeechError });
      return () => {
        if (utteranceId === latestUtteranceId) {
          stop().catch(logSpeechError);
        }
      };
    },
  };
}
