import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { LabelVisibilityContext, ThemeScope } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';
import { useLighting } from '@/hooks/useLighting';
import { useActiveProfile, useShowroomRobots } from '@/state/hooks';

import { TvFailureScreen } from '../components/TvFailureScreen';
import { EmptyShowroom } from './EmptyShowroom';
import { OccupiedShowroom } from './OccupiedShowroom';

type Props = {
  /** Outlives the screen, which updates it, so that the next visit starts at the same robot. */
  focusedSlotsByProfileId: Map<string, number>;
};

export function TvShowroomScreen({ focusedSlotsByProfileId }: Props) {
  const { t } = useTranslation(['tv', 'common']);
  const goBack = useGoBack();
  const profile = useActiveProfile();
  const robots = useShowroomRobots();
  const lighting = useLighting();

  if (!profile) {
    return (
      <TvFailureScreen
        title={t('profileDeleted.title')}
        message={t('profileDeleted.message')}
        action={{ icon: ArrowLeft, label: t('common:back'), onPress: goBack }}
      />
    );
  }
  return (
    <ThemeScope theme={lighting === 'night' ? 'night' : 'child'}>
      <LabelVisibilityContext value={profile.readingMode === 'text'}>
        {robots.length === 0 ? (
          <EmptyShowroom profile={profile} lighting={lighting} />
        ) : (
          <OccupiedShowroom
            profile={profile}
            robots={robots}
            lighting={lighting}
            initialSlot={focusedSlotsByProfileId.get(profile.id)}
            onSlotFocus={(slot) => focusedSlotsByProfileId.set(profile.id, slot)}
          />
        )}
      </LabelVisibilityContext>
    </ThemeScope>
  );
}
