import type { BadgeId } from '@/domain/badges';
import type { ArenaRun } from '@/simulation/runArenaTest';

/** The most remarkable badge first. */
const HEADLINE_BADGE_IDS: readonly BadgeId[] = ['tipped', 'flew', 'hopped', 'ran', 'walked'];

export function getHeadlineId(outcome: ArenaRun['outcome'], hasReachedFinish: boolean) {
  return hasReachedFinish
    ? 'finish'
    : (HEADLINE_BADGE_IDS.find((badgeId) => outcome[badgeId]) ?? 'noBadge');
}
