import { useLayoutEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/state/hooks';

/** Mutes playback while the parent's sound switch is off. */
export function useSoundSetting(): void {
  const { audioPlayback } = useServices();
  const { isSoundEnabled } = useSettings();

  // A layout effect runs before the effect of a screen that plays a sound when it mounts.
  useLayoutEffect(() => {
    audioPlayback.setMuted(!isSoundEnabled);
  }, [audioPlayback, isSoundEnabled]);
}
