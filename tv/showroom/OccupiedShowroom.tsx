import { useState } from 'react';

import type { Profile, Robot } from '@/domain/records';
import { PEDESTAL_DEPTH_CM } from '@/rendering/showroom/recordPedestal';
import { MAX_ROBOT_HEIGHT_CM, PEDESTAL_SIZE } from '@/rendering/showroom/showroomLayout';
import type { Lighting } from '@/state/sessionStore';

import { FocusRow } from '../focus/FocusRow';
import { useRowPositions } from '../focus/useRowPositions';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { FocusCaption } from './FocusCaption';
import { PedestalTarget } from './PedestalTarget';
import { ShowroomHeader } from './ShowroomHeader';
import { TvShowroomScene } from './TvShowroomScene';
import { useForeground } from './useForeground';
import { usePedestalDance } from './usePedestalDance';
import { findRobotInSlot, usePedestalFocus } from './usePedestalFocus';
import { useTvShowroomLayout } from './useTvShowroomLayout';

const ROW_HEIGHT_CM = MAX_ROBOT_HEIGHT_CM + PEDESTAL_SIZE.heightCm + PEDESTAL_DEPTH_CM;

type Props = {
  profile: Profile;
  /** At least one. */
  robots: readonly Robot[];
  lighting: Lighting;
  initialSlot: number | undefined;
  onSlotFocus: (slot: number) => void;
};

export function OccupiedShowroom({ profile, robots, lighting, initialSlot, onSlotFocus }: Props) {
  const layout = useTvShowroomLayout();
  const [isRowFocused, setIsRowFocused] = useState(true);
  const { focusedSlot, focusedRobot, deletedRobot, pedestalCount, focusSlot } = usePedestalFocus(
    robots,
    initialSlot,
  );
  const positions = useRowPositions(focusedSlot, pedestalCount);
  const dance = usePedestalDance(focusedRobot);
  const sceneProps = { layout, lighting, robots, positions };
  const foreground = useForeground({ ...sceneProps, isRowFocused, dance });

  const renderPedestal = (slot: number) => (
    <PedestalTarget
      slot={slot}
      robot={findRobotInSlot(robots, slot)}
      scale={layout.scale}
      isPreferred={slot === focusedSlot}
      onFocus={() => {
        setIsRowFocused(true);
        focusSlot(slot);
        onSlotFocus(slot);
      }}
      onRobotPress={dance.handleRobotPress}
    />
  );

  return (
    <TvScreenLayout
      background={
        <TvShowroomScene {...sceneProps} pedestalCount={pedestalCount} foreground={foreground} />
      }
    >
      <ShowroomHeader
        profile={profile}
        lighting={lighting}
        isDimmed={dance.isPlaying}
        onSwitchFocus={() => setIsRowFocused(false)}
      />
      <FocusRow
        itemCount={pedestalCount}
        itemWidth={layout.slotWidth}
        positions={positions}
        renderItem={renderPedestal}
        style={{
          position: 'absolute',
          top: layout.originY - MAX_ROBOT_HEIGHT_CM * layout.scale,
          height: ROW_HEIGHT_CM * layout.scale,
        }}
      />
      {isRowFocused && (
        <FocusCaption
          positions={positions}
          slotWidth={layout.slotWidth}
          slot={focusedSlot}
          hasRobot={focusedRobot !== undefined}
          deletedRobotName={deletedRobot?.name}
          isDancing={dance.isPlaying}
        />
      )}
    </TvScreenLayout>
  );
}
