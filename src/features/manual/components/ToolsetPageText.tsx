import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import {
  AppText,
  CHILD_COLORS,
  IconBadge,
  useWindowLayout,
  type IconComponent,
  type Tone,
} from '@/design-system';
import { BADGE_IDS, type BadgeId } from '@/domain/badges';
import { TOOL_IDS, type ToolId, type ToolsetId } from '@/domain/manual';

import { NoteCard } from './NoteCard';

/** Each button has the icon and the color that it has in the Builder or the Arena. */
const TOOL_PICTOGRAMS: Record<Exclude<ToolId, BadgeId>, { icon: IconComponent; tone: Tone }> = {
  tray: { icon: Pointer, tone: 'selected' },
  flip: { icon: FlipHorizontal, tone: 'info' },
  remove: { icon: Trash, tone: 'primary' },
  colors: { icon: Palette, tone: 'surface' },
  seesaw: { icon: Feather, tone: 'infoSoft' },
  microphone: { icon: Mic, tone: 'surface' },
  dice: { icon: Dices, tone: 'surface' },
  undo: { icon: Undo, tone: 'surface' },
  save: { icon: Check, tone: 'success' },
  scenes: { icon: Mountain, tone: 'selected' },
  go: { icon: Play, tone: 'primary' },
  flag: { icon: Flag, tone: 'infoSoft' },
  retry: { icon: RefreshCw, tone: 'successSoft' },
  swapPart: { icon: Wrench, tone: 'primary' },
};

function isBadgeId(toolId: ToolId): toolId is BadgeId {
  return BADGE_IDS.some((badgeId) => badgeId === toolId);
}

function ToolPictogram({ toolId }: { toolId: ToolId }) {
  const size = useWindowLayout().sizes.control;

  return isBadgeId(toolId) ? (
    <Badge badgeId={toolId} size={size} shape="rosette" />
  ) : (
    <IconBadge {...TOOL_PICTOGRAMS[toolId]} diameter={size} />
  );
}

type Props = { toolsetId: ToolsetId };

export function ToolsetPageText({ toolsetId }: Props) {
  const { t } = useTranslation('manualContent');

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {t(`toolsets.${toolsetId}.title`)}
        </AppText>
        <AppText>{t(`toolsets.${toolsetId}.introduction`)}</AppText>
      </View>
      {TOOL_IDS[toolsetId].map((toolId) => (
        <NoteCard
          key={toolId}
          pictogram={<ToolPictogram toolId={toolId} />}
          heading={t(`tools.${toolId}.name`)}
          text={t(`tools.${toolId}.description`)}
          backgroundColor={CHILD_COLORS.background}
        />
      ))}
    </>
  );
}
