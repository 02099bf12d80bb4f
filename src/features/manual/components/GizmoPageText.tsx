import Bot from 'lucide-react-native/icons/bot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS } from '@/design-system';
import { MANUAL_PAGES, type ManualPage } from '@/domain/manual';
import type { PartCategory } from '@/domain/partDef';

import { ExperimentCard } from './ExperimentCard';
import { NoteCard } from './NoteCard';
import { NoteIcon } from './NoteIcon';
import { PageGrid } from './PageGrid';

type Props = { category: PartCategory; onOpenPage: (page: ManualPage) => void };

export function GizmoPageText({ category, onOpenPage }: Props) {
  const { t } = useTranslation('manualContent');
  const partPages = MANUAL_PAGES.filter(
    (page) => page.type === 'part' && page.part.category === category,
  );

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {t(`gizmos.${category}.title`)}
        </AppText>
        <AppText>{t(`gizmos.${category}.explanation`)}</AppText>
      </View>
      <NoteCard
        pictogram={<NoteIcon icon={Bot} tone="success" />}
        heading={t('labels.inRobot')}
        text={t(`gizmos.${category}.inRobot`)}
        backgroundColor={CHILD_COLORS.surfaceMuted}
      />
      <ExperimentCard category={category} />
      <AppText variant="heading" role="heading">
        {t('labels.familyParts')}
      </AppText>
      <PageGrid key={category} pages={partPages} onOpenPage={onOpenPage} />
    </>
  );
}
