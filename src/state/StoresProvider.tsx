import { createContext, useContext, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Stores } from './createStores';
import { startPurgeTimer } from './startPurgeTimer';

const StoresContext = createContext<Stores | null>(null);

type Props = { stores: Stores; children: ReactNode };

function handleAppOpen({ sounds, sync }: Stores): void {
  sounds.purgeExpiredRecordings();
  sync.requestRun();
}

/** Provides `stores`, and runs their timers and sync triggers while it is mounted. */
export function StoresProvider({ stores, children }: Props) {
  const isHydrated = useStore(stores.sessionStore, (state) => state.hydration.status === 'ready');

  useEffect(() => startPurgeTimer(stores), [stores]);
  useEffect(() => stores.sync.startTriggers(), [stores]);

  // A layout effect, so that the first frame after hydration already shows the run in progress.
  useLayoutEffect(() => {
    if (isHydrated) {
      handleAppOpen(stores);
    }
  }, [isHydrated, stores]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS timers follow the wall clock, so setting it back in Settings delays the purge timer.
      stores.robots.purgeExpiredRobots();
      // A background app may be killed, and a parent may return after freeing space.
      void stores.flushWrites();
      if (appState === 'active') {
        handleAppOpen(stores);
      }
    });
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
