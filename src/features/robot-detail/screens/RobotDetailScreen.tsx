import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowroomFullDialog } from '@/components/showroom-full/ShowroomFullDialog';
import {
  IconButton,
  MAX_CONTENT_WIDTH,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { useRobot } from '@/state/hooks';

import { DeleteRobotDialog } from '../components/DeleteRobotDialog';
import { DetailActions } from '../components/DetailActions';
import { LastTestSummary } from '../components/LastTestSummary';
import { NameButton } from '../components/NameButton';
import { RenameDialog } from '../components/RenameDialog';
import { StageControls } from '../components/StageControls';
import { StageScene } from '../components/StageScene';
import { useDetailNavigation, type DetailNavigation } from '../hooks/useDetailNavigation';
import { useGreeting } from '../hooks/useGreeting';
import { useRobotDuplication } from '../hooks/useRobotDuplication';
import { useStageView } from '../hooks/useStageView';

/** The share of the window's width that the actions take in landscape. */
const SIDE_COLUMN_FRACTION = 0.42;

export function RobotDetailScreen(props: ScreenProps<'RobotDetail'>) {
  const robot = useRobot(props.route.params.robotId);
  const detailNavigation = useDetailNavigation(props, robot);

  return robot && <RobotDetail {...props} robot={robot} detailNavigation={detailNavigation} />;
}

type Props = ScreenProps<'RobotDetail'> & { robot: Robot; detailNavigation: DetailNavigation };

function RobotDetail({ navigation, route, robot, detailNavigation }: Props) {
  const { t } = useTranslation(['robotDetail', 'common']);
  const { width, sizes, isLandscape, isTablet } = useWindowLayout();
  const sideColumnWidth = SIDE_COLUMN_FRACTION * width;
  const stage = useStageView();
  const { posture, playGreeting } = useGreeting(robot);
  const [dialogName, setDialogName] = useState<'rename' | 'delete' | 'full' | null>(null);
  const closeDialog = () => setDialogName(null);
  const duplicateRobot = useRobotDuplication(robot.id, {
    onSaved: detailNavigation.showPedestalOf,
    onShowroomFull: () => setDialogName('full'),
  });

  useEffect(() => {
    // The iOS back swipe would otherwise pass through a dialog and discard a typed name.
    navigation.setOptions({ gestureEnabled: dialogName === null });
  }, [dialogName, navigation]);

  return (
    <ScreenLayout
      testID="RobotDetailScreen"
      background={<StageScene robot={robot} view={stage.windowView} addedPosture={posture} />}
      overlay={
        <>
          {dialogName === 'rename' && <RenameDialog robot={robot} onClose={closeDialog} />}
          {dialogName === 'delete' && <DeleteRobotDialog robot={robot} onClose={closeDialog} />}
          {dialogName === 'full' && <ShowroomFullDialog onClose={closeDialog} />}
        </>
      }
    >
      <ScreenHeader
        back={{ label: t('common:back'), onPress: detailNavigation.goBack }}
        trailing={
          <IconButton
            icon={Trash2}
            accessibilityLabel={t('delete.open')}
            onPress={() => setDialogName('delete')}
          />
        }
      >
        <NameButton
          name={robot.name}
          onPress={() => setDialogName('rename')}
          style={isLandscape && { marginRight: sideColumnWidth }}
        />
      </ScreenHeader>
      <StageControls
        robot={robot}
        view={stage.localView}
        onLayout={stage.handleLayout}
        onPressRobot={playGreeting}
        style={isLandscape && { marginRight: sideColumnWidth, marginBottom: SPACING.lg }}
      />
      <View
        style={[
          isLandscape ? [styles.sideColumn, { width: sideColumnWidth }] : styles.bottomColumn,
          { gap: isTablet ? SPACING.lg : SPACING.sm, padding: sizes.gutter },
        ]}
      >
        {robot.lastTest && <LastTestSummary result={robot.lastTest} />}
        <DetailActions
          isTestHighlighted={route.params.arenaId !== undefined}
          hasTutorial={dialogName === null}
          onTest={detailNavigation.openArena}
          onEdit={detailNavigation.openBuilder}
          onDance={detailNavigation.openDance}
          onMakeSticker={detailNavigation.openStickerMaker}
          onDuplicate={duplicateRobot}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sideColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomColumn: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingTop: 0 },
});
