/** Rounds down to 0.1 m, so that 3.99 m never appears as the 4 m that earns `ran`. */
export function truncateDistanceM(distanceM: number): number {
  return Math.floor(distanceM * 10) / 10;
}
