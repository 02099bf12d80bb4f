/** Configurations for Reanimated's `withSpring`, which skips to the end under Reduce Motion. */
export const SPRINGS = {
  /** Near critical damping: fast, without visible overshoot. */
  stiff: { mass: 1, stiffness: 900, damping: 55 },
  /** Underdamped: overshoots once or twice. */
  bouncy: { mass: 1, stiffness: 420, damping: 19 },
} as const;

export const DURATIONS_MS = { short: 180, doubleTapTimeout: 300, attentionCycle: 1600 } as const;
