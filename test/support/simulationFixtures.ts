import { getItem } from '@/domain/arrays';
import type { PartDef } from '@/domain/partDef';
import { MATCHING_SLOTS, type PartPlacement } from '@/domain/slots';
import { readPose } from '@/simulation/assembly/measureRobot';
import { ARENAS } from '@/simulation/environment/arenas';
import type { Environment } from '@/simulation/environment/environment';
import { TEST_CONTROL_INPUT } from '@/simulation/runArenaTest';
import { createSimulation, stepSimulation } from '@/simulation/simulation';
import type { ControlInput, SimulationState } from '@/simulation/simulationState';
import { readStepSample, type StepSample } from '@/simulation/stepSample';

export const STANDING_INPUT: ControlInput = { direction: 0, isLifting: false };
export const WINDLESS_ENVIRONMENT: Environment = { ...ARENAS.flat.environment, windSpeedMps: 0 };

type RecordingOptions = {
  stepCount: number;
  environment?: Environment;
  getInput?: (stepIndex: number) => ControlInput;
  /** Runs before each step, to apply an external force or impulse. */
  applyDisturbance?: (state: SimulationState) => void;
};

/** Simulates `parts`, by default driving forwards on windless flat ground. */
export function recordSimulation(parts: readonly PartPlacement[], options: RecordingOptions) {
  const { stepCount, environment = WINDLESS_ENVIRONMENT, getInput, applyDisturbance } = options;
  const simulation = createSimulation(parts, environment);
  const samples: StepSample[] = [];
  const frames: number[][] = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    applyDisturbance?.(simulation.state);
    stepSimulation(simulation, getInput?.(stepIndex) ?? TEST_CONTROL_INPUT);
    samples.push(readStepSample(simulation.state));
    frames.push(readPose(simulation.state.robot));
  }
  return { samples, frames, lastSample: getItem(samples, stepCount - 1) };
}

/** Empties the first socket that fits `part`. */
export function clearSocket(parts: readonly PartPlacement[], part: PartDef): PartPlacement[] {
  return parts.filter(({ slot }) => slot !== MATCHING_SLOTS[part.slot][0]);
}

/** Puts `part` in the first socket that fits it. */
export function fillSocket(parts: readonly PartPlacement[], part: PartDef): PartPlacement[] {
  const slot = MATCHING_SLOTS[part.slot][0];
  return [...clearSocket(parts, part), { partId: part.id, slot, flipped: false }];
}
