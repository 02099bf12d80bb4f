export const FULL_TURN_RAD = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}
