import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartTraitBadge } from '@/components/PartTraitBadge';
import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import { computeLiftKg, getGizmoPageId, getManualPage, type ManualPage } from '@/domain/manual';
import type { PartDef } from '@/domain/partDef';
import { listPartTraits } from '@/domain/partTraits';
import { usePartText } from '@/hooks/usePartText';

import { useQuantityDescriptions } from '../hooks/useQuantityDescriptions';
import { NoteCard } from './NoteCard';
import { NoteIcon, useNoteIconDiameter } from './NoteIcon';
import { PageThumbnail } from './PageThumbnail';
import { QuantityRow } from './QuantityRow';

type Props = { part: PartDef; onOpenPage: (page: ManualPage) => void };

export function PartPageText({ part, onOpenPage }: Props) {
  const { t } = useTranslation(['manualContent', 'manual', 'builder']);
  const { sizes } = useWindowLayout();
  const traitSize = useNoteIconDiameter();
  const { name, description, tip } = usePartText()(part.id);
  const descriptions = useQuantityDescriptions()(part);
  const liftKg = computeLiftKg(part);
  const gizmoPage = getManualPage(getGizmoPageId(part.category));
  const gizmoLabel = t('manual:openGizmo', { title: t(`gizmos.${part.category}.title`) });

  return (
    <>
      <View>
        <View style={styles.row}>
          <AppText variant="title" role="heading" style={styles.fill}>
            {name}
          </AppText>
          {listPartTraits(part).map((trait) => (
            <View
              key={trait}
              accessible
              role="img"
              accessibilityLabel={t(`builder:traits.${trait}`)}
            >
              <PartTraitBadge trait={trait} size={traitSize} />
            </View>
          ))}
        </View>
        <AppText>{description}</AppText>
      </View>
      <View style={[styles.card, styles.quantities]}>
        <QuantityRow
          label={t('labels.weight')}
          valueText={t('labels.mass', { massKg: part.mass })}
          accessibilityLabel={descriptions.weight}
          icon={Weight}
          color={CHILD_COLORS.primary}
          symbolCount={part.mass}
        />
        <QuantityRow
          label={t('labels.lift')}
          valueText={liftKg > 0 ? t('labels.mass', { massKg: liftKg }) : t('labels.noLift')}
          accessibilityLabel={descriptions.lift}
          icon={Feather}
          color={CHILD_COLORS.info}
          symbolCount={liftKg}
        />
      </View>
      <NoteCard
        pictogram={<NoteIcon icon={Lightbulb} tone="selected" />}
        heading={t('labels.tip')}
        text={tip}
        backgroundColor={CHILD_COLORS.background}
      />
      <TapTarget
        accessibilityLabel={gizmoLabel}
        onPress={() => onOpenPage(gizmoPage)}
        style={[styles.card, styles.row, styles.gizmoLink]}
      >
        <PageThumbnail page={gizmoPage} size={sizes.control} />
        <AppText variant="bodyStrong" style={styles.fill}>
          {gizmoLabel}
        </AppText>
        <Icon icon={ChevronRight} />
      </TapTarget>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADII.tile },
  quantities: { gap: SPACING.xxs, backgroundColor: CHILD_COLORS.surfaceMuted },
  gizmoLink: { backgroundColor: CHILD_COLORS.successSoft },
});
