import { getItem, sumBy } from '@/domain/arrays';
import type { PartPlacement } from '@/domain/slots';
import { applyForceAtPoint } from '@/physics';
import { ARENAS } from '@/simulation/environment/arenas';
import { runArenaTest } from '@/simulation/runArenaTest';

import { recordSimulation, STANDING_INPUT } from '../support/simulationFixtures';

// Each experiment returns the quantity that a part's text makes a claim about.

type Parts = readonly PartPlacement[];

const TOW_FORCE_N = 55;
const PUSH_FORCE_N = 40;
const PUSH_STEP_COUNT = 10;
const LAUNCH_SPEED_MPS = 7;

export function measureWindlessDistance(parts: Parts): number {
  return recordSimulation(parts, { stepCount: 300 }).lastSample.torsoX;
}

export function measureDistanceInWind(parts: Parts): number {
  return runArenaTest(parts, 'flat').outcome.distanceM;
}

/** The distance covered against a backward force at ground level. */
export function measureTowingDistance(parts: Parts): number {
  return recordSimulation(parts, {
    stepCount: 180,
    applyDisturbance: ({ robot: { torso } }) =>
      applyForceAtPoint(torso, { x: -TOW_FORCE_N, y: 0 }, { x: torso.x, y: 0 }),
  }).lastSample.torsoX;
}

/** The range of tilt that a forward and a backward push cause in a standing robot. */
export function measureTiltAfterPush(parts: Parts): number {
  const finalTilts = [PUSH_FORCE_N, -PUSH_FORCE_N].map(
    (forceN) =>
      recordSimulation(parts, {
        stepCount: 2 * PUSH_STEP_COUNT,
        getInput: () => STANDING_INPUT,
        applyDisturbance: ({ robot, stepIndex }) => {
          robot.torso.forceX += stepIndex < PUSH_STEP_COUNT ? forceN : 0;
        },
      }).lastSample.torsoTiltRad,
  );
  return Math.max(...finalTilts) - Math.min(...finalTilts);
}

export function measureFallSpeed(parts: Parts): number {
  const { samples } = recordSimulation(parts, {
    stepCount: 120,
    getInput: () => STANDING_INPUT,
    applyDisturbance: ({ robot, stepIndex }) => {
      for (const body of stepIndex === 0 ? robot.bodies : []) {
        body.velocityY = LAUNCH_SPEED_MPS;
      }
    },
  });
  return Math.max(...samples.map((sample) => -sample.centerOfMass.velocityY));
}

/** The mean force of the ground on a robot that stands in the wind with its thrust on. */
export function measureGroundForce(parts: Parts): number {
  const { samples } = recordSimulation(parts, {
    stepCount: 240,
    environment: ARENAS.sky.environment,
    getInput: () => ({ direction: 0, isLifting: true }),
  });
  const contacts = samples.flatMap((sample) => sample.contacts);
  return sumBy(contacts, (contact) => contact.forceY) / samples.length;
}

/** The height of the highest foot before any foot has stood on the first stair. */
export function measureFootLiftBeforeStairs(parts: Parts): number {
  const { environment } = ARENAS.stairs;
  const firstStairX = getItem(environment.terrain, 1).startX;
  let highestFootY = 0;
  recordSimulation(parts, {
    stepCount: 200,
    environment,
    applyDisturbance: ({ robot }) => {
      for (const { body, skeletonBody } of robot.links) {
        const { joint } = skeletonBody.definition;
        const isFoot = joint.type === 'motor' && joint.role === 'ankle';
        if (isFoot && body.x + 2 * body.boundingRadius < firstStairX) {
          highestFootY = Math.max(highestFootY, body.y);
        }
      }
    },
  });
  return highestFootY;
}

export function measureDistanceAtGap(parts: Parts): number {
  return runArenaTest(parts, 'gap').outcome.distanceM;
}
