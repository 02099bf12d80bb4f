import type { Lighting, SessionStore } from '../sessionStore';

export function createSessionActions(sessionStore: SessionStore) {
  return {
    selectProfile(activeProfileId: string | null): void {
      sessionStore.setState({ activeProfileId });
    },

    overrideLighting(lightingOverride: Lighting): void {
      sessionStore.setState({ lightingOverride });
    },
  };
}
