import type { MechanismOf } from '@/domain/mechanisms';
import { convertAngle, type SkeletonPart } from '@/domain/skeleton';
import { sin } from '@/physics';

import { getLink } from '../assembly/assembleRobot';
import { getFacing, listMechanisms } from '../capabilities';
import type { Controller, SimulationState } from '../simulationState';
import { createServo, setServoTarget } from './servo';

const FULL_TURN_RAD = 2 * Math.PI;
const ARM_SWING_AMPLITUDE_RAD = 0.22;
const DEFAULT_ARM_SWING_PERIOD_STEPS = 70;
/** Avoids a jump in the target at the first step. */
const START_RAMP_STEP_COUNT = 20;

function getStartRamp({ stepIndex }: SimulationState): number {
  return Math.min(1, stepIndex / START_RAMP_STEP_COUNT);
}

/** Holds every motor joint at rest and swings the shoulders. Later controllers override it. */
export function createRestPoseController(state: SimulationState): Controller {
  const [stepping] = listMechanisms(state.robot.skeleton, 'stepping');
  const periodSteps = stepping?.periodSteps ?? DEFAULT_ARM_SWING_PERIOD_STEPS;
  const joints = state.robot.links.flatMap((link) => {
    const { definition, isMirrored } = link.skeletonBody;
    if (definition.joint.type !== 'motor') {
      return [];
    }
    const amplitude = definition.joint.role === 'shoulder' ? ARM_SWING_AMPLITUDE_RAD : 0;
    return [{ servo: createServo(link), amplitude: isMirrored ? -amplitude : amplitude }];
  });
  let cycleCount = 0;

  return () => {
    cycleCount += state.legSpeedFactor / periodSteps;
    // The offset keeps the swing outboard of the rest angle, clear of the torso.
    const swing = Math.abs(state.throttle) * (1 + sin(FULL_TURN_RAD * cycleCount));
    for (const { servo, amplitude } of joints) {
      setServoTarget(state, servo, amplitude * swing);
    }
  };
}

export function createOscillationController(
  state: SimulationState,
  part: SkeletonPart,
  { body, amplitude, periodSteps, phase }: MechanismOf<'oscillation'>,
): Controller {
  const link = getLink(state.robot, part, body);
  const servo = createServo(link);
  const amplitudeRad = convertAngle(amplitude, link.skeletonBody.isMirrored);

  return () => {
    const wave = sin(FULL_TURN_RAD * (state.stepIndex / periodSteps + phase));
    setServoTarget(state, servo, getStartRamp(state) * amplitudeRad * wave);
  };
}

export function createPressureWaveController(
  state: SimulationState,
  part: SkeletonPart,
  { chains, periodSteps, amplitude, phaseLag }: MechanismOf<'pressureWave'>,
): Controller {
  const isLegs = part.slot === 'legs';
  const amplitudeRad = getFacing(part) * convertAngle(amplitude, false);
  const joints = chains.flatMap((chain) =>
    chain.bodies.map((bodyName, linkIndex) => ({
      servo: createServo(getLink(state.robot, part, bodyName)),
      phase: chain.phase - linkIndex * phaseLag,
    })),
  );
  let cycleCount = 0;

  return () => {
    // Legs reverse the wave to walk backwards.
    cycleCount += (isLegs ? Math.sign(state.throttle) * state.legSpeedFactor : 1) / periodSteps;
    const scale = amplitudeRad * (isLegs ? Math.abs(state.throttle) : getStartRamp(state));
    for (const { servo, phase } of joints) {
      setServoTarget(state, servo, scale * sin(FULL_TURN_RAD * (cycleCount + phase)));
    }
  };
}
