/** A sound that cannot play, as during a phone call, must not interrupt the child's action. */
export function logPlaybackError(soundName: string, error: unknown): void {
  console.warn(`Playback of "${soundName}" failed`, error);
}
