import { convertPoint } from '@/domain/colliders';
import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { applyForceAtPoint, getWorldPoint } from '@/physics';

import { getLink, type RobotAssembly } from '../assembly/assembleRobot';
import { transformPosition } from '../assembly/restPose';
import type { Controller, SimulationState } from '../simulationState';

const AIR_DENSITY_KG_PER_M3 = 1.2;
/** Drag coefficient times frontal area of a robot without wind surfaces. */
const BODY_DRAG_AREA_M2 = 0.25;

/** q = ½ ρ v |v|, in N/m² along the airflow. */
export function computeDynamicPressure(airSpeedMps: number): number {
  return 0.5 * AIR_DENSITY_KG_PER_M3 * airSpeedMps * Math.abs(airSpeedMps);
}

/** Shares a force among the bodies by mass, so that it produces no torque and loads no joint. */
export function applyDistributedForce(robot: RobotAssembly, forceX: number, forceY: number): void {
  for (const body of robot.bodies) {
    const massFraction = body.mass / robot.massKg;
    body.forceX += massFraction * forceX;
    body.forceY += massFraction * forceY;
  }
}

export function createBodyDragController(state: SimulationState): Controller {
  return () => {
    const { velocityX, velocityY } = state.centerOfMass;
    const forceX = BODY_DRAG_AREA_M2 * computeDynamicPressure(state.windSpeedMps - velocityX);
    const forceY = BODY_DRAG_AREA_M2 * computeDynamicPressure(-velocityY);
    applyDistributedForce(state.robot, forceX, forceY);
    state.forces.airForceX += forceX;
    state.forces.airForceY += forceY;
  };
}

export function createWindSurfaceController(
  state: SimulationState,
  part: SkeletonPart,
  { body, center, sailArea, liftRatio, canopyArea }: MechanismOf<'windSurface'>,
): Controller {
  const link = getLink(state.robot, part, body);
  const offset = convertPoint(center, link.skeletonBody.isMirrored);
  const localCenter = transformPosition(offset, link.localOrigin, link.restAngleRad);

  return () => {
    // The airflow is relative to the whole robot. The speed of a light surface would be unstable.
    const { velocityX, velocityY } = state.centerOfMass;
    const forceX = sailArea * computeDynamicPressure(state.windSpeedMps - velocityX);
    const canopyForce = canopyArea * computeDynamicPressure(Math.max(0, -velocityY));
    const forceY = liftRatio * Math.abs(forceX) + canopyForce;
    applyForceAtPoint(link.body, { x: forceX, y: forceY }, getWorldPoint(link.body, localCenter));
    state.forces.airForceX += forceX;
    state.forces.airForceY += forceY;
  };
}
