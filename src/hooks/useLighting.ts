import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getNextDaytimeChange, isDaytime } from '@/domain/daytime';
import { useLightingOverride } from '@/state/hooks';
import type { Lighting } from '@/state/sessionStore';

function getClockLighting(): Lighting {
  return isDaytime(DateTime.now()) ? 'day' : 'night';
}

function subscribeToClock(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkClock() {
    onChange();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(checkClock, getNextDaytimeChange(DateTime.now()).diffNow().toMillis());
  }

  checkClock();
  // Timers pause in the background, where the clock or the time zone can also be changed.
  const subscription = AppState.addEventListener('change', checkClock);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the child's choice, or without one the lighting for the time of day. */
export function useLighting(): Lighting {
  const clockLighting = useSyncExternalStore(subscribeToClock, getClockLighting);
  return useLightingOverride() ?? clockLighting;
}
