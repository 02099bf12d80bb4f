import { useSoundEffect } from '@/hooks/useSoundEffect';
import type { EffectId } from '@/services/audio/effects';
import type { HapticPattern } from '@/services/haptics/Haptics';
import { useServices } from '@/services/ServicesContext';

const HAPTIC_PATTERNS = {
  press: 'press',
  pickUp: 'press',
  snap: 'impact',
  remove: 'impact',
  flip: 'impact',
  paint: 'impact',
  refused: 'warning',
  saved: 'success',
} satisfies Partial<Record<EffectId, HapticPattern>>;

export type FeedbackId = keyof typeof HAPTIC_PATTERNS;

/** Returns a function that plays a sound effect together with its haptic pattern. */
export function useBuilderFeedback(): (feedbackId: FeedbackId) => void {
  const playEffect = useSoundEffect();
  const { haptics } = useServices();

  return (feedbackId) => {
    playEffect(feedbackId);
    haptics.playPattern(HAPTIC_PATTERNS[feedbackId]);
  };
}
