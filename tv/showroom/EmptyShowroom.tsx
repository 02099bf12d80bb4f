import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS, RADII, SHADOWS, SPACING, ThemeScope } from '@/design-system';
import type { Profile, Robot } from '@/domain/records';
import { useGoBack } from '@/hooks/useGoBack';
import type { Lighting } from '@/state/sessionStore';

import { TabletIllustration } from '../components/TabletIllustration';
import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { useRowPositions } from '../focus/useRowPositions';
import { createScaledStyles, useTvScale } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { ShowroomHeader } from './ShowroomHeader';
import { TvShowroomScene } from './TvShowroomScene';
import { useTvShowroomLayout } from './useTvShowroomLayout';

const NO_ROBOTS: readonly Robot[] = [];
const PEDESTAL_COUNT = 3;
const MIDDLE_SLOT = 1;
const ILLUSTRATION_HEIGHT = 132;

type Props = { profile: Profile; lighting: Lighting };

export function EmptyShowroom({ profile, lighting }: Props) {
  const { t } = useTranslation(['tv', 'common']);
  const styles = useStyles();
  const scale = useTvScale();
  const goBack = useGoBack();
  const layout = useTvShowroomLayout();
  const positions = useRowPositions(MIDDLE_SLOT, PEDESTAL_COUNT);

  return (
    <TvScreenLayout
      background={
        <TvShowroomScene
          layout={layout}
          robots={NO_ROBOTS}
          pedestalCount={PEDESTAL_COUNT}
          lighting={lighting}
          positions={positions}
        />
      }
    >
      <ShowroomHeader profile={profile} lighting={lighting} />
      <ThemeScope theme="child">
        <FocusGroup isRow style={styles.content}>
          <View style={styles.card}>
            <TabletIllustration height={ILLUSTRATION_HEIGHT * scale} />
            <View style={styles.texts}>
              <AppText variant="heading">{t('emptyProfile.title')}</AppText>
              <AppText color="textSubtle">{t('emptyProfile.message')}</AppText>
            </View>
          </View>
          <TvButton isPreferred icon={ArrowLeft} label={t('common:back')} onPress={goBack} />
        </FocusGroup>
      </ThemeScope>
    </TvScreenLayout>
  );
}

const useStyles = createScaledStyles({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xxl,
  },
  card: {
    width: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
