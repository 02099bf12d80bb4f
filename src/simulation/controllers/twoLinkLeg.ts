import { sumBy } from '@/domain/arrays';
import { listSupportPoints } from '@/domain/colliders';
import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { acos, atan2, clampValue, type Vector } from '@/physics';

import { getLink } from '../assembly/assembleRobot';
import { getLinkOrigin, type Link } from '../assembly/link';
import type { SimulationState } from '../simulationState';
import { createServo, setHipTarget, setServoTarget, type Servo } from './servo';

export type TwoLinkLeg = {
  thigh: Link;
  shin: Link;
  foot: Link;
  hipServo: Servo;
  kneeServo: Servo;
  ankleServo: Servo;
  thighLengthM: number;
  shinLengthM: number;
  lengthM: number;
  /** Distance from the ankle to the farther end of the foot. */
  footReachM: number;
  /** 1 when the knee points to the right. */
  kneeDirection: number;
  phase: number;
  /** The ankle's mean x, relative to the hip. */
  neutralX: number;
  /** The last commanded position of the ankle, relative to the hip. */
  ankleTarget: Vector;
};

/** Fractions of the leg length. The upper bound avoids the singularity of a straight knee. */
const MIN_EXTENSION = 0.35;
const MAX_EXTENSION = 0.985;
/** Full centering would hide one leg of a biped behind the other. */
const SUPPORT_CENTERING = 0.55;

type LegDef = MechanismOf<'stepping' | 'leaping'>['legs'][number];

function createLeg(state: SimulationState, part: SkeletonPart, legDef: LegDef): TwoLinkLeg {
  const thigh = getLink(state.robot, part, legDef.thigh);
  const shin = getLink(state.robot, part, legDef.shin);
  const foot = getLink(state.robot, part, legDef.foot);
  const thighLengthM = -shin.skeletonBody.offset.y;
  const shinLengthM = -foot.skeletonBody.offset.y;
  const hip = getLinkOrigin(thigh);
  const ankle = getLinkOrigin(foot);
  const footPoints = foot.skeletonBody.colliders.flatMap(listSupportPoints);
  return {
    thigh,
    shin,
    foot,
    hipServo: createServo(thigh),
    kneeServo: createServo(shin),
    ankleServo: createServo(foot),
    thighLengthM,
    shinLengthM,
    lengthM: thighLengthM + shinLengthM,
    footReachM: Math.max(...footPoints.map(({ x, radiusM }) => Math.abs(x) + radiusM)),
    kneeDirection: shin.skeletonBody.restAngleRad < 0 ? 1 : -1,
    phase: legDef.phase,
    neutralX: ankle.x - hip.x,
    ankleTarget: { x: ankle.x - hip.x, y: ankle.y - hip.y },
  };
}

/** Call this in the rest pose. */
export function createTwoLinkLegs(
  state: SimulationState,
  part: SkeletonPart,
  legDefs: readonly LegDef[],
): TwoLinkLeg[] {
  const legs = legDefs.map((legDef) => createLeg(state, part, legDef));
  return legs.map((leg) => {
    // The legs of one phase carry the robot together, so their feet are centered under the torso.
    const supportLegs = legs.filter(({ phase }) => phase === leg.phase);
    const meanAnkleX = sumBy(supportLegs, ({ foot }) => getLinkOrigin(foot).x) / supportLegs.length;
    return { ...leg, neutralX: leg.neutralX - SUPPORT_CENTERING * meanAnkleX };
  });
}

/** Returns the angle between sides `a` and `b` of a triangle, by the law of cosines. */
function computeInteriorAngle(a: number, b: number, opposite: number): number {
  return acos((a * a + b * b - opposite * opposite) / (2 * a * b));
}

/** Drives the ankle to `target`, relative to the hip, and the sole to the world angle `soleAngleRad`. */
export function setAnkleTarget(
  state: SimulationState,
  leg: TwoLinkLeg,
  target: Vector,
  soleAngleRad = 0,
): void {
  const { thighLengthM, shinLengthM, lengthM, kneeDirection } = leg;
  const distance = clampValue(
    Math.sqrt(target.x * target.x + target.y * target.y),
    MIN_EXTENSION * lengthM,
    MAX_EXTENSION * lengthM,
  );
  const legAngleRad = atan2(target.x, -target.y);
  const thighAngleRad =
    legAngleRad + kneeDirection * computeInteriorAngle(thighLengthM, distance, shinLengthM);
  const shinAngleRad =
    legAngleRad - kneeDirection * computeInteriorAngle(shinLengthM, distance, thighLengthM);

  const thighRotation = thighAngleRad - leg.thigh.restAngleRad;
  const shinRotation = shinAngleRad - leg.shin.restAngleRad;
  setHipTarget(state, leg.hipServo, thighRotation);
  setServoTarget(state, leg.kneeServo, shinRotation - thighRotation);
  setServoTarget(state, leg.ankleServo, soleAngleRad - shinRotation);
  leg.ankleTarget = target;
}

/** Returns each foot's neutral x, relative to the center of mass. */
export function listFootOffsetXs(state: SimulationState, legs: readonly TwoLinkLeg[]): number[] {
  return legs.map((leg) => getLinkOrigin(leg.thigh).x + leg.neutralX - state.centerOfMass.x);
}
