import { use, useEffect, useState } from 'react';

import { TouchListenersContext } from './TouchActivityProvider';

export const IDLE_TIMEOUT_MS = 8000;

/**
 * True from `IDLE_TIMEOUT_MS` after the caller mounted or the latest touch, until the next touch.
 */
export function useIsIdle(): boolean {
  const touchListeners = use(TouchListenersContext);
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    const startTimer = () => setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    let timer = startTimer();
    const handleTouch = () => {
      clearTimeout(timer);
      timer = startTimer();
      setIsIdle(false);
    };
    touchListeners.add(handleTouch);
    return () => {
      clearTimeout(timer);
      touchListeners.delete(handleTouch);
    };
  }, [touchListeners]);

  return isIdle;
}
