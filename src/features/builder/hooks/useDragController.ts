import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Point } from '@/domain/shapes';
import { useServices } from '@/services/ServicesContext';

import { advanceDrag, createDrag, type PartDrag, type PartDrop } from '../scene/partDrag';
import type { DragSource } from '../scene/partSprite';
import type { WorkshopView } from '../scene/workshopView';
import { useBuilderFeedback } from './useBuilderFeedback';
import type { RobotEditor } from './useRobotEditor';

export type DragController = ReturnType<typeof useDragController>;

/**
 * Tracks one drag for each finger on the UI thread, so that no finger blocks another. The returned
 * functions are worklets that take window points. React renders only when a drag ends.
 */
export function useDragController(view: WorkshopView, editor: RobotEditor) {
  const { transition, dropPart, tapTrayPart, toggleSelection } = editor;
  const { haptics } = useServices();
  const playFeedback = useBuilderFeedback();
  const drags = useSharedValue<PartDrag[]>([]);

  // Every drop starts a transition. Removing the part earlier would hide it for a few frames.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      drags.set(drags.get().filter((drag) => drag.phase !== 'dropped'));
    });
  }, [drags, transition]);

  const playSnapHaptic = () => haptics.playPattern('press');

  const findHeldDrag = (id: string) => {
    'worklet';
    return drags.get().find((drag) => drag.id === id && drag.phase !== 'dropped');
  };

  const listOtherDrags = (id: string) => {
    'worklet';
    return drags.get().filter((drag) => drag.id !== id);
  };

  const replaceDrag = (nextDrag: PartDrag) => {
    'worklet';
    drags.set(drags.get().map((drag) => (drag.id === nextDrag.id ? nextDrag : drag)));
  };

  const startDrag = (id: string, source: DragSource, pointer: Point) => {
    'worklet';
    drags.set(listOtherDrags(id).concat(createDrag(view, id, source, pointer)));
  };

  const moveDrag = (id: string, pointer: Point) => {
    'worklet';
    const drag = findHeldDrag(id);
    if (!drag) {
      return;
    }
    const nextDrag = advanceDrag(view, drag, pointer);
    replaceDrag(nextDrag);
    if (nextDrag.phase !== drag.phase) {
      scheduleOnRN(playFeedback, 'pickUp');
    } else if (nextDrag.isSnapped && !drag.isSnapped) {
      scheduleOnRN(playSnapHaptic);
    }
  };

  const endDrag = (id: string, isCompleted: boolean) => {
    'worklet';
    const drag = findHeldDrag(id);
    if (!drag) {
      return;
    }
    const { fromSlot, startPointer, center } = drag;
    const { placement } = drag.sprite;
    if (drag.phase === 'moving') {
      const releaseOutcome = drag.isSnapped ? 'snapped' : 'missed';
      const outcome: PartDrop['outcome'] = isCompleted ? releaseOutcome : 'cancelled';
      replaceDrag({ ...drag, phase: 'dropped' });
      scheduleOnRN(dropPart, { outcome, placement, fromSlot, startPointer, center });
      return;
    }
    drags.set(listOtherDrags(id));
    if (isCompleted && fromSlot) {
      scheduleOnRN(toggleSelection, fromSlot);
    } else if (isCompleted) {
      scheduleOnRN(tapTrayPart, placement.partId);
    }
  };

  return { drags, findHeldDrag, startDrag, moveDrag, endDrag };
}
