import type { LandscapeShape } from '../palette';
import {
  addShade,
  addSway,
  createEllipse,
  createPath,
  createStroke,
  placeShapes,
} from './primitives';

const HOOP_ASPECT_RATIO = 0.26;

/** A party balloon whose string is tied at the origin. */
function createBalloon(color: 'coral' | 'blue' | 'mint', angleDeg: number): LandscapeShape {
  const shapes = [
    createStroke('M0 0Q2-12 0-24', 'white', 1),
    createPath('M0-27L3-22H-3Z', `${color}Shade`),
    addShade(createEllipse([0, -39], [11.5, 14], color), 3),
    { ...createStroke('M3-48Q7-46 7.5-41', 'white', 2), opacity: 0.7 },
  ];
  return { type: 'group', rotate: angleDeg, shapes };
}

const BALLOON_BUNCH = addSway(
  [createBalloon('blue', -20), createBalloon('mint', 36), createBalloon('coral', 8)],
  7,
);

/** A hoop that hangs from balloons, in two halves between which a robot is drawn. */
export function createHoop(x: number, y: number, radiusCm: number) {
  const formatArc = (sweepFlag: 0 | 1) =>
    `M0 ${-radiusCm}A${radiusCm * HOOP_ASPECT_RATIO} ${radiusCm} 0 0 ${sweepFlag} 0 ${radiusCm}`;
  const stripes: LandscapeShape = { ...createStroke(formatArc(1), 'white', 7), dash: [9, 22] };
  return {
    farHalf: placeShapes(
      [placeShapes([BALLOON_BUNCH], 0, -radiusCm), createStroke(formatArc(0), 'yellowShade', 7)],
      x,
      y,
    ),
    nearHalf: placeShapes([createStroke(formatArc(1), 'yellow', 7), stripes], x, y),
  };
}
