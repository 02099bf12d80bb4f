import { sumBy } from '@/domain/arrays';
import { addAngularMotor } from '@/physics';

import { getTorsoTilt } from '../assembly/measureRobot';
import { listMechanisms } from '../capabilities';
import type { Controller, SimulationState } from '../simulationState';

/** Added during a long jump, whose take-off and landing would topple any tall robot. */
const JUMP_BRACING_TORQUE_NM = 60;

/**
 * τ = −k (θ + leadTime × ω) − c ω, clamped. It is applied through a motor whose target speed is the
 * ω at which τ vanishes, so that strong damping cannot overshoot on a light torso.
 */
export function createUprightSpringController(state: SimulationState): Controller {
  const { robot, world, capabilities } = state;
  const springs = listMechanisms(robot.skeleton, 'uprightSpring');
  const stiffness = sumBy(springs, (spring) => spring.stiffness);
  const damping =
    sumBy(springs, (spring) => spring.damping) + stiffness * capabilities.tiltLeadTimeS;
  const maxTorque = sumBy(springs, (spring) => spring.maxTorque);
  const motor = addAngularMotor(world, { body: robot.torso });

  return () => {
    if (state.hasLostBalance || springs.length === 0) {
      motor.maxMotorTorque = 0;
      return;
    }
    const tilt = getTorsoTilt(robot);
    const torque = -stiffness * tilt - damping * robot.torso.angularVelocity;
    motor.motorSpeed = (-stiffness * tilt) / damping;
    motor.maxMotorTorque =
      capabilities.torqueBoost *
      (state.isJumping
        ? maxTorque + JUMP_BRACING_TORQUE_NM
        : Math.min(Math.abs(torque), maxTorque));
  };
}
