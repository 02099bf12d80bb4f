import { getItem } from '@/domain/arrays';
import { createPlacements, type PartPlacement } from '@/domain/slots';
import { STEPS_PER_SECOND } from '@/physics';
import { getTorsoTilt } from '@/simulation/assembly/measureRobot';
import { grabRobot, releaseRobot } from '@/simulation/free-play/commands';
import { DEFAULT_CONDITIONS, type Conditions } from '@/simulation/free-play/conditions';
import { createFreePlay, stepFreePlay, type FreePlay } from '@/simulation/free-play/freePlay';
import { addSpin, measureRotation } from '@/simulation/free-play/rigidMotion';
import { disengageStabilizer } from '@/simulation/free-play/stabilizer';
import type { ControlInput } from '@/simulation/simulationState';

import { STANDING_INPUT } from '../../support/simulationFixtures';

export function createLightBuild(legsId: string, flipped = false): PartPlacement[] {
  return [
    ...createPlacements({ head: 'head-goggle', torso: 'torso-tank' }),
    { partId: legsId, slot: 'legs', flipped },
  ];
}

export function createTestFreePlay(
  parts: readonly PartPlacement[],
  conditions: Partial<Conditions> = {},
): FreePlay {
  return { ...createFreePlay(parts), conditions: { ...DEFAULT_CONDITIONS, ...conditions } };
}

/** Heights are those of the center of mass above its standing height on level ground. */
export function runFreePlay(
  freePlay: FreePlay,
  durationS: number,
  input: Partial<ControlInput> = {},
) {
  const centers = Array.from({ length: Math.round(durationS * STEPS_PER_SECOND) }, () => {
    stepFreePlay(freePlay, { ...STANDING_INPUT, ...input });
    return freePlay.state.centerOfMass;
  });
  const heightsM = centers.map(({ y }) => y - freePlay.standingHeightM);
  return {
    x: freePlay.state.centerOfMass.x,
    heightM: getItem(heightsM, heightsM.length - 1),
    minHeightM: Math.min(...heightsM),
    maxHeightM: Math.max(...heightsM),
  };
}

/** Holds the robot at rest at `x`, `heightM` above its standing height on level ground. */
export function carryRobot(freePlay: FreePlay, x: number, heightM: number): void {
  const { state, standingHeightM } = freePlay;
  const waypoints = [
    { x: state.centerOfMass.x, y: standingHeightM + 1.5 },
    { x, y: standingHeightM + 1.5 },
    { x, y: standingHeightM + heightM },
  ];
  const grab = grabRobot(freePlay, state.centerOfMass);
  for (const waypoint of waypoints) {
    grab.target = waypoint;
    runFreePlay(freePlay, 2);
  }
}

export function dropRobot(freePlay: FreePlay, x: number, heightM = 0.05): FreePlay {
  carryRobot(freePlay, x, heightM);
  releaseRobot(freePlay);
  return freePlay;
}

/** Turns the robot onto its back and lets it come to rest. */
export function toppleRobot(freePlay: FreePlay): void {
  const { state, stabilizer } = freePlay;
  const timeoutStepIndex = state.stepIndex + 3 * STEPS_PER_SECOND;
  disengageStabilizer(stabilizer);
  while (getTorsoTilt(state.robot) < 1.3 && state.stepIndex < timeoutStepIndex) {
    addSpin(state, 4 - measureRotation(state).spin);
    stepFreePlay(freePlay, STANDING_INPUT);
  }
  runFreePlay(freePlay, 1);
}
