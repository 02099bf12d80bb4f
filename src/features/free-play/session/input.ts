import type { Point } from '@/domain/shapes';
import { expandBounds } from '@/rendering/bounds';
import type { Viewport } from '@/rendering/landscape/camera';
import { computeColliderBounds } from '@/rendering/poses/poseGeometry';
import { grabRobot, releaseRobot, standRobotUp, tossRobot } from '@/simulation/free-play/commands';
import type { Conditions } from '@/simulation/free-play/conditions';
import { hasFallen } from '@/simulation/free-play/freePlay';

import { findTouchedItem } from '../scenery/sceneryItems';
import { addSparkle } from '../scenery/sceneryState';
import { addPress, releasePress, type ControlId, type PressType } from './controls';
import { convertToWorld, getScenePoint, triggerReaction, type FreePlaySession } from './session';

/** `point` is in window coordinates. */
export type TrackedTouch = { phase: 'down' | 'move' | 'up' | 'cancel'; id: number; point: Point };

const ROBOT_TOUCH_MARGIN_CM = 14;
/** Points that a finger may slide during a tap. */
const MAX_TAP_DISTANCE = 14;

export function setConditions(session: FreePlaySession, conditions: Conditions): void {
  session.freePlay.conditions = conditions;
}

function requestStandUp(session: FreePlaySession): void {
  standRobotUp(session.freePlay);
  session.pendingCues.push('standUp');
}

/** A `direction` of 0 is straight up. */
export function requestToss(session: FreePlaySession, direction: number): void {
  tossRobot(session.freePlay, direction);
  session.pendingCues.push('toss');
}

/** Stands a robot up if it has lost its balance, and tosses it otherwise. */
export function tapRobot(session: FreePlaySession): void {
  if (session.freePlay.state.hasLostBalance) {
    requestStandUp(session);
  } else {
    requestToss(session, 0);
  }
}

/** While the robot is down, the lift control stands it up instead. */
export function pressControl(
  session: FreePlaySession,
  controlId: ControlId,
  type: PressType,
): void {
  const { freePlay, presses } = session;
  if (controlId === 'lift' && hasFallen(freePlay)) {
    requestStandUp(session);
  } else {
    session.presses = addPress(presses, controlId, type, freePlay.state.stepIndex);
  }
}

export function releaseControl(session: FreePlaySession, controlId: ControlId): void {
  session.presses = releasePress(session.presses, controlId);
}

function isOnRobot({ rig, frame }: FreePlaySession, [x, y]: Point): boolean {
  const bounds = expandBounds(computeColliderBounds(rig, frame.pose), ROBOT_TOUCH_MARGIN_CM);
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

function startTouch(
  session: FreePlaySession,
  viewport: Viewport,
  { id, point }: TrackedTouch,
): void {
  const scenePoint = getScenePoint(session, viewport, point);
  if (session.drag === null && isOnRobot(session, scenePoint)) {
    session.drag = { touchId: id, viewport, startPoint: point, point, isTap: true };
    grabRobot(session.freePlay, convertToWorld(scenePoint));
    session.pendingCues.push('pickUp');
    return;
  }
  session.scenery = addSparkle(session.scenery, scenePoint, session.frame.timeS);
  const item = findTouchedItem(scenePoint);
  if (item) {
    triggerReaction(session, item);
  } else {
    session.pendingCues.push('sparkle');
  }
}

function endDrag(session: FreePlaySession, isCancelled: boolean): void {
  if (session.drag === null) {
    return;
  }
  const { isTap } = session.drag;
  session.drag = null;
  const release = releaseRobot(session.freePlay);
  if (isCancelled) {
    return;
  }
  if (isTap) {
    tapRobot(session);
  } else if (release === 'thrown') {
    session.pendingCues.push('throw');
  }
}

/** One touch at a time holds the robot. Any others reach the scenery. */
export function handleSceneTouch(
  session: FreePlaySession,
  viewport: Viewport,
  touch: TrackedTouch,
): void {
  const { drag } = session;
  const { phase, id, point } = touch;
  if (phase === 'down') {
    startTouch(session, viewport, touch);
  } else if (drag?.touchId === id && phase === 'move') {
    const distance = Math.hypot(point[0] - drag.startPoint[0], point[1] - drag.startPoint[1]);
    drag.point = point;
    drag.isTap &&= distance <= MAX_TAP_DISTANCE;
  } else if (drag?.touchId === id) {
    endDrag(session, phase === 'cancel');
  }
}

/** Call it on a pause, because a touch that ends during one may never be reported. */
export function cancelInput(session: FreePlaySession): void {
  session.presses = [];
  endDrag(session, true);
}
