import type { Body } from './body';
import type { Vector } from './math';

/**
 * Bodies that joints connect, such as one robot. The other fields describe the rigid body that has
 * the same mass distribution and momentum; updateIslandMotion computes them.
 */
export type Island = {
  readonly bodies: readonly Body[];
  readonly totalMass: number;
  readonly minBodyMass: number;
  totalInertia: number;
  centerX: number;
  centerY: number;
  momentumX: number;
  momentumY: number;
  /** About the centre of mass, kg·m²/s. */
  angularMomentum: number;
};

export function createIsland(bodies: readonly Body[]): Island {
  return {
    bodies,
    totalMass: bodies.reduce((sum, body) => sum + body.mass, 0),
    minBodyMass: Math.min(...bodies.map((body) => body.mass)),
    totalInertia: 0,
    centerX: 0,
    centerY: 0,
    momentumX: 0,
    momentumY: 0,
    angularMomentum: 0,
  };
}

/** Returns `islands` with those of `bodyA` and `bodyB` replaced by their union. */
export function mergeIslands(islands: readonly Island[], bodyA: Body, bodyB: Body): Island[] {
  const isJoined = ({ bodies }: Island) => bodies.includes(bodyA) || bodies.includes(bodyB);
  const joinedBodies = islands.filter(isJoined).flatMap((island) => island.bodies);
  return [...islands.filter((island) => !isJoined(island)), createIsland(joinedBodies)];
}

export function updateIslandMotion(island: Island): void {
  let momentX = 0;
  let momentY = 0;
  let momentumX = 0;
  let momentumY = 0;
  let inertiaAboutOrigin = 0;
  let angularMomentumAboutOrigin = 0;
  for (const { x, y, velocityX, velocityY, angularVelocity, mass, inertia } of island.bodies) {
    momentX += mass * x;
    momentY += mass * y;
    momentumX += mass * velocityX;
    momentumY += mass * velocityY;
    inertiaAboutOrigin += inertia + mass * (x * x + y * y);
    angularMomentumAboutOrigin +=
      inertia * angularVelocity + mass * (x * velocityY - y * velocityX);
  }
  const centerX = momentX / island.totalMass;
  const centerY = momentY / island.totalMass;
  island.centerX = centerX;
  island.centerY = centerY;
  island.momentumX = momentumX;
  island.momentumY = momentumY;
  // The parallel axis theorem moves both sums from the origin to the centre of mass.
  island.totalInertia = inertiaAboutOrigin - (centerX * momentX + centerY * momentY);
  island.angularMomentum = angularMomentumAboutOrigin - (centerX * momentumY - centerY * momentumX);
}

function getMomentArm(island: Island, point: Vector, direction: Vector): number {
  return (point.x - island.centerX) * direction.y - (point.y - island.centerY) * direction.x;
}

/** Speed of the island's rigid motion at `point`, along the unit vector `direction`. */
export function getIslandSpeed(island: Island, point: Vector, direction: Vector): number {
  const momentum = direction.x * island.momentumX + direction.y * island.momentumY;
  const angularVelocity = island.angularMomentum / island.totalInertia;
  return momentum / island.totalMass + angularVelocity * getMomentArm(island, point, direction);
}

/** The impulse at `point` that changes getIslandSpeed by 1 m/s. */
export function getIslandEffectiveMass(island: Island, point: Vector, direction: Vector): number {
  const arm = getMomentArm(island, point, direction);
  return 1 / (1 / island.totalMass + (arm * arm) / island.totalInertia);
}

/** Changes the island's rigid motion and leaves every joint's speed as it is. */
export function applyIslandImpulse(
  island: Island,
  point: Vector,
  direction: Vector,
  impulse: number,
): void {
  const angularImpulse = impulse * getMomentArm(island, point, direction);
  island.momentumX += impulse * direction.x;
  island.momentumY += impulse * direction.y;
  island.angularMomentum += angularImpulse;

  const speedChange = impulse / island.totalMass;
  const angularChange = angularImpulse / island.totalInertia;
  for (const body of island.bodies) {
    body.velocityX += speedChange * direction.x - angularChange * (body.y - island.centerY);
    body.velocityY += speedChange * direction.y + angularChange * (body.x - island.centerX);
    body.angularVelocity += angularChange;
  }
}
