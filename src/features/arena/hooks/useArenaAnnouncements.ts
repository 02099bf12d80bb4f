import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';

import { getCountdownNumber, type ArenaState } from '../arenaState';
import { getHeadlineId, truncateDistanceM } from '../resultSummary';

function formatResult(
  t: TFunction<'arena'>,
  { outcome, hasReachedFinish }: ArenaState,
): string | null {
  if (outcome === null) {
    return null;
  }
  const headline = t(`summary.${getHeadlineId(outcome, hasReachedFinish)}`);
  const distanceM = truncateDistanceM(outcome.distanceM);
  return distanceM > 0 ? `${headline} ${t('summary.distance', { distanceM })}` : headline;
}

function useScreenReaderAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Tells a screen reader about each event of a test, and speaks the prompts of icons mode. */
export function useArenaAnnouncements(state: ArenaState): void {
  const { t } = useTranslation('arena');
  const latestBadgeId = state.earnedBadgeIds[state.earnedBadgeIds.length - 1];
  const resultText = formatResult(t, state);

  useScreenReaderAnnouncement(getCountdownNumber(state)?.toString() ?? null);
  useScreenReaderAnnouncement(state.phase === 'run' ? t('go') : null);
  useScreenReaderAnnouncement(latestBadgeId ? t(`summary.${latestBadgeId}`) : null);
  useScreenReaderAnnouncement(state.hasReachedFinish ? t('summary.finish') : null);
  useScreenReaderAnnouncement(resultText);

  useSpokenPrompt(state.phase === 'ready' ? t('readyPrompt') : resultText);
}
