import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { SCENERY_ITEMS, findTouchedItem } from '@/features/free-play/scenery/sceneryItems';
import { readControlInput } from '@/features/free-play/session/controls';
import { MAX_STEPS_PER_FRAME } from '@/features/free-play/session/fixedTimestep';
import { cancelInput, pressControl, releaseControl } from '@/features/free-play/session/input';
import {
  advanceSession,
  createSession,
  type FreePlaySession,
} from '@/features/free-play/session/session';

import { dropRobot, toppleRobot } from '../../simulation/free-play/playgroundFixtures';
import {
  CLOUD_POINT,
  getWindowPoint,
  ROBOT_POINT,
  runSession,
  sendTouch,
  VIEWPORT,
} from './sessionFixtures';

function createWalkerSession(): FreePlaySession {
  return createSession(SAMPLE_BUILDS.walker);
}

function getInput({ presses, freePlay }: FreePlaySession) {
  return readControlInput(presses, freePlay.state.stepIndex);
}

function getRobotWindowPoint(session: FreePlaySession) {
  const { x, y } = session.freePlay.state.centerOfMass;
  return getWindowPoint(session, [100 * x, -100 * y]);
}

describe('the fixed time step', () => {
  function walkAtFrameRate(framesPerSecond: number) {
    const session = createWalkerSession();
    pressControl(session, 'right', 'hold');
    // Half a step keeps rounding from deciding whether the last step is due.
    advanceSession(session, 8);
    for (let frameIndex = 0; frameIndex < 3 * framesPerSecond; frameIndex++) {
      advanceSession(session, 1000 / framesPerSecond);
    }
    return session.frame;
  }

  test.each([20, 30, 90, 120])('gives the same state at %d as at 60 frames a second', (rate) => {
    expect(walkAtFrameRate(rate)).toEqual(walkAtFrameRate(60));
  });

  test('drops the time that it cannot catch up after a stall', () => {
    const session = createWalkerSession();

    advanceSession(session, 5000);
    advanceSession(session, 0);

    expect(session.freePlay.state.stepIndex).toBe(MAX_STEPS_PER_FRAME);
  });

  test('returns a new pose in a frame between two steps', () => {
    const session = createWalkerSession();
    pressControl(session, 'right', 'hold');
    runSession(session, 1000);
    const { frame } = advanceSession(session, 4);

    expect(advanceSession(session, 4).frame.pose).not.toEqual(frame.pose);
  });

  test('never changes a frame that it has returned', () => {
    const session = createWalkerSession();
    pressControl(session, 'right', 'hold');
    runSession(session, 1500);
    const { frame } = advanceSession(session, 20);
    const serializedFrame = JSON.stringify(frame);

    sendTouch(session, 'down', CLOUD_POINT);
    runSession(session, 1500);

    expect(JSON.stringify(frame)).toBe(serializedFrame);
  });
});

describe('the controls', () => {
  test('follow the direction that was pressed last', () => {
    const session = createWalkerSession();

    pressControl(session, 'right', 'hold');
    pressControl(session, 'left', 'hold');

    expect(getInput(session).direction).toBe(-1);
  });

  test('return to the direction that is still held', () => {
    const session = createWalkerSession();
    pressControl(session, 'right', 'hold');
    pressControl(session, 'left', 'hold');
    runSession(session, 500);

    releaseControl(session, 'left');

    expect(getInput(session).direction).toBe(1);
  });

  test('jump on a tap that is shorter than a frame', () => {
    const session = createWalkerSession();

    pressControl(session, 'lift', 'hold');
    releaseControl(session, 'lift');

    expect(runSession(session, 1000)).toContain('hop');
  });

  test('end a timed press after 2 s', () => {
    const session = createWalkerSession();
    pressControl(session, 'left', 'timed');
    runSession(session, 1900);
    expect(getInput(session).direction).toBe(-1);

    runSession(session, 200);

    expect(getInput(session).direction).toBe(0);
  });
});

describe('a drag', () => {
  test('keeps the robot under the finger', () => {
    const session = createWalkerSession();
    sendTouch(session, 'down', getRobotWindowPoint(session));

    sendTouch(session, 'move', [120, 250]);
    runSession(session, 2000);

    const [x, y] = getRobotWindowPoint(session);
    expect(Math.hypot(x - 120, y - 250)).toBeLessThan(8);
  });

  test('scrolls the playground at the edge of the window', () => {
    const session = createWalkerSession();
    sendTouch(session, 'down', ROBOT_POINT);

    sendTouch(session, 'move', [380, 350]);
    runSession(session, 1500);

    expect(session.freePlay.state.centerOfMass.x).toBeGreaterThan(5);
  });

  test('continues while another finger touches the robot', () => {
    const session = createWalkerSession();
    sendTouch(session, 'down', ROBOT_POINT, 0);

    sendTouch(session, 'down', ROBOT_POINT, 1);
    sendTouch(session, 'up', ROBOT_POINT, 1);

    expect(session.freePlay.grab).not.toBeNull();
  });

  test('ends when the input is cancelled', () => {
    const session = createWalkerSession();
    sendTouch(session, 'down', ROBOT_POINT);

    cancelInput(session);

    expect(session.freePlay.grab).toBeNull();
  });
});

test('the camera keeps a thrown robot inside the window', () => {
  const session = createWalkerSession();
  sendTouch(session, 'down', ROBOT_POINT);
  sendTouch(session, 'move', [380, 250]);
  runSession(session, 150);

  sendTouch(session, 'up', [380, 250]);
  const points = Array.from({ length: 50 }, () => {
    runSession(session, 50);
    return getRobotWindowPoint(session);
  });

  const { right, bottom } = VIEWPORT.stage;
  expect(session.freePlay.state.centerOfMass.x).toBeGreaterThan(4);
  expect(points.filter(([x, y]) => x < 0 || x > right || y < 0 || y > bottom)).toEqual([]);
});

test('a slow tap on the robot tosses it', () => {
  const session = createWalkerSession();
  sendTouch(session, 'down', ROBOT_POINT);
  runSession(session, 2000);

  sendTouch(session, 'up', ROBOT_POINT);
  runSession(session, 400);

  const { state, standingHeightM } = session.freePlay;
  expect(state.centerOfMass.y).toBeGreaterThan(standingHeightM + 0.7);
});

test('one tap on a fallen robot stands it up', () => {
  const session = createWalkerSession();
  toppleRobot(dropRobot(session.freePlay, 6.5));
  runSession(session, 1500);
  expect(session.freePlay.state.hasLostBalance).toBe(true);

  sendTouch(session, 'down', getRobotWindowPoint(session));
  sendTouch(session, 'up', getRobotWindowPoint(session));
  runSession(session, 1500);

  expect(session.freePlay.state.hasLostBalance).toBe(false);
});

test('walking alternates the two footstep cues', () => {
  const session = createWalkerSession();

  pressControl(session, 'right', 'hold');
  const footsteps = runSession(session, 2000).filter((cue) => cue.startsWith('step'));

  expect(footsteps.slice(0, 2)).toEqual(['stepLeft', 'stepRight']);
});

describe('the scenery', () => {
  test('has no item that another one covers', () => {
    const heightsCm = [10, 35, 60, 180];

    const coveredItems = SCENERY_ITEMS.filter(
      (item) =>
        !heightsCm.some((heightCm) => findTouchedItem([item.x, item.y - heightCm]) === item),
    );

    expect(coveredItems).toEqual([]);
  });

  test('reacts to a touch', () => {
    const session = createWalkerSession();

    sendTouch(session, 'down', CLOUD_POINT);

    expect(runSession(session, 50)).toEqual(['cloud']);
  });

  test('does not restart a reaction that is under way', () => {
    const session = createWalkerSession();
    sendTouch(session, 'down', CLOUD_POINT);
    runSession(session, 500);
    const { reactionTimesS } = session.scenery;

    sendTouch(session, 'down', CLOUD_POINT);

    expect(session.scenery.reactionTimesS).toEqual(reactionTimesS);
  });

  test('reacts once to a robot that passes through it', () => {
    const session = createWalkerSession();

    pressControl(session, 'right', 'hold');

    expect(runSession(session, 3500).filter((cue) => cue === 'flower')).toHaveLength(1);
  });
});
