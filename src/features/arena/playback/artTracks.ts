import { getItem } from '@/domain/arrays';
import type { Skeleton } from '@/domain/skeleton';
import { TIME_STEP_S } from '@/physics';
import { approachLevel, computeDownwashLevel, computeTravelM } from '@/rendering/robot/artDrivers';
import { ARENAS } from '@/simulation/environment/arenas';
import type { ArenaRun } from '@/simulation/runArenaTest';

// Each function returns one value for each step of a run.

function limitSlewRate(targetLevels: readonly number[]): number[] {
  let level = 0;
  return targetLevels.map((targetLevel) => {
    level = approachLevel(level, targetLevel);
    return level;
  });
}

export function listDownwashLevels(skeleton: Skeleton, { samples, weightN }: ArenaRun): number[] {
  return limitSlewRate(
    samples.map(({ forces }) => computeDownwashLevel(skeleton, forces.thrustN, weightN)),
  );
}

/** From 0 to 1, for upward or forward thrust. */
export function listThrustLevels(
  { samples }: ArenaRun,
  downwashLevels: readonly number[],
): number[] {
  return limitSlewRate(
    samples.map(({ forces }, index) =>
      forces.forwardThrustN === 0 ? getItem(downwashLevels, index) : 1,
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

export function listTravelDistancesM(skeleton: Skeleton, { frames }: ArenaRun): number[] {
  return frames.map((frame) => computeTravelM(skeleton, frame));
}
