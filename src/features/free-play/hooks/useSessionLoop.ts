import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/services/ServicesContext';
import { hasFallen } from '@/simulation/free-play/freePlay';
import { getZoneIdAt, type ZoneId } from '@/simulation/free-play/playground';

import type { Cue } from '../session/cues';
import { cancelInput } from '../session/input';
import { advanceSession, type FreePlaySession } from '../session/session';

/**
 * Advances `session` on the JS thread in every display frame while the screen is active. It assigns
 * a new object to `frame` each time, and renders only when `isFallen` or `zoneId` changes.
 */
export function useSessionLoop(session: FreePlaySession, onCue: (cue: Cue) => void) {
  const { audioPlayback } = useServices();
  const isActive = useIsScreenActive();
  const frame = useSharedValue(session.frame);
  const [isFallen, setIsFallen] = useState(false);
  const [zoneId, setZoneId] = useState<ZoneId>('lawn');

  const advanceFrame = useEffectEvent((elapsedMs: number) => {
    const update = advanceSession(session, elapsedMs);
    frame.set(update.frame);
    update.cues.forEach(onCue);
    audioPlayback.setThrustActive(update.frame.drivers.thrustLevel > 0);
    setIsFallen(hasFallen(session.freePlay));
    setZoneId(getZoneIdAt(session.freePlay.state.centerOfMass.x));
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let previousTimeMs: number | null = null;
    let requestId = requestAnimationFrame(function handleFrame(timeMs) {
      advanceFrame(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
      requestId = requestAnimationFrame(handleFrame);
    });
    return () => {
      cancelAnimationFrame(requestId);
      cancelInput(session);
      audioPlayback.setThrustActive(false);
    };
  }, [audioPlayback, isActive, session]);

  return { frame, isFallen, zoneId };
}
