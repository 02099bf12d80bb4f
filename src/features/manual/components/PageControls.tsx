import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { AppText, Icon, RADII, SPACING, TapTarget, useWindowLayout } from '@/design-system';
import { MANUAL_PAGES, type ManualPage } from '@/domain/manual';

import { usePageTitle } from '../hooks/usePageTitle';
import { PageThumbnail } from './PageThumbnail';

type Props = { page: ManualPage; onOpenPage: (page: ManualPage) => void };

/** The page number, between buttons that picture the previous and the next page. */
export function PageControls({ page, onOpenPage }: Props) {
  const { t } = useTranslation('manual');
  const { sizes } = useWindowLayout();
  const previousPage = MANUAL_PAGES[page.index - 1];
  const nextPage = MANUAL_PAGES[page.index + 1];
  const number = page.index + 1;

  return (
    <View style={[styles.row, { paddingHorizontal: sizes.gutter }]}>
      <View style={styles.leading}>
        {previousPage && <PageButton page={previousPage} isNext={false} onOpenPage={onOpenPage} />}
      </View>
      <AppText
        variant="bodyStrong"
        color="textSubtle"
        accessibilityLabel={t('pageNumber', { number, total: MANUAL_PAGES.length })}
      >
        {number}
      </AppText>
      <View style={styles.trailing}>
        {nextPage && <PageButton page={nextPage} isNext onOpenPage={onOpenPage} />}
      </View>
    </View>
  );
}

function PageButton({ page, isNext, onOpenPage }: Props & { isNext: boolean }) {
  const { t } = useTranslation('manual');
  const height = useWindowLayout().sizes.control;
  const title = usePageTitle()(page);
  const backgroundColor = getAvatarBackgroundColor(page.colorScheme);

  return (
    <TapTarget
      accessibilityLabel={t(isNext ? 'nextPage' : 'previousPage', { title })}
      onPress={() => onOpenPage(page)}
      style={[styles.button, isNext && styles.reversed, { height, backgroundColor }]}
    >
      <Icon icon={isNext ? ChevronRight : ChevronLeft} />
      <PageThumbnail page={page} size={height - SPACING.sm} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  reversed: { flexDirection: 'row-reverse' },
});
