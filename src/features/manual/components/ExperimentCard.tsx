import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, CHILD_COLORS, RADII, SPACING, useWindowLayout } from '@/design-system';
import { getExperimentIllustration } from '@/domain/manual';
import type { PartCategory } from '@/domain/partDef';

import { IllustrationImage } from './IllustrationImage';
import { NoteCard } from './NoteCard';
import { NoteIcon, useNoteIconDiameter } from './NoteIcon';

const PICTURE_SIZES = { phone: { width: 250, height: 140 }, tablet: { width: 360, height: 200 } };

type Props = { category: PartCategory };

export function ExperimentCard({ category }: Props) {
  const { t } = useTranslation('manualContent');
  const { isTablet } = useWindowLayout();
  const diameter = useNoteIconDiameter();
  const experiment = t(`gizmos.${category}.experiment`, { returnObjects: true });

  return (
    <View style={styles.card}>
      <View accessible role="heading">
        <AppText variant="label" color="textSubtle">
          {t('labels.experiment')}
        </AppText>
        <AppText variant="heading">{experiment.title}</AppText>
      </View>
      <View style={styles.picture}>
        <IllustrationImage
          illustration={getExperimentIllustration(category)}
          {...PICTURE_SIZES[isTablet ? 'tablet' : 'phone']}
        />
      </View>
      <NoteCard
        pictogram={<NoteIcon icon={ShoppingBasket} tone="info" />}
        heading={t('labels.materials')}
        text={experiment.materials}
      />
      <NoteCard
        pictogram={<NoteIcon icon={ShieldCheck} tone="primary" />}
        heading={t('labels.safety')}
        text={experiment.safety}
      />
      {experiment.steps.map((step, stepIndex) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.stepNumber, { width: diameter, height: diameter }]}>
            <AppText variant="bodyStrong">{stepIndex + 1}</AppText>
          </View>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      <NoteCard
        pictogram={<NoteIcon icon={Eye} tone="success" />}
        heading={t('labels.result')}
        text={experiment.result}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: CHILD_COLORS.background,
  },
  picture: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: CHILD_COLORS.surface,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.selected,
  },
  stepText: { flex: 1 },
});
