import type { EffectId } from '@/services/audio/effects';
import { useServices } from '@/services/ServicesContext';

/** Returns a stable function that plays an effect, unless the parent has turned sound off. */
export function useSoundEffect(): (effectId: EffectId) => void {
  return useServices().audioPlayback.playEffect;
}
