import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { GravityId, WindId } from '@/simulation/free-play/conditions';

export type HintId = 'intro' | 'cannotJump' | 'needsWind' | 'noLegs' | GravityId | WindId;

/** Long enough to speak the longest hint. */
const HINT_DURATION_MS = 6000;

/** Shows and speaks one hint at a time, beginning with the introduction. */
export function useHint() {
  const { t } = useTranslation('freePlay');
  const [hintId, showHint] = useState<HintId | null>('intro');
  const message = hintId && t(`hints.${hintId}`);
  useSpokenPrompt(message);
  useScreenReaderAnnouncement(message);

  useEffect(() => {
    if (hintId !== null) {
      const timeoutId = setTimeout(() => showHint(null), HINT_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [hintId]);

  return { hintId, showHint };
}
