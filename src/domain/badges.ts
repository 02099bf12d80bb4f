/** The boolean fields of a `TestResult`, in display order. */
export const BADGE_IDS = ['walked', 'ran', 'hopped', 'flew', 'tipped'] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export function listEarnedBadges(result: Record<BadgeId, boolean>): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => result[badgeId]);
}
