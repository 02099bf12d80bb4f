import { useWindowLayout } from '@/design-system';

/** In a lower window an illustration would push a form's controls out of view. */
const MIN_WINDOW_HEIGHT = 760;

export function useHasRoomForIllustration(): boolean {
  return useWindowLayout().height >= MIN_WINDOW_HEIGHT;
}
