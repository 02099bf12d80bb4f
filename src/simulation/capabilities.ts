import { sumBy } from '@/domain/arrays';
import type { MechanismOf, MechanismType } from '@/domain/mechanisms';
import type { Skeleton, SkeletonPart } from '@/domain/skeleton';

/** The combined effect of the mechanisms that modify other parts. */
export type Capabilities = {
  thrustN: number;
  gearRatio: number;
  /** Multiplies the legs' motors and the upright spring. */
  torqueBoost: number;
  turbineGain: number;
  stepSensorLift: number;
  hasGapSensor: boolean;
  tiltLeadTimeS: number;
};

export function listMechanisms<Type extends MechanismType>(
  skeleton: Skeleton,
  type: Type,
): MechanismOf<Type>[] {
  return skeleton.parts
    .flatMap((part) => part.definition.mechanisms)
    .filter((mechanism): mechanism is MechanismOf<Type> => mechanism.type === type);
}

/** Returns 1 for a part whose mechanism acts to the right, and -1 for a flipped part. */
export function getFacing(part: SkeletonPart): number {
  return part.isFlipped ? -1 : 1;
}

function multiplyValues(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}

export function computeCapabilities(skeleton: Skeleton): Capabilities {
  const stepSensors = listMechanisms(skeleton, 'stepSensor');
  const tiltSensors = listMechanisms(skeleton, 'tiltSensor');
  return {
    thrustN: sumBy(skeleton.parts, (part) => part.definition.thrust),
    gearRatio: multiplyValues(listMechanisms(skeleton, 'gearbox').map(({ ratio }) => ratio)),
    torqueBoost: multiplyValues(
      listMechanisms(skeleton, 'torqueBoost').map(({ factor }) => factor),
    ),
    turbineGain: sumBy(listMechanisms(skeleton, 'turbine'), ({ gain }) => gain),
    stepSensorLift: Math.max(0, ...stepSensors.map(({ footLift }) => footLift)),
    hasGapSensor: listMechanisms(skeleton, 'gapSensor').length > 0,
    tiltLeadTimeS: Math.max(0, ...tiltSensors.map(({ leadTime }) => leadTime)),
  };
}
