/** The one-shot effects. A gait alternates `stepLeft` and `stepRight`, which differ in pitch. */
export const EFFECT_IDS = [
  'press',
  'pickUp',
  'snap',
  'remove',
  'paint',
  'flip',
  'refused',
  'saved',
  'countdownTick',
  'countdownGo',
  'stepLeft',
  'stepRight',
  'hop',
  'tumble',
  'rustle',
  'rain',
  'birdsong',
  'badge',
  'finish',
] as const;
export type EffectId = (typeof EFFECT_IDS)[number];
