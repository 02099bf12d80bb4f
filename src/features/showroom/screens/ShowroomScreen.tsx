import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloudStatusIcon } from '@/components/CloudStatusIcon';
import { ShowroomFullDialog } from '@/components/showroom-full/ShowroomFullDialog';
import {
  IconButton,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  ThemeScope,
  useWindowLayout,
} from '@/design-system';
import { useLighting } from '@/hooks/useLighting';
import type { ScreenProps } from '@/navigation/routes';

import { LightingSwitch } from '../components/LightingSwitch';
import { NewRobotButton } from '../components/NewRobotButton';
import { PedestalCarousel } from '../components/PedestalCarousel';
import { ProfileButton } from '../components/ProfileButton';
import { ProfileDrawer } from '../components/ProfileDrawer';
import { RobotOverviewSheet } from '../components/RobotOverviewSheet';
import { useShowroom } from '../hooks/useShowroom';

/** The overview is offered once a robot is this many slots from the first. */
const MIN_FAR_SLOT = 3;

export function ShowroomScreen({ navigation, route }: ScreenProps<'Showroom'>) {
  const { t } = useTranslation(['showroom', 'manual']);
  const { sizes, isTablet } = useWindowLayout();
  const lighting = useLighting();
  const { profile, robots, overlayName, closeOverlay, ...showroom } = useShowroom(navigation);
  const standingRobots = robots.filter((robot) => !robot.deleted);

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
          robots={standingRobots}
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
      <ScreenHeader
        leading={
          profile && (
            <>
              <ProfileButton profile={profile} onPress={() => showroom.openOverlay('profiles')} />
              <CloudStatusIcon profileId={profile.id} />
            </>
          )
        }
        title={isTablet ? profile?.nickname : undefined}
        trailing={
          <>
            {standingRobots.some((robot) => robot.showroomSlot >= MIN_FAR_SLOT) && (
              <IconButton
                icon={LayoutGrid}
                accessibilityLabel={t('allRobots')}
                onPress={() => showroom.openOverlay('overview')}
              />
            )}
            <LightingSwitch lighting={lighting} onChange={showroom.overrideLighting} />
          </>
        }
      />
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
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
});
