import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { clamp, getJointLinearSpeed, getJointTranslation, isTouchingTerrain } from '@/physics';

import { getLink } from '../assembly/assembleRobot';
import { getLinkOrigin, getSlider } from '../assembly/link';
import { getTorsoTilt } from '../assembly/measureRobot';
import { getFacing } from '../capabilities';
import { findGapAhead, getGroundHeight } from '../environment/terrainProfile';
import type { Controller, SimulationState } from '../simulationState';
import { computeFlightDuration, GAP_LANDING_MARGIN_M } from './jumpPlanning';
import { createServo, setServoTarget } from './servo';

export function createSpringHopController(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: MechanismOf<'springHop'>,
): Controller {
  const { robot, environment } = state;
  const leg = getLink(robot, part, mechanism.leg);
  const foot = getLink(robot, part, mechanism.foot);
  const hipServo = createServo(leg);
  const slider = getSlider(foot);
  const legLengthM = getLinkOrigin(leg).y - getGroundHeight(environment.terrain, 0);
  const stanceDurationS = Math.PI * Math.sqrt(robot.massKg / (slider.axis.spring?.stiffness ?? 1));
  let stanceStepCount = 0;
  let targetSpeed = 0;
  let takeoffSpeed = 2;
  let legAngle = 0;

  return () => {
    const direction = getFacing(part) * state.input.direction;
    const { x, velocityX, velocityY } = state.centerOfMass;
    const isStance = isTouchingTerrain(foot.body);
    if (!isStance && stanceStepCount > 0) takeoffSpeed = Math.max(1.5, velocityY);
    stanceStepCount = isStance ? stanceStepCount + 1 : 0;
    if (stanceStepCount <= 1) {
      targetSpeed = getFacing(part) * state.throttle * mechanism.speed * state.legSpeedFactor;
      const gap =
        state.capabilities.hasGapSensor && direction !== 0
          ? findGapAhead(environment.terrain, x, direction)
          : undefined;
      const flightS = computeFlightDuration(state, takeoffSpeed) + stanceDurationS / 2;
      if (gap && gap.nearEdgeM > 0) {
        targetSpeed =
          direction *
          (gap.nearEdgeM < 0.3
            ? (gap.farEdgeM + GAP_LANDING_MARGIN_M) / flightS
            : Math.min(Math.abs(targetSpeed), (gap.nearEdgeM - 0.15) / flightS));
      }
      state.isJumping =
        state.capabilities.hasGapSensor &&
        Math.max(Math.abs(targetSpeed), Math.abs(velocityX)) >
          1.3 * mechanism.speed * state.legSpeedFactor;
    }
    const isHopping = direction !== 0 && !state.hasLostBalance;
    const isExtending = getJointLinearSpeed(slider) < 0;
    slider.motorSpeed = isExtending ? -4 : 4;
    slider.maxMotorForce =
      isHopping &&
      isStance &&
      (isExtending ? velocityY < 2.8 : stanceStepCount > 15 || getJointTranslation(slider) < 0)
        ? mechanism.pushForce * state.legTorqueFactor
        : 0;
    if (isStance && isHopping) {
      legAngle -= targetSpeed / 60 / (legLengthM - getJointTranslation(slider));
    } else {
      const reach =
        (((velocityX + targetSpeed) / 2) * stanceDurationS) / 2 + 0.06 * (velocityX - targetSpeed);
      legAngle += 0.25 * ((isHopping ? reach / legLengthM : 0) - legAngle);
    }
    legAngle = clamp(legAngle, -0.6, 0.6);
    setServoTarget(
      hipServo,
      legAngle,
      state.legTorqueFactor,
      state.hasLostBalance ? 0 : getTorsoTilt(robot),
    );
  };
}
