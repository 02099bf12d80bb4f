import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DottedBackground } from '@/components/DottedBackground';
import { OverlayHeader } from '@/components/OverlayHeader';
import {
  BottomPanel,
  CHILD_COLORS,
  IconButton,
  MAX_CONTENT_WIDTH,
  ModalOverlay,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  useScreenReaderAnnouncement,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import { useGoBack } from '@/hooks/useGoBack';
import { useRequiredRobot } from '@/hooks/useRequiredRobot';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';

import { NameBannerSwitch } from '../components/NameBannerSwitch';
import { PosePicker } from '../components/PosePicker';
import { SendButton } from '../components/SendButton';
import { StickerList } from '../components/StickerList';
import { StickerStage } from '../components/StickerStage';
import type { StickerViewHandle } from '../components/StickerView';
import { useListSheet } from '../hooks/useListSheet';
import { useStickerMaker } from '../hooks/useStickerMaker';

export function StickerMakerScreen({ route }: ScreenProps<'StickerMaker'>) {
  const robot = useRequiredRobot(route.params.robotId);

  return robot && <StickerMaker robot={robot} />;
}

type Props = { robot: Robot };

function StickerMaker({ robot }: Props) {
  const goBack = useGoBack();
  const { t } = useTranslation(['stickers', 'common']);
  const { isLandscape, sizes } = useWindowLayout();
  const stickerViewRef = useRef<StickerViewHandle>(null);
  const maker = useStickerMaker(robot, stickerViewRef);
  const { pose, hasNameBanner, stockId } = maker.selection;
  const listSheet = useListSheet();
  const isOwnRobot = stockId === null;
  const hasFailed = maker.status === 'failed';
  const failureMessage = hasFailed ? t('failure') : null;

  useSpokenPrompt(t('prompt'));
  useSpokenPrompt(failureMessage);
  useScreenReaderAnnouncement(failureMessage);

  const stickerList = (
    <StickerList
      robot={robot}
      selectedStockId={stockId}
      onSelect={(changes) => {
        maker.updateSelection(changes);
        listSheet.closeSheetAfterDelay();
      }}
    />
  );

  const panel = (
    <BottomPanel contentStyle={styles.panel}>
      <PosePicker
        robot={robot}
        selectedPose={isOwnRobot ? pose : null}
        onSelect={(newPose) => maker.updateSelection({ stockId: null, pose: newPose })}
      />
      {isLandscape && <View style={styles.panelList}>{stickerList}</View>}
      <SendButton
        status={maker.status}
        onPress={maker.runMainAction}
        onMeasure={maker.setShareAnchor}
      />
    </BottomPanel>
  );

  const overlay = listSheet.isOpen && !isLandscape && (
    <ModalOverlay variant="sheet" onClose={listSheet.closeSheet}>
      <OverlayHeader title={t('pack.title')} icon={LayoutGrid} onClose={listSheet.closeSheet} />
      {stickerList}
    </ModalOverlay>
  );

  return (
    <ScreenLayout
      testID="StickerMakerScreen"
      background={<DottedBackground color={CHILD_COLORS.infoSoft} />}
      panel={panel}
      overlay={overlay}
    >
      <ScreenHeader
        back={{ label: t('common:back'), onPress: goBack }}
        trailing={
          isLandscape ? (
            // Balances the back button, so that the name is centered above the sticker.
            <View style={{ width: sizes.control }} />
          ) : (
            <IconButton
              icon={LayoutGrid}
              accessibilityLabel={t('pack.title')}
              onPress={listSheet.openSheet}
            />
          )
        }
      >
        {isOwnRobot && (
          <NameBannerSwitch
            name={robot.name}
            isChecked={hasNameBanner}
            onPress={() => maker.updateSelection({ hasNameBanner: !hasNameBanner })}
          />
        )}
      </ScreenHeader>
      <StickerStage
        ref={stickerViewRef}
        image={maker.image}
        bannerName={isOwnRobot && hasNameBanner ? robot.name : null}
        accessibilityLabel={
          isOwnRobot
            ? t('robotSticker', { name: robot.name, pose: t(`poses.${pose}`) })
            : t(`stock.${stockId}`)
        }
        hasFailed={hasFailed}
        onError={maker.reportLoadError}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.md },
  // Cancels the panel's padding, because the list pads its own scrolling content.
  panelList: { flex: 1, marginHorizontal: -SPACING.md },
});
