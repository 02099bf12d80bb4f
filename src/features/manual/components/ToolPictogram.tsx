import ArrowBigDown from 'lucide-react-native/icons/arrow-big-down';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bot from 'lucide-react-native/icons/bot';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Snail from 'lucide-react-native/icons/snail';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ArenaPictogram } from '@/components/ArenaPictogram';
import { Badge } from '@/components/Badge';
import { FreePlayPictogram } from '@/components/FreePlayPictogram';
import { HintRobotFace } from '@/components/HintRobotFace';
import { PlaygroundPictogram } from '@/components/PlaygroundPictogram';
import {
  CHILD_COLORS,
  IconBadge,
  RADII,
  SPACING,
  useWindowLayout,
  type IconComponent,
  type Tone,
} from '@/design-system';
import { BADGE_IDS, type BadgeId } from '@/domain/badges';
import type { ToolId } from '@/domain/manual';

function CenterOfMassIcon({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Circle r={10} fill="none" stroke={color} strokeWidth={2} />
      <Path d="M0 0V-10A10 10 0 0 1 10 0ZM0 0V10A10 10 0 0 1 -10 0Z" fill={color} />
    </Svg>
  );
}

function ThrustToWeightIcon({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M1.5 16L22.5 11M12 15l3.5 6h-7ZM2 12.5l5-1.2L5.3 7L2 7.8Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M16.5 10Q14.5 2 23 1Q25 9 16.5 10Z" fill={CHILD_COLORS.info} />
    </Svg>
  );
}

type IconToolId = Exclude<ToolId, BadgeId | 'scenes' | 'hint' | 'freePlay' | 'gravity' | 'wind'>;

/** Each control has the symbol and the color that it has on its own screen. */
const TOOL_ICONS: Record<IconToolId, { icon: IconComponent; tone: Tone }> = {
  tray: { icon: Pointer, tone: 'selected' },
  flip: { icon: FlipHorizontal, tone: 'info' },
  remove: { icon: Trash, tone: 'primary' },
  book: { icon: BookOpen, tone: 'selected' },
  colors: { icon: Palette, tone: 'surface' },
  thrustToWeight: { icon: ThrustToWeightIcon, tone: 'surface' },
  microphone: { icon: Mic, tone: 'surface' },
  randomize: { icon: Dices, tone: 'surface' },
  undo: { icon: Undo, tone: 'surface' },
  save: { icon: Check, tone: 'success' },
  go: { icon: Play, tone: 'primary' },
  flag: { icon: Flag, tone: 'infoSoft' },
  retry: { icon: RefreshCw, tone: 'successSoft' },
  swapPart: { icon: Wrench, tone: 'primary' },
  previousRun: { icon: Bot, tone: 'infoSoft' },
  replay: { icon: Snail, tone: 'surface' },
  centerOfMass: { icon: CenterOfMassIcon, tone: 'surface' },
  weightArrow: { icon: ArrowBigDown, tone: 'primary' },
  liftArrow: { icon: ArrowBigUp, tone: 'info' },
  windArrow: { icon: ArrowBigRight, tone: 'success' },
  groundArrow: { icon: ArrowBigUp, tone: 'selected' },
  steer: { icon: ArrowBigRight, tone: 'info' },
  jump: { icon: ArrowBigUp, tone: 'primary' },
  grab: { icon: Pointer, tone: 'selected' },
};

function isBadgeId(toolId: ToolId): toolId is BadgeId {
  return BADGE_IDS.some((badgeId) => badgeId === toolId);
}

type Props = { toolId: ToolId };

export function ToolPictogram({ toolId }: Props) {
  const size = useWindowLayout().sizes.control;
  const renderDisc = (picture: ReactNode, backgroundColor: string = CHILD_COLORS.surface) => (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>{picture}</View>
  );

  if (isBadgeId(toolId)) {
    return <Badge badgeId={toolId} size={size} shape="rosette" />;
  }
  switch (toolId) {
    case 'scenes':
      return renderDisc(<ArenaPictogram arenaId="stairs" />);
    case 'hint':
      return renderDisc(<HintRobotFace size={size} />, CHILD_COLORS.info);
    case 'freePlay':
      return renderDisc(<FreePlayPictogram />);
    case 'gravity':
      return renderDisc(<PlaygroundPictogram pictogramId="moon" size={size} />);
    case 'wind':
      return renderDisc(<PlaygroundPictogram pictogramId="right" size={size - SPACING.md} />);
    default:
      return <IconBadge {...TOOL_ICONS[toolId]} diameter={size} />;
  }
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});
