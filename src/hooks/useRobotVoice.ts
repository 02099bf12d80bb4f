import { useMemo } from 'react';

import type { RobotDesign } from '@/domain/robotRules';
import { findPlacedPart } from '@/domain/skeleton';
import type { VoiceId } from '@/domain/voices';
import type { RobotVoice } from '@/services/audio/AudioPlayback';
import { useSound } from '@/state/hooks';

const HEADLESS_VOICE_ID: VoiceId = 'beep';

/** Returns the argument of `AudioPlayback.playVoice` for a saved robot or a draft. */
export function useRobotVoice({ parts, soundId }: RobotDesign): RobotVoice {
  const recordingPath = useSound(soundId)?.filePath ?? null;
  const defaultVoiceId = findPlacedPart(parts, 'head')?.definition.voice ?? HEADLESS_VOICE_ID;
  return useMemo(() => ({ defaultVoiceId, recordingPath }), [defaultVoiceId, recordingPath]);
}
