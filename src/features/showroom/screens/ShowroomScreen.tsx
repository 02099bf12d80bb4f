import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowroomFullDialog } from '@/components/showroom-full/ShowroomFullDialog';
import { IconButton, ScreenLayout, SPACING, ThemeScope, useWindowLayout } from '@/design-system';
import { useLighting } from '@/hooks/useLighting';
import type { ScreenProps } from '@/navigation/routes';

import { NewRobotButton } from '../components/NewRobotButton';
import { PedestalCarousel } from '../components/PedestalCarousel';
import { ProfileDrawer } from '../components/ProfileDrawer';
import { RobotOverviewSheet } from '../components/RobotOverviewSheet';
import { ShowroomHeader } from '../components/ShowroomHeader';
import { useShowroom } from '../hooks/useShowroom';

/** The overview is offered once a robot is this many slots from the first. */
const MIN_FAR_SLOT = 3;

export function ShowroomScreen({ navigation, route }: ScreenProps<'Showroom'>) {
  const { t } = useTranslation(['showroom', 'manual']);
  const { sizes } = useWindowLayout();
  const lighting = useLighting();
  const { profile, robots, overlayName, closeOverlay, ...showroom } = useShowroom(navigation);
  const liveRobots = robots.filter((robot) => !robot.deleted);

  const overlay = (
    <ThemeScope theme="child">
      {overlayName === 'profiles' && (
        <ProfileDrawer
          onSelectProfile={showroom.switchProfile}
          onOpenPicker={showroom.openProfilePicker}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'overview' && (
        <RobotOverviewSheet
          robots={liveRobots}
          onSelectSlot={showroom.showSlot}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'full' && <ShowroomFullDialog onClose={closeOverlay} />}
    </ThemeScope>
  );

  return (
    <ScreenLayout
      testID="ShowroomScreen"
      theme={lighting === 'night' ? 'night' : 'child'}
      overlay={overlay}
      background={
        <PedestalCarousel
          key={profile?.id}
          robots={robots}
          lighting={lighting}
          focusSlot={route.params.focusSlot}
          onFocusSlotShown={showroom.clearFocusSlot}
          onOpenRobot={showroom.openRobot}
          onStartNewRobot={showroom.startNewRobot}
        />
      }
    >
      {profile && (
        <ShowroomHeader
          profile={profile}
          hasOverview={liveRobots.some((robot) => robot.showroomSlot >= MIN_FAR_SLOT)}
          onOpenProfiles={() => showroom.openOverlay('profiles')}
          onOpenOverview={() => showroom.openOverlay('overview')}
        />
      )}
      <View style={[styles.footer, { padding: sizes.gutter }]}>
        <IconButton
          icon={BookOpen}
          size="mainAction"
          accessibilityLabel={t('manual:open')}
          onPress={() => navigation.navigate('ManualContents')}
        />
        <NewRobotButton
          isFull={showroom.isFull}
          isHighlighted={showroom.isEmptyHintVisible}
          hasTutorial={showroom.isEmptyHintVisible && overlayName === null}
          onPress={showroom.startNewRobot}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
});
