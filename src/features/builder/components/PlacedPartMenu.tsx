import BookOpen from 'lucide-react-native/icons/book-open';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaleInView } from '@/components/ScaleInView';
import {
  CHILD_COLORS,
  IconButton,
  RADII,
  SHADOWS,
  SPACING,
  useScreenReaderAnnouncement,
  useWindowLayout,
} from '@/design-system';
import type { PartDef } from '@/domain/partDef';
import { usePartText } from '@/hooks/usePartText';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

type Props = {
  part: PartDef;
  colorScheme: number;
  onOpenManual: () => void;
  onFlip: () => void;
  onRemove: () => void;
};

export function PlacedPartMenu({ part, colorScheme, onOpenManual, onFlip, onRemove }: Props) {
  const { t } = useTranslation(['builder', 'manual']);
  const { sizes } = useWindowLayout();
  const { name } = usePartText()(part.id);
  useScreenReaderAnnouncement(t('announcements.selected', { name }));

  return (
    <ScaleInView style={styles.menu}>
      <View style={styles.thumbnail}>
        <PartThumbnail part={part} colorScheme={colorScheme} size={sizes.control - SPACING.xs} />
      </View>
      <IconButton
        icon={BookOpen}
        tone="selected"
        accessibilityLabel={t('manual:openPart', { name })}
        onPress={onOpenManual}
      />
      <IconButton
        icon={FlipHorizontal}
        tone="info"
        accessibilityLabel={t('flipPart', { name })}
        onPress={onFlip}
        isSilent
      />
      <IconButton
        icon={Trash}
        tone="primary"
        accessibilityLabel={t('removePart', { name })}
        onPress={onRemove}
        isSilent
      />
    </ScaleInView>
  );
}

const styles = StyleSheet.create({
  menu: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  thumbnail: { paddingLeft: SPACING.sm, paddingRight: SPACING.xxs },
});
