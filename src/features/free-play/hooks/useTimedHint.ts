import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenReaderAnnouncement } from '@/design-system';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { GravityId, WindId } from '@/simulation/free-play/conditions';

const INSTRUCTION_IDS = ['intro', 'cannotJump', 'needsWind', 'noLegs', 'fallen'] as const;

/** An instruction, or the robot's comment on a new setting. */
export type HintId = (typeof INSTRUCTION_IDS)[number] | GravityId | WindId;

/** Each is long enough to speak the longest text of its kind. */
const INSTRUCTION_DURATION_MS = 6000;
const COMMENT_DURATION_MS = 3500;

/** Shows and speaks one hint at a time, beginning with the introduction. */
export function useTimedHint() {
  const { t } = useTranslation('freePlay');
  const [hintId, setHintId] = useState<HintId | null>('intro');
  const message = hintId && t(`hints.${hintId}`);
  useSpokenPrompt(message);
  useScreenReaderAnnouncement(message);

  useEffect(() => {
    if (hintId !== null) {
      const isInstruction = INSTRUCTION_IDS.some((id) => id === hintId);
      const durationMs = isInstruction ? INSTRUCTION_DURATION_MS : COMMENT_DURATION_MS;
      const timeoutId = setTimeout(() => setHintId(null), durationMs);
      return () => clearTimeout(timeoutId);
    }
  }, [hintId]);

  return { hintId, setHintId };
}
