import { useTranslation } from 'react-i18next';

import { getItem } from '@/domain/arrays';
import { useShowroomRobots } from '@/state/hooks';

/**
 * Returns a function that picks a random localized name which differs from `excludedName` and from
 * the name of every robot of the active profile.
 */
export function useRobotNameGenerator(): (excludedName?: string) => string {
  const { t } = useTranslation('robotDetail');
  const robots = useShowroomRobots();

  return (excludedName) => {
    const names = t('generatedNames', { returnObjects: true });
    const usedNames = new Set([excludedName, ...robots.map((robot) => robot.name)]);
    const unusedNames = names.filter((name) => !usedNames.has(name));
    // Only a profile that was merged from two devices can have more robots than there are names.
    const candidates = unusedNames.length > 0 ? unusedNames : names;
    return getItem(candidates, Math.floor(Math.random() * candidates.length));
  };
}
