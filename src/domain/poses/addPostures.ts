import type { Posture, PostureChannel } from './posture';

/** Returns the sum of each channel. */
export function addPostures(first: Posture, second: Posture): Posture {
  'worklet';
  const sum = { ...first };
  // `Object.keys` widens the key type to string.
  for (const channel of Object.keys(second) as PostureChannel[]) {
    sum[channel] = (first[channel] ?? 0) + (second[channel] ?? 0);
  }
  return sum;
}
