import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconButton, SPACING, useWindowLayout } from '@/design-system';
import type { RobotDesign } from '@/domain/robotRules';
import { findPlacedPart } from '@/domain/skeleton';

import type { RobotEditor } from '../hooks/useRobotEditor';
import type { TrayState } from '../hooks/useTrayState';
import { BUTTON_GAP } from '../scene/workshopLayout';
import { HintedPartCallout } from './HintedPartCallout';
import { PlacedPartMenu } from './PlacedPartMenu';
import { RandomizeButton } from './RandomizeButton';
import { SaveRefusalCallout } from './SaveRefusalCallout';

type Props = Pick<ViewProps, 'onLayout'> & {
  design: RobotDesign;
  editor: RobotEditor;
  trayState: TrayState;
  canRandomize: boolean;
  onRecord: () => void;
  onOpenManual: (partId: string) => void;
};

/** Fills the stage. The camera keeps the robot clear of two buttons in each column. */
export function StageControls({
  design,
  editor,
  trayState,
  canRandomize,
  onRecord,
  onOpenManual,
  onLayout,
}: Props) {
  const { t } = useTranslation(['builder', 'recorder']);
  const { sizes, isTablet } = useWindowLayout();
  const selectedPart = editor.selectedSlot && findPlacedPart(design.parts, editor.selectedSlot);
  const isHintedTabOpen = !trayState.isPaletteOpen && trayState.slot === editor.hintedTraySlot;

  return (
    <View
      testID="builder-stage"
      onLayout={onLayout}
      style={[
        styles.stage,
        { paddingHorizontal: sizes.gutter, paddingBottom: isTablet ? SPACING.sm : SPACING.xxs },
      ]}
    >
      <View style={styles.columns}>
        <View style={styles.column}>
          <IconButton
            icon={Undo}
            accessibilityLabel={t('undo')}
            isDisabled={!editor.canUndo}
            isSilent
            onPress={editor.undoLastEdit}
          />
          {canRandomize && <RandomizeButton onPress={editor.randomizeParts} />}
        </View>
        <View style={[styles.column, { width: sizes.largeControl }]}>
          {!isTablet && (
            <IconButton
              icon={Palette}
              accessibilityLabel={t('colors')}
              isSelected={trayState.isPaletteOpen}
              onPress={trayState.togglePalette}
            />
          )}
          <IconButton
            icon={Mic}
            tone={design.soundId === null ? 'surface' : 'primary'}
            accessibilityLabel={t('recorder:open')}
            onPress={onRecord}
          />
        </View>
      </View>
      {selectedPart && (
        <PlacedPartMenu
          key={selectedPart.slot}
          part={selectedPart.definition}
          colorScheme={design.colorScheme}
          onOpenManual={() => onOpenManual(selectedPart.definition.id)}
          onFlip={() => editor.flipSlot(selectedPart.slot)}
          onRemove={() => editor.clearSlot(selectedPart.slot)}
        />
      )}
      {editor.pendingHint && !selectedPart && !editor.refusal && isHintedTabOpen && (
        <HintedPartCallout partId={editor.pendingHint.partId} colorScheme={design.colorScheme} />
      )}
      {editor.refusal && (
        <SaveRefusalCallout refusal={editor.refusal} colorScheme={design.colorScheme} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: BUTTON_GAP,
    pointerEvents: 'box-none',
  },
  columns: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  column: { alignItems: 'center', gap: BUTTON_GAP, pointerEvents: 'box-none' },
});
