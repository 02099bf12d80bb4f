import { partDefSchema } from './partDef';

/** The dashed outline that carries the other parts while a robot has no torso. */
export const PLACEHOLDER_TORSO = partDefSchema.parse({
  id: 'placeholder',
  slot: 'torso',
  category: 'decor',
  mass: 3,
  thrust: 0,
  gait: 'none',
  manualText: '',
  mechanisms: [],
  bodies: [
    {
      name: 'torso',
      colliders: [{ type: 'rect', box: [-25, -26, 50, 52] }],
      sockets: {
        head: [0, -27],
        armL: [-26, -14],
        armR: [26, -14],
        legs: [0, 28],
        back: [0, 0],
        extra2: [2, 2],
      },
    },
  ],
  art: {
    torso: [
      { type: 'rect', box: [-25, -26, 50, 52], radius: 12, fill: 'highlight', opacity: 0.7 },
      {
        type: 'rect',
        box: [-25, -26, 50, 52],
        radius: 12,
        stroke: 'metalShade',
        strokeWidth: 1.6,
        dash: [4.2, 3.14],
      },
    ],
  },
});
