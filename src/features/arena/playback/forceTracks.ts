import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { clampValue, type ContactForce } from '@/physics';
import type { ArenaRun } from '@/simulation/runArenaTest';
import type { StepSample } from '@/simulation/stepSample';
import type { Task } from '@/simulation/task';

import { createStepTrack, type Track } from './tracks';

export const FORCE_TYPES = ['weight', 'lift', 'wind', 'ground'] as const;
export type ForceType = (typeof FORCE_TYPES)[number];

/** Scene axes: x points right and y points down. */
export type VectorTrack = { x: Track; y: Track };

/** Positions are in centimeters and forces in newtons. */
export type ForceTracks = {
  centerOfMass: VectorTrack;
  weightN: number;
  /** Upward and forward thrust. */
  lift: VectorTrack;
  wind: VectorTrack;
  /** One entry for each body that touches the ground during the run. */
  contacts: { point: VectorTrack; force: VectorTrack }[];
};

/** Half of the triangular window. It spreads an impact, which lasts one step, over 1/6 s. */
const SMOOTHING_RADIUS = 5;
const ZERO_FORCE: ContactForce = { forceX: 0, forceY: 0, pointX: 0, pointY: 0 };

/**
 * Returns the weighted mean of the forces around `stepIndex`. The point's window is one step wider,
 * so that an interpolated force never starts from a step that has no point.
 */
function averageForces(forces: readonly ContactForce[], stepIndex: number): ContactForce {
  const sum = { ...ZERO_FORCE };
  let totalPointWeight = Number.EPSILON;
  for (let offset = -SMOOTHING_RADIUS; offset <= SMOOTHING_RADIUS; offset++) {
    const force = getItem(forces, clampValue(stepIndex + offset, 0, forces.length - 1));
    const proximity = SMOOTHING_RADIUS - Math.abs(offset);
    const forceWeight = proximity / SMOOTHING_RADIUS ** 2;
    const pointWeight = (proximity + 1) * Math.hypot(force.forceX, force.forceY);
    sum.forceX += forceWeight * force.forceX;
    sum.forceY += forceWeight * force.forceY;
    sum.pointX += pointWeight * force.pointX;
    sum.pointY += pointWeight * force.pointY;
    totalPointWeight += pointWeight;
  }
  return { ...sum, pointX: sum.pointX / totalPointWeight, pointY: sum.pointY / totalPointWeight };
}

function* smoothForces(forces: readonly ContactForce[]): Task<ContactForce[]> {
  const smoothedForces: ContactForce[] = [];
  while (smoothedForces.length < forces.length) {
    smoothedForces.push(averageForces(forces, smoothedForces.length));
    yield;
  }
  return smoothedForces;
}

function createForceTrack(forces: readonly ContactForce[]): VectorTrack {
  return {
    x: createStepTrack(forces.map(({ forceX }) => forceX)),
    y: createStepTrack(forces.map(({ forceY }) => -forceY)),
  };
}

function createPointTrack(points: readonly { x: number; y: number }[]): VectorTrack {
  return {
    x: createStepTrack(points.map(({ x }) => x * CENTIMETERS_PER_METER)),
    y: createStepTrack(points.map(({ y }) => -y * CENTIMETERS_PER_METER)),
  };
}

function* createContactTracks(samples: readonly StepSample[]): Task<ForceTracks['contacts']> {
  const tracks: ForceTracks['contacts'] = [];
  const contacts = samples.flatMap((sample) => sample.contacts);
  for (const bodyIndex of new Set(contacts.map((contact) => contact.bodyIndex))) {
    const forces = yield* smoothForces(
      samples.map(
        (sample) =>
          sample.contacts.find((contact) => contact.bodyIndex === bodyIndex) ?? ZERO_FORCE,
      ),
    );
    tracks.push({
      point: createPointTrack(forces.map(({ pointX, pointY }) => ({ x: pointX, y: pointY }))),
      force: createForceTrack(forces),
    });
  }
  return tracks;
}

export function* createForceTracksTask({ samples, weightN }: ArenaRun): Task<ForceTracks> {
  const liftForces = yield* smoothForces(
    samples.map(({ forces }) => ({
      ...ZERO_FORCE,
      forceX: forces.forwardThrustN,
      forceY: forces.thrustN,
    })),
  );
  const windForces = yield* smoothForces(
    samples.map(({ forces }) => ({
      ...ZERO_FORCE,
      forceX: forces.airForceX,
      forceY: forces.airForceY,
    })),
  );
  return {
    centerOfMass: createPointTrack(samples.map((sample) => sample.centerOfMass)),
    weightN,
    lift: createForceTrack(liftForces),
    wind: createForceTrack(windForces),
    contacts: yield* createContactTracks(samples),
  };
}
