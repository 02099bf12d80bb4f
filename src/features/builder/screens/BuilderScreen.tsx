import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { ShowroomFullDialog } from '@/components/showroom-full/ShowroomFullDialog';
import { IconButton, ScreenHeader, ScreenLayout, useWindowLayout } from '@/design-system';
import { getPart } from '@/domain/partCatalog';
import type { PartSlot, PlacementSlot } from '@/domain/slots';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { useDraftDesign, useDraftRobotId, useRobot, useShowroomRobots } from '@/state/hooks';

import { computeBuildThrustToWeight } from '../buildThrustToWeight';
import { BuilderPanel } from '../components/BuilderPanel';
import { BuilderTutorial } from '../components/BuilderTutorial';
import { ColorSchemePicker } from '../components/ColorSchemePicker';
import { DetachedPartsLayer } from '../components/DetachedPartsLayer';
import { SocketAccessibilityTargets } from '../components/SocketAccessibilityTargets';
import { StageControls } from '../components/StageControls';
import { ThrustToWeightIndicator } from '../components/ThrustToWeightIndicator';
import { UnsavedChangesDialog } from '../components/UnsavedChangesDialog';
import { WorkshopScene } from '../components/WorkshopScene';
import { useBuilderExit } from '../hooks/useBuilderExit';
import { useBuilderLayout } from '../hooks/useBuilderLayout';
import { useDragController } from '../hooks/useDragController';
import { useEditAnnouncements } from '../hooks/useEditAnnouncements';
import { useRobotEditor } from '../hooks/useRobotEditor';
import { useTrayState } from '../hooks/useTrayState';
import { useWorkshopView } from '../hooks/useWorkshopView';

/** After a test the legs are the likeliest swap; a new robot starts with its torso. */
function getInitialTab({
  robotId,
  arenaId,
  traySlot,
  hintedPlacement,
}: RouteParams['Builder']): PartSlot {
  if (hintedPlacement) {
    return getPart(hintedPlacement.partId).slot;
  }
  if (arenaId) {
    return traySlot ?? 'legs';
  }
  return robotId ? 'head' : 'torso';
}

export function BuilderScreen(screenProps: ScreenProps<'Builder'>) {
  const { navigation } = screenProps;
  const { params } = screenProps.route;
  const { t } = useTranslation(['builder', 'common']);
  const { isTablet } = useWindowLayout();
  const robotId = useDraftRobotId(params.robotId);
  const design = useDraftDesign(robotId);
  const isNewRobot = useRobot(robotId) === undefined;
  const isFirstRobot = useShowroomRobots().length === 0;

  const layout = useBuilderLayout();
  const trayState = useTrayState(getInitialTab(params));
  const editor = useRobotEditor(robotId, params.hintedPlacement);
  const view = useWorkshopView(design, editor, layout.workshop, trayState.slot);
  const dragController = useDragController(view, editor);
  const exit = useBuilderExit(screenProps, robotId, (refusal) => {
    editor.showRefusal(refusal);
    trayState.openTab(refusal.traySlot);
  });
  useEditAnnouncements(design.parts);

  function handleEmptyTap(markerSlot: PlacementSlot | null) {
    editor.clearSelection();
    if (markerSlot) {
      trayState.openTabForSocket(markerSlot);
    }
    // The hinted socket glows like the hinted tile, so a tap on either places the part.
    if (markerSlot === editor.pendingHint?.slot) {
      editor.tapTrayPart(editor.pendingHint.partId);
    }
  }

  const background = layout.isMeasured && (
    <>
      <WorkshopScene
        layout={layout.workshop}
        view={view}
        transition={editor.transition}
        dragController={dragController}
        onEmptyTap={handleEmptyTap}
      />
      <SocketAccessibilityTargets
        view={view}
        onPartActivate={editor.toggleSelection}
        onEmptySocketActivate={handleEmptyTap}
      />
    </>
  );

  const panel = (
    <BuilderPanel
      design={design}
      editor={editor}
      tray={layout.tray}
      trayState={trayState}
      dragController={dragController}
    />
  );

  const overlay = (
    <>
      <DetachedPartsLayer
        view={view}
        tray={layout.tray}
        transition={editor.transition}
        colorScheme={design.colorScheme}
        drags={dragController.drags}
      />
      {isFirstRobot && !exit.isUnsavedChangesDialogOpen && (
        <BuilderTutorial
          parts={design.parts}
          stage={layout.workshop.stage}
          tray={layout.tray}
          trayState={trayState}
        />
      )}
      {exit.isShowroomFullDialogOpen && <ShowroomFullDialog onClose={exit.closeDialog} />}
      {exit.isUnsavedChangesDialogOpen && (
        <UnsavedChangesDialog
          design={design}
          onKeep={exit.keepChanges}
          onDiscard={exit.discardChanges}
          onClose={exit.closeDialog}
        />
      )}
    </>
  );

  const saveButton = (
    <IconButton
      icon={Check}
      tone="success"
      size="largeControl"
      accessibilityLabel={t('save')}
      isSilent
      isHighlighted={editor.isHintApplied}
      onPress={exit.saveRobot}
    />
  );

  return (
    <ScreenLayout testID="BuilderScreen" background={background} panel={panel} overlay={overlay}>
      <ScreenHeader
        back={{ label: t('common:back'), onPress: navigation.goBack }}
        trailing={saveButton}
      >
        <ThrustToWeightIndicator thrustToWeight={computeBuildThrustToWeight(design.parts)} />
      </ScreenHeader>
      <StageControls
        design={design}
        editor={editor}
        trayState={trayState}
        canRandomize={isNewRobot}
        onRecord={() => navigation.navigate('Recorder', { robotId })}
        onOpenManual={(pageId) => navigation.navigate('ManualPage', { pageId })}
        onLayout={layout.onStageLayout}
      />
      {isTablet && (
        <ColorSchemePicker
          variant="strip"
          colorScheme={design.colorScheme}
          onSelect={editor.setColorScheme}
        />
      )}
    </ScreenLayout>
  );
}
