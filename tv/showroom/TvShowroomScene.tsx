import type { ComponentProps } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { useSceneClock } from '@/hooks/useSceneClock';
import type { SlotPosture } from '@/rendering/showroom/drawShowroom';
import { ShowroomScene } from '@/rendering/showroom/ShowroomScene';

import type { RowPositions } from '../focus/useRowPositions';

type Props = Pick<
  ComponentProps<typeof ShowroomScene>,
  'layout' | 'robots' | 'pedestalCount' | 'lighting' | 'foreground'
> & { positions: RowPositions };

/** The phone's hall, with the scroll and the spotlight following the focus. */
export function TvShowroomScene({ positions, ...sceneProps }: Props) {
  const timeS = useSceneClock(!useReducedMotion());
  const slotPosture = useSharedValue<SlotPosture | null>(null);

  return (
    <ShowroomScene
      placeholderSlot={null}
      centerSlot={positions.centerIndex}
      scrollPosition={positions.scrollPosition}
      spotlightPosition={positions.focusPosition}
      slotPosture={slotPosture}
      timeS={timeS}
      {...sceneProps}
    />
  );
}
