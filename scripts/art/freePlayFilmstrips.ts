// Usage: npm run inspect:free-play -- [--scale 0.5] [--output path] [strip]...
// Writes one row of free play frames for each strip.
import { parseArgs } from 'node:util';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { Point } from '@/domain/shapes';
import { drawFreePlay } from '@/features/free-play/scene/drawFreePlay';
import { recordFreePlayScene } from '@/features/free-play/scene/freePlayScene';
import {
  handleSceneTouch,
  pressControl,
  releaseControl,
  setConditions,
  tapRobot,
  type TrackedTouch,
} from '@/features/free-play/session/input';
import {
  advanceSession,
  createSession,
  type FreePlaySession,
} from '@/features/free-play/session/session';
import { STEPS_PER_SECOND } from '@/physics';
import type { Graphics } from '@/rendering/graphics';
import { DEFAULT_CONDITIONS, type Conditions } from '@/simulation/free-play/conditions';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

/** The part of a 390 by 844 point phone that is above the controls. */
const VIEWPORT = { width: 390, height: 710, stage: { left: 0, top: 119, right: 390, bottom: 710 } };
const FRAME_COUNT = 9;

type Strip = {
  build: keyof typeof SAMPLE_BUILDS;
  conditions?: Conditions;
  firstStepIndex: number;
  intervalSteps: number;
  /** The input at each step index. */
  actions: Record<number, (session: FreePlaySession) => void>;
};

function createTouchAction(phase: TrackedTouch['phase'], point: Point) {
  return (session: FreePlaySession) => handleSceneTouch(session, VIEWPORT, { phase, id: 0, point });
}

const STRIPS: Record<string, Strip> = {
  throw: {
    build: 'walker',
    firstStepIndex: 20,
    intervalSteps: 21,
    actions: {
      0: createTouchAction('down', [240, 520]),
      1: createTouchAction('move', [290, 440]),
      24: createTouchAction('move', [150, 300]),
      30: createTouchAction('up', [150, 300]),
      150: tapRobot,
    },
  },
  trampoline: {
    build: 'wheeled',
    firstStepIndex: 200,
    intervalSteps: 8,
    actions: {
      0: (session) => pressControl(session, 'right', 'hold'),
      75: (session) => releaseControl(session, 'right'),
    },
  },
  fan: {
    build: 'tracked',
    conditions: { gravityId: 'heavy', windId: 'calm' },
    firstStepIndex: 90,
    intervalSteps: 110,
    actions: { 0: (session) => pressControl(session, 'left', 'hold') },
  },
  moon: {
    build: 'hopper',
    conditions: { gravityId: 'moon', windId: 'calm' },
    firstStepIndex: 30,
    intervalSteps: 90,
    actions: {
      30: (session) => pressControl(session, 'lift', 'timed'),
      120: (session) => pressControl(session, 'right', 'hold'),
    },
  },
  scenery: {
    build: 'tentacled',
    conditions: { gravityId: 'earth', windId: 'left' },
    firstStepIndex: 10,
    intervalSteps: 20,
    actions: {
      0: createTouchAction('down', [170, 330]),
      1: createTouchAction('down', [380, 400]),
      2: createTouchAction('down', [370, 460]),
      3: createTouchAction('down', [95, 562]),
    },
  },
};

function createRow(
  graphics: Graphics,
  name: string,
  strip: Strip,
  colorScheme: number,
  scale: number,
): GridCell[] {
  const { build, conditions = DEFAULT_CONDITIONS, firstStepIndex, intervalSteps, actions } = strip;
  const session = createSession(SAMPLE_BUILDS[build]);
  const scene = recordFreePlayScene(graphics, session, {
    colorScheme,
    conditions,
    isMotionReduced: false,
  });
  setConditions(session, conditions);
  let stepIndex = 0;

  return Array.from({ length: FRAME_COUNT }, (_, frameIndex) => {
    for (; stepIndex < firstStepIndex + frameIndex * intervalSteps; stepIndex++) {
      actions[stepIndex]?.(session);
      advanceSession(session, 1000 / STEPS_PER_SECOND);
    }
    const { frame } = session;
    return {
      label: `${name} ${frame.timeS.toFixed(2)} s`,
      drawContent: (canvas) => {
        canvas.scale(scale, scale);
        drawFreePlay(canvas, scene, frame, VIEWPORT);
      },
    };
  });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scale: { type: 'string', default: '0.55' },
      output: { type: 'string', default: 'screenshots/filmstrips/free-play.png' },
    },
  });
  const scale = Number(values.scale);
  const graphics = await loadHeadlessGraphics();
  const names = positionals.length > 0 ? positionals : Object.keys(STRIPS);
  const cells = names.flatMap((name, index) => {
    const strip = STRIPS[name];
    if (strip === undefined) {
      throw new RangeError(`strip "${name}" is not among ${Object.keys(STRIPS).join()}`);
    }
    return createRow(graphics, name, strip, index, scale);
  });
  writeGridImage(graphics, values.output, cells, {
    columnCount: FRAME_COUNT,
    cellWidthPx: Math.round(VIEWPORT.width * scale),
    cellHeightPx: Math.round(VIEWPORT.height * scale),
  });
}

void main();
