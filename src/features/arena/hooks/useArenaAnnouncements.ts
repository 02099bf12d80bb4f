import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useScreenReaderAnnouncement } from '@/design-system';
import type { PartPlacement } from '@/domain/slots';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';

import { getCountdownNumber, getVisibleHintSearch, type ArenaState } from '../arenaState';
import { getHeadlineId } from '../resultSummary';
import { useHintText } from './useResultTexts';

function formatResult(
  t: TFunction<'arena'>,
  { outcome, hasReachedFinish, recording }: ArenaState,
): string | null {
  if (outcome === null) {
    return null;
  }
  const headline = t(`summary.${getHeadlineId(outcome, hasReachedFinish)}`);
  const distanceM = truncateDistanceM(outcome.distanceM);
  const explanation = recording?.explanation;
  const sentences = [
    headline,
    distanceM > 0 && t('summary.distance', { distanceM }),
    explanation && t(`explanations.${explanation.id}`),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Tells a screen reader about each event of a test, and speaks the prompts of icons mode. */
export function useArenaAnnouncements(state: ArenaState, parts: readonly PartPlacement[]): void {
  const { t } = useTranslation('arena');
  const latestBadgeId = state.earnedBadgeIds.at(-1);
  const resultText = formatResult(t, state);
  const hintText = useHintText(parts, getVisibleHintSearch(state));

  useScreenReaderAnnouncement(getCountdownNumber(state)?.toString() ?? null);
  useScreenReaderAnnouncement(state.phase === 'run' ? t('go') : null);
  useScreenReaderAnnouncement(latestBadgeId ? t(`summary.${latestBadgeId}`) : null);
  useScreenReaderAnnouncement(state.hasReachedFinish ? t('summary.finish') : null);
  useScreenReaderAnnouncement(resultText);
  useScreenReaderAnnouncement(hintText);

  const resultPrompt = state.replay ? t('replay.prompt') : (hintText ?? resultText);
  useSpokenPrompt(
    state.phase === 'ready' ? t('readyPrompt') : resultPrompt,
    state.hintRequestCount,
  );
}
