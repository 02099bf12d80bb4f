import type { Mechanism } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';

import type { Controller, SimulationState } from '../simulationState';
import { createBodyDragController, createWindSurfaceController } from './aerodynamics';
import { performLeaping } from './leaping';
import type { LegMotion } from './legJump';
import {
  createOscillationController,
  createPressureWaveController,
  createRestPoseController,
} from './periodicMotion';
import { performSpringHopping } from './springHop';
import { performStepping } from './stepping';
import { createForwardThrustController, createLiftController } from './thrust';
import { createUprightSpringController } from './uprightSpring';
import { createWheelController } from './wheels';

function createMotionController(motion: LegMotion): Controller {
  return () => {
    motion.next();
  };
}

/** Returns undefined for a mechanism that a whole-robot controller or `Capabilities` covers. */
function createMechanismController(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: Mechanism,
): Controller | undefined {
  switch (mechanism.type) {
    case 'stepping':
      return createMotionController(performStepping(state, part, mechanism));
    case 'leaping':
      return createMotionController(performLeaping(state, part, mechanism));
    case 'springHop':
      return createMotionController(performSpringHopping(state, part, mechanism));
    case 'pressureWave':
      return createPressureWaveController(state, part, mechanism);
    case 'oscillation':
      return createOscillationController(state, part, mechanism);
    case 'forwardThrust':
      return createForwardThrustController(state, part, mechanism);
    case 'windSurface':
      return createWindSurfaceController(state, part, mechanism);
    default:
      return undefined;
  }
}

/** Returns the robot's controllers in the order in which they run. */
export function createControllers(state: SimulationState): Controller[] {
  const mechanismControllers = state.robot.skeleton.parts.flatMap((part) =>
    part.definition.mechanisms.flatMap(
      (mechanism) => createMechanismController(state, part, mechanism) ?? [],
    ),
  );
  return [
    createRestPoseController(state),
    ...mechanismControllers,
    createWheelController(state),
    createUprightSpringController(state),
    createLiftController(state),
    createBodyDragController(state),
  ];
}
