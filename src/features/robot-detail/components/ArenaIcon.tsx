import Svg, { Path } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';
import type { ArenaId } from '@/domain/records';

/** The profile of each arena's ground, or a cloud, on a 24-unit grid. */
const TERRAIN_PATHS: Record<ArenaId, string> = {
  flat: 'M2 15H22V20H2ZM16 15V4L22 7L16 10',
  stairs: 'M2 15H8.5V10H15V5H22V20H2Z',
  gap: 'M2 10H9L7 20H2ZM15 10H22V20H17Z',
  ramp: 'M2 17L22 5V20H2Z',
  sky: 'M7 18.5A4.6 4.6 0 0 1 6.4 9.4A5.6 5.6 0 0 1 17.2 9.9A4.3 4.3 0 0 1 17.6 18.5Z',
};

type Props = { arenaId: ArenaId; size: number };

export function ArenaIcon({ arenaId, size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={TERRAIN_PATHS[arenaId]}
        fill={arenaId === 'sky' ? CHILD_COLORS.infoSoft : CHILD_COLORS.backgroundStrong}
        stroke={CHILD_COLORS.text}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
