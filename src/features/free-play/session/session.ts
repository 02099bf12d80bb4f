import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { buildRig, type Rig } from '@/domain/poses/rig';
import type { Point } from '@/domain/shapes';
import type { PartPlacement } from '@/domain/slots';
import { TIME_STEP_S, type Vector } from '@/physics';
import {
  computeCamera,
  type CameraTarget,
  type Framing,
  type Viewport,
} from '@/rendering/landscape/camera';
import {
  createImpactDetector,
  listStepPuffs,
  type Impact,
} from '@/rendering/landscape/effects/contactEvents';
import { PUFF_DURATION_S } from '@/rendering/landscape/effects/dust';
import { computeColliderBounds } from '@/rendering/poses/poseGeometry';
import { readPose } from '@/simulation/assembly/measureRobot';
import { createFreePlay, stepFreePlay, type FreePlay } from '@/simulation/free-play/freePlay';
import { readStepSample, type StepSample } from '@/simulation/stepSample';

import { findOverlappedItem, type SceneryItem } from '../scenery/sceneryItems';
import {
  INITIAL_SCENERY_STATE,
  canReact,
  startReaction,
  type SceneryState,
} from '../scenery/sceneryState';
import { readControlInput, type Press } from './controls';
import { createMotionCueDetector, type Cue } from './cues';
import { accumulateSteps } from './fixedTimestep';
import { computeFreePlayFraming, followDrag, followRobot } from './followCamera';
import { advanceDrivers, INITIAL_DRIVERS, interpolateFrames, type Frame } from './frame';

/** The touch that holds the robot. Its points are in window coordinates. */
type Drag = {
  readonly touchId: number;
  readonly viewport: Viewport;
  readonly startPoint: Point;
  point: Point;
  /** True until the touch has moved. */
  isTap: boolean;
};

/** One visit to free play: the simulation, the input and the picture. It lives on the JS thread. */
export type FreePlaySession = {
  readonly freePlay: FreePlay;
  readonly rig: Rig;
  readonly framing: Framing;
  readonly detectImpact: (sample: StepSample, stepIndex: number) => Impact | null;
  readonly detectMotionCues: (impact: Impact | null) => Cue[];
  presses: readonly Press[];
  drag: Drag | null;
  scenery: SceneryState;
  overlappedItem: SceneryItem | undefined;
  previousFrame: Frame;
  frame: Frame;
  /** The fraction of a step that has elapsed since `frame`. */
  stepRemainder: number;
  readonly pendingCues: Cue[];
};

export function createSession(parts: readonly PartPlacement[]): FreePlaySession {
  const freePlay = createFreePlay(parts);
  const rig = buildRig(freePlay.state.robot.skeleton);
  const pose = readPose(freePlay.state.robot);
  const framing = computeFreePlayFraming(computeColliderBounds(rig, pose));
  const frame: Frame = {
    timeS: 0,
    pose,
    camera: framing.startTarget,
    drivers: INITIAL_DRIVERS,
    dustPuffs: [],
    lastBounce: null,
    scenery: INITIAL_SCENERY_STATE,
  };
  return {
    freePlay,
    rig,
    framing,
    detectImpact: createImpactDetector(),
    detectMotionCues: createMotionCueDetector(freePlay),
    presses: [],
    drag: null,
    scenery: INITIAL_SCENERY_STATE,
    overlappedItem: undefined,
    previousFrame: frame,
    frame,
    stepRemainder: 0,
    pendingCues: [],
  };
}

/** Converts a window point to scene coordinates: centimeters, y down. */
export function getScenePoint(
  { framing, frame }: FreePlaySession,
  viewport: Viewport,
  [x, y]: Point,
): Point {
  const { transform } = computeCamera(framing, frame.camera, viewport);
  return [(x - transform.x) / transform.scale, (y - transform.y) / transform.scale];
}

/** Converts scene coordinates to the simulation's: meters, y up. */
export function convertToWorld([x, y]: Point): Vector {
  return { x: x / CENTIMETERS_PER_METER, y: -y / CENTIMETERS_PER_METER };
}

export function triggerReaction(session: FreePlaySession, item: SceneryItem): void {
  const { scenery, frame } = session;
  if (canReact(scenery, item, frame.timeS)) {
    session.scenery = startReaction(scenery, item, frame.timeS);
    session.pendingCues.push(item.kind);
  }
}

function updateOverlappedItem(session: FreePlaySession): void {
  const { state, standingHeightM } = session.freePlay;
  const item = findOverlappedItem(state.centerOfMass, standingHeightM);
  if (item && item !== session.overlappedItem) {
    triggerReaction(session, item);
  }
  session.overlappedItem = item;
}

function advanceCamera({ frame, framing, drag, freePlay }: FreePlaySession): CameraTarget {
  if (drag === null) {
    return followRobot(frame.camera, framing, freePlay);
  }
  const { left, right } = drag.viewport.stage;
  const stagePosition = (2 * (drag.point[0] - left)) / (right - left) - 1;
  return drag.isTap ? frame.camera : followDrag(frame.camera, framing, stagePosition);
}

function stepSession(session: FreePlaySession): void {
  const { freePlay, frame, drag } = session;
  const { state, grab } = freePlay;
  if (drag && grab) {
    grab.target = convertToWorld(getScenePoint(session, drag.viewport, drag.point));
  }
  stepFreePlay(freePlay, readControlInput(session.presses, state.stepIndex));

  const timeS = state.stepIndex * TIME_STEP_S;
  const pose = readPose(state.robot);
  const sample = readStepSample(state);
  const impact = session.detectImpact(sample, state.stepIndex);
  session.pendingCues.push(...session.detectMotionCues(impact));
  updateOverlappedItem(session);

  session.previousFrame = frame;
  session.frame = {
    timeS,
    pose,
    camera: advanceCamera(session),
    drivers: advanceDrivers(frame.drivers, freePlay, pose),
    dustPuffs: [
      ...frame.dustPuffs.filter((puff) => timeS - puff.timeS < PUFF_DURATION_S),
      ...listStepPuffs(state.robot.skeleton, sample, state.stepIndex, impact),
    ],
    lastBounce: freePlay.lastBounce,
    scenery: session.scenery,
  };
}

/** Runs the steps that `elapsedMs` makes due. Returns the frame to draw and the cues to play. */
export function advanceSession(
  session: FreePlaySession,
  elapsedMs: number,
): { frame: Frame; cues: Cue[] } {
  const { stepCount, remainder } = accumulateSteps(session.stepRemainder, elapsedMs);
  session.stepRemainder = remainder;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    stepSession(session);
  }
  return {
    frame: interpolateFrames(session.rig, session.previousFrame, session.frame, remainder),
    cues: session.pendingCues.splice(0),
  };
}
