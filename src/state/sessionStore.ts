import { createStore, type StoreApi } from 'zustand/vanilla';

export type Lighting = 'day' | 'night';

export type Hydration =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; error: unknown }
  /** A later version of the app wrote the stored data, which this version must not change. */
  | { status: 'newerVersion' };

/** State that lasts until the app restarts. */
export type SessionState = {
  hydration: Hydration;
  /** Set while a change exists only in memory. Each failed attempt sets a new instance. */
  saveError: Error | null;
  activeProfileId: string | null;
  /** Null while the Showroom follows the clock. */
  lightingOverride: Lighting | null;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    hydration: { status: 'loading' },
    saveError: null,
    activeProfileId: null,
    lightingOverride: null,
  }));
}
