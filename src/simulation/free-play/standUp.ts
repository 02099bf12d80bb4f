import { getGroundHeight } from '../environment/terrainProfile';
import type { SimulationState } from '../simulationState';
import { clampBetweenWalls } from './grab';
import { applyCarryingForce } from './rigidMotion';

/** The robot is raised while the stabilizer turns it and its legs unfold, and then set down. */
const PHASES = [
  { clearanceM: 0.35, stepCount: 36 },
  { clearanceM: 0, stepCount: 16 },
];
/** Speed per meter of distance to the target, 1/s. */
const FOLLOW_RATE = 8;
const FOOTPRINT_OFFSETS_M = [-0.3, 0, 0.3];

/** Each call of `next` applies the force of one step. */
export function* performStandUp(
  state: SimulationState,
  standingHeightM: number,
): Generator<void, void> {
  const x = clampBetweenWalls(state.centerOfMass.x);
  const groundY = Math.max(
    ...FOOTPRINT_OFFSETS_M.map((offsetM) =>
      getGroundHeight(state.environment.terrain, x + offsetM),
    ),
  );
  for (const { clearanceM, stepCount } of PHASES) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      applyCarryingForce(state, {
        x: FOLLOW_RATE * (x - state.centerOfMass.x),
        y: FOLLOW_RATE * (groundY + standingHeightM + clearanceM - state.centerOfMass.y),
      });
      yield;
    }
  }
}
