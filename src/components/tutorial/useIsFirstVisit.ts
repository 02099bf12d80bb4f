import { useShowroomRobots } from '@/state/hooks';

/** True until the active profile has a test result or a second robot. */
export function useIsFirstVisit(): boolean {
  const robots = useShowroomRobots();
  return robots.length <= 1 && robots.every((robot) => robot.lastTest === null);
}
