import { getItem } from '@/domain/arrays';
import type { PartPlacement } from '@/domain/slots';
import { measureMaxJointGap, measureMaxPenetration } from '@/physics';
import { readPose } from '@/simulation/assembly/measureRobot';
import { grabRobot, releaseRobot, standRobotUp, tossRobot } from '@/simulation/free-play/commands';
import { GRAVITY_IDS, WIND_IDS } from '@/simulation/free-play/conditions';
import { createFreePlay, stepFreePlay, type FreePlay } from '@/simulation/free-play/freePlay';
import { WORLD_BOUNDS } from '@/simulation/free-play/playground';

const ACTION_COUNT = 50;
const MAX_ACTION_STEP_COUNT = 50;
const DIRECTIONS = [-1, 0, 1] as const;
/** Repeated entries are more probable. */
const ACTIONS = [
  'drag',
  'drag',
  'drag',
  'drag',
  'drag',
  'release',
  'release',
  'release',
  'conditions',
  'standUp',
  'toss',
] as const;

function pickItem<Item>(items: readonly Item[], nextRandom: () => number): Item {
  return getItem(items, Math.floor(nextRandom() * items.length));
}

/** A drag jumps to any point, including those under the ground, beyond a wall and above the sky. */
function performRandomAction(freePlay: FreePlay, nextRandom: () => number): void {
  const { x, y } = freePlay.state.centerOfMass;
  const generateOffset = (maxOffsetM: number) => maxOffsetM * (2 * nextRandom() - 1);
  switch (pickItem(ACTIONS, nextRandom)) {
    case 'drag': {
      const grab =
        freePlay.grab ??
        grabRobot(freePlay, { x: x + generateOffset(1), y: y + generateOffset(1) });
      grab.target = { x: x + generateOffset(12), y: 2 + generateOffset(8) };
      break;
    }
    case 'release':
      releaseRobot(freePlay);
      break;
    case 'conditions':
      freePlay.conditions = {
        gravityId: pickItem(GRAVITY_IDS, nextRandom),
        windId: pickItem(WIND_IDS, nextRandom),
      };
      break;
    case 'standUp':
      standRobotUp(freePlay);
      break;
    case 'toss':
      tossRobot(freePlay, pickItem(DIRECTIONS, nextRandom));
  }
}

/** Plays about 20 s of random actions and returns the worst values of any step. */
export function measureRandomPlay(parts: readonly PartPlacement[], nextRandom: () => number) {
  const freePlay = createFreePlay(parts);
  const { state } = freePlay;
  const { minX, maxX, maxY } = WORLD_BOUNDS;
  const result = { isFinite: true, isInsideWorld: true, jointGapM: 0, penetrationM: 0 };
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    performRandomAction(freePlay, nextRandom);
    const input = { direction: pickItem(DIRECTIONS, nextRandom), isLifting: nextRandom() < 0.4 };
    const stepCount = nextRandom() * MAX_ACTION_STEP_COUNT;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      stepFreePlay(freePlay, input);
      const { x, y } = state.centerOfMass;
      result.isFinite &&= readPose(state.robot).every(Number.isFinite);
      result.isInsideWorld &&= x > minX && x < maxX && y > 0 && y < maxY;
      result.jointGapM = Math.max(result.jointGapM, measureMaxJointGap(state.world));
      result.penetrationM = Math.max(result.penetrationM, measureMaxPenetration(state.world));
    }
  }
  return result;
}
