import type { BadgeId } from '@/domain/badges';
import type { ArenaRun } from '@/simulation/runArenaTest';

/** The most remarkable badge first. */
const HEADLINE_BADGE_IDS: readonly BadgeId[] = ['tipped', 'flew', 'hopped', 'ran', 'walked'];

/** Rounds down to 0.1 m, so that 3.99 m never appears as the 4 m that earns `ran`. */
export function truncateDistanceM(distanceM: number): number {
  return Math.floor(distanceM * 10) / 10;
}

export function getHeadlineId(outcome: ArenaRun['outcome'], hasReachedFinish: boolean) {
  return hasReachedFinish
    ? 'finish'
    : (HEADLINE_BADGE_IDS.find((badgeId) => outcome[badgeId]) ?? 'noBadge');
}
