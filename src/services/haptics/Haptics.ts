export type HapticPattern = 'press' | 'impact' | 'success' | 'warning';

export type Haptics = {
  /** Never throws: a device without a vibration motor does nothing. */
  playPattern(pattern: HapticPattern): void;
};
