import { BADGE_IDS, type BadgeId } from './badges';

export function listEarnedBadges(result: Record<BadgeId, boolean>): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => result[badgeId]);
}
