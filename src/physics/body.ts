import { createCollider, type Collider, type ColliderDef, type ColliderVertex } from './collider';
import type { Contact } from './contact';
import { clampValue, type Vector } from './math';
import { cos, sin } from './trigonometry';

/** Keeps a sub-step's rotation within 0.5 rad, where the series in integratePositions holds. */
const MAX_ANGULAR_SPEED_RAD_PER_S = 90;

export type BodyDef = {
  /** Centre of mass, m. */
  readonly x: number;
  readonly y: number;
  /** Counter-clockwise, rad. */
  readonly angle: number;
  /** kg */
  readonly mass: number;
  /** About the centre of mass, kg·m². */
  readonly inertia: number;
  readonly colliders: readonly ColliderDef[];
};

/** Callers may write the velocities and the accumulators. Only the engine writes the pose. */
export type Body = {
  velocityX: number;
  velocityY: number;
  angularVelocity: number;
  x: number;
  y: number;
  /** Unwrapped: two full turns read 4π. */
  angle: number;
  cosine: number;
  sine: number;
  /** Accumulators in N and N·m. They act throughout the next step, which then clears them. */
  forceX: number;
  forceY: number;
  torque: number;
  readonly mass: number;
  readonly inertia: number;
  readonly inverseMass: number;
  readonly inverseInertia: number;
  readonly colliders: readonly Collider[];
  /** Distance from the centre of mass to the farthest collider point, m. */
  readonly boundingRadius: number;
  /** The same without circles' radii, since spinning a circle about its centre moves no surface. */
  readonly vertexRadius: number;
  contacts: readonly Contact[];
  /** How much farther the body can move before it may touch a feature not in `contacts`, m. */
  clearance: number;
};

function getVertexDistance({ localX, localY }: ColliderVertex): number {
  return Math.sqrt(localX * localX + localY * localY);
}

export function createBody(def: BodyDef): Body {
  if (!(def.mass > 0 && def.inertia > 0)) {
    throw new RangeError(`mass ${def.mass} and inertia ${def.inertia} must be positive`);
  }
  const colliders = def.colliders.map(createCollider);
  const vertices = colliders.flatMap((collider) => collider.vertices);
  return {
    velocityX: 0,
    velocityY: 0,
    angularVelocity: 0,
    inverseMass: 1 / def.mass,
    inverseInertia: 1 / def.inertia,
    x: def.x,
    y: def.y,
    angle: def.angle,
    cosine: cos(def.angle),
    sine: sin(def.angle),
    forceX: 0,
    forceY: 0,
    torque: 0,
    mass: def.mass,
    inertia: def.inertia,
    colliders,
    boundingRadius: Math.max(
      0,
      ...vertices.map((vertex) => getVertexDistance(vertex) + vertex.radius),
    ),
    vertexRadius: Math.max(0, ...vertices.map(getVertexDistance)),
    contacts: [],
    clearance: 0,
  };
}

export function getWorldPoint(body: Body, localPoint: Vector): Vector {
  return {
    x: body.x + body.cosine * localPoint.x - body.sine * localPoint.y,
    y: body.y + body.sine * localPoint.x + body.cosine * localPoint.y,
  };
}

export function getLocalVector({ cosine, sine }: Body, { x, y }: Vector): Vector {
  return { x: cosine * x + sine * y, y: cosine * y - sine * x };
}

export function getLocalPoint(body: Body, worldPoint: Vector): Vector {
  return getLocalVector(body, { x: worldPoint.x - body.x, y: worldPoint.y - body.y });
}

/** `force` is in newtons in the world frame. */
export function applyForceAtPoint(body: Body, force: Vector, worldPoint: Vector): void {
  body.forceX += force.x;
  body.forceY += force.y;
  body.torque += (worldPoint.x - body.x) * force.y - (worldPoint.y - body.y) * force.x;
}

export function clearForces(bodies: readonly Body[]): void {
  for (const body of bodies) {
    body.forceX = 0;
    body.forceY = 0;
    body.torque = 0;
  }
}

/** v ← v + h (g + F/m), ω ← ω + h τ/I */
export function integrateVelocities(
  bodies: readonly Body[],
  gravity: number,
  subStepS: number,
): void {
  for (const body of bodies) {
    const { forceX, torque, inverseMass } = body;
    body.velocityY += subStepS * (gravity + body.forceY * inverseMass);
    if (forceX !== 0) body.velocityX += subStepS * forceX * inverseMass;
    if (torque !== 0) body.angularVelocity += subStepS * torque * body.inverseInertia;
  }
}

/** x ← x + h v, θ ← θ + h ω */
export function integratePositions(bodies: readonly Body[], subStepS: number): void {
  const maxSpeed = MAX_ANGULAR_SPEED_RAD_PER_S;
  for (const body of bodies) {
    let { angularVelocity } = body;
    if (angularVelocity > maxSpeed || angularVelocity < -maxSpeed) {
      angularVelocity = clampValue(angularVelocity, -maxSpeed, maxSpeed);
      body.angularVelocity = angularVelocity;
    }
    const rotation = subStepS * angularVelocity;
    body.x += subStepS * body.velocityX;
    body.y += subStepS * body.velocityY;
    body.angle += rotation;

    // Angle addition with Taylor series of the small rotation costs less than sin and cos.
    const square = rotation * rotation;
    const deltaSine = rotation * (1 - square * (1 / 6 - square / 120));
    const deltaCosine = 1 - square * (1 / 2 - square * (1 / 24 - square / 720));
    const { cosine, sine } = body;
    body.cosine = cosine * deltaCosine - sine * deltaSine;
    body.sine = sine * deltaCosine + cosine * deltaSine;
  }
}
