import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Stores } from './createStores';
import { startPurgeTimer } from './startPurgeTimer';

const StoresContext = createContext<Stores | null>(null);

type Props = { stores: Stores; children: ReactNode };

export function StoresProvider({ stores, children }: Props) {
  useEffect(() => startPurgeTimer(stores), [stores]);

  useEffect(() => {
    // iOS timers follow the wall clock, so setting it back in Settings delays the purge timer.
    const subscription = AppState.addEventListener('change', stores.robots.purgeExpiredRobots);
    return () => subscription.remove();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

/** Returns the actions, whose identity is stable. Read state through the hooks in `hooks.ts`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresProvider ancestor');
  }
  return stores;
}
