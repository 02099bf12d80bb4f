import { useDeferredValue } from 'react';
import type { ViewStyle } from 'react-native';

import { BottomPanel } from '@/design-system';
import type { RobotDesign } from '@/domain/robotRules';

import type { DragController } from '../hooks/useDragController';
import type { RobotEditor } from '../hooks/useRobotEditor';
import type { TrayState } from '../hooks/useTrayState';
import type { TrayLayout } from '../trayLayout';
import { ColorSchemePicker } from './ColorSchemePicker';
import { PartTray } from './PartTray';
import { SlotTabs } from './SlotTabs';

/**
 * The tiles scroll to the edges of the panel, so it has no padding along the scroll axis. Each tile
 * includes the gap on its right.
 */
function getContentStyle({ isVertical, bounds, padding, gap }: TrayLayout): ViewStyle {
  return isVertical
    ? {
        flexDirection: 'row',
        gap,
        paddingLeft: padding,
        paddingRight: padding - gap,
        paddingTop: 0,
        paddingBottom: 0,
      }
    : {
        height: bounds.bottom - bounds.top,
        gap,
        paddingHorizontal: 0,
        paddingTop: padding,
        paddingBottom: padding,
      };
}

type Props = {
  design: RobotDesign;
  editor: RobotEditor;
  tray: TrayLayout;
  trayState: TrayState;
  dragController: DragController;
};

export function BuilderPanel({ design, editor, tray, trayState, dragController }: Props) {
  // The robot changes color at once; rasterizing the thumbnails again can follow.
  const thumbnailColorScheme = useDeferredValue(design.colorScheme);
  const closedHintedTab =
    editor.hintedTraySlot === trayState.slot ? undefined : editor.hintedTraySlot;

  return (
    <BottomPanel contentStyle={getContentStyle(tray)}>
      {trayState.isPaletteOpen ? (
        <ColorSchemePicker
          variant="grid"
          colorScheme={design.colorScheme}
          onSelect={editor.setColorScheme}
        />
      ) : (
        <>
          <SlotTabs
            tray={tray}
            activeSlot={trayState.slot}
            highlightedSlot={editor.refusal?.traySlot ?? closedHintedTab}
            colorScheme={thumbnailColorScheme}
            onSelect={trayState.openTab}
          />
          <PartTray
            // A new list starts at its first tile, or at the hinted one.
            key={`${trayState.slot}/${tray.isVertical}`}
            slot={trayState.slot}
            hintedPartId={editor.pendingHint?.partId}
            placements={design.parts}
            colorScheme={thumbnailColorScheme}
            tray={tray}
            dragController={dragController}
            onPress={editor.tapTrayPart}
          />
        </>
      )}
    </BottomPanel>
  );
}
