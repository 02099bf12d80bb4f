import { getItem } from '@/domain/arrays';
import { listSupportPoints } from '@/domain/colliders';
import type { Skeleton } from '@/domain/skeleton';
import { TIME_STEP_S } from '@/physics';
import { getBodyTransform } from '@/rendering/poses/pose';
import { ARENAS } from '@/simulation/environment/arenas';
import type { ArenaRun } from '@/simulation/runArenaTest';

// Each function returns one value for each step of a run.

/** A level takes at least 1/6 s to go from 0 to 1, or back. */
const MAX_LEVEL_CHANGE_PER_STEP = 0.1;

function limitSlewRate(targetLevels: readonly number[]): number[] {
  let level = 0;
  return targetLevels.map((targetLevel) => {
    level = Math.max(
      level - MAX_LEVEL_CHANGE_PER_STEP,
      Math.min(level + MAX_LEVEL_CHANGE_PER_STEP, targetLevel),
    );
    return level;
  });
}

/** From 0 to 1 (thrust equals weight). Balloons lift without moving air, so they give 0. */
export function listDownwashLevels(skeleton: Skeleton, { samples, weightN }: ArenaRun): number[] {
  const isPowered = skeleton.parts.some((part) => part.definition.gait === 'fly');
  return limitSlewRate(
    samples.map(({ forces }) => (isPowered ? Math.min(1, forces.thrust / weightN) : 0)),
  );
}

/** From 0 to 1, for upward or forward thrust. */
export function listThrustLevels(
  { samples }: ArenaRun,
  downwashLevels: readonly number[],
): number[] {
  return limitSlewRate(
    samples.map(({ forces }, index) =>
      forces.forwardThrust === 0 ? getItem(downwashLevels, index) : 1,
    ),
  );
}

export function listTippedLevels({ samples }: ArenaRun): number[] {
  return limitSlewRate(samples.map((sample) => Number(sample.isTippedOver)));
}

/** Meters of air that gusts have added to the mean wind. */
export function listGustOffsetsM({ samples, arenaId }: ArenaRun): number[] {
  const meanSpeedMps = ARENAS[arenaId].environment.windSpeedMps;
  let offsetM = 0;
  return samples.map(({ windSpeedMps }) => {
    offsetM += (windSpeedMps - meanSpeedMps) * TIME_STEP_S;
    return offsetM;
  });
}

/** Follows a wheel's rim where there is one, so that treads keep turning while they slip. */
export function listTravelDistancesM(skeleton: Skeleton, { frames, samples }: ArenaRun): number[] {
  const wheelIndex = skeleton.bodies.findIndex((body) => body.definition.joint.type === 'wheel');
  const wheel = skeleton.bodies[wheelIndex];
  if (wheel === undefined) {
    return samples.map((sample) => sample.torsoX);
  }
  const radiusM = Math.max(
    ...wheel.colliders.flatMap(listSupportPoints).map((point) => point.radiusM),
  );
  return frames.map((frame) => {
    const angleRad =
      getBodyTransform(frame, wheelIndex).angle - getBodyTransform(frame, wheel.parentIndex).angle;
    return (wheel.restAngleRad - angleRad) * radiusM;
  });
}
