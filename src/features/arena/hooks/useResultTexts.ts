import { useTranslation } from 'react-i18next';

import type { PartPlacement } from '@/domain/slots';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import { usePartText } from '@/hooks/usePartText';

import type { HintSearch } from '../arenaState';
import { getChangeType, type Explanation } from '../explanation';

// Part names vary in gender and number, so a name always stands outside the sentence.

/**
 * Returns the sentence of `explanation` with the name of its pictured part, for a screen reader.
 */
export function useExplanationText({ id, part, isMissing }: Explanation): string {
  const { t } = useTranslation('arena');
  const { name } = usePartText()(part.id);
  const sentence = t(`explanations.${id}`);
  return isMissing ? sentence : `${name}: ${sentence}`;
}

/** Returns the whole content of the hint's bubble in words, for speech and for a screen reader. */
export function useHintText(
  parts: readonly PartPlacement[],
  hintSearch: HintSearch | null,
): string | null {
  const { t } = useTranslation('arena');
  const getPartText = usePartText();
  if (hintSearch?.status !== 'found') {
    return hintSearch && t(`hint.${hintSearch.status}`);
  }
  const { change, outcome, hasReachedFinish } = hintSearch.hint;
  const instruction = t(`hint.changes.${getChangeType(parts, change)}`);
  const predictedResult = hasReachedFinish
    ? t('hint.reachesFinish')
    : t('hint.reachesDistance', { distanceM: truncateDistanceM(outcome.distanceM) });
  return `${instruction} ${getPartText(change.partId).name}. ${predictedResult}`;
}
