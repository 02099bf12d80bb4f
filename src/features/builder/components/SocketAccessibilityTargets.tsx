import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createActivationProps } from '@/design-system';
import type { PlacementSlot } from '@/domain/slots';
import { usePartText } from '@/hooks/usePartText';

import { projectPoint } from '../scene/geometry';
import { computeSlotBounds, getModelSocket } from '../scene/robotModel';
import type { WorkshopView } from '../scene/workshopView';

type Props = {
  view: WorkshopView;
  onPartActivate: (slot: PlacementSlot) => void;
  onEmptySocketActivate: (slot: PlacementSlot) => void;
};

/** Invisible elements over the robot's sockets, through which a screen reader taps the canvas. */
export function SocketAccessibilityTargets({ view, onPartActivate, onEmptySocketActivate }: Props) {
  const { t } = useTranslation('builder');
  const getPartText = usePartText();
  const { model, camera, pulsingSlots, hintedSlot, selectedSlot } = view;

  function formatLabel(slot: PlacementSlot): string {
    const socket = t(`sockets.${slot}`);
    const placement = getModelSocket(model, slot).dragSource?.sprites[0]?.placement;
    if (!placement) {
      return t(pulsingSlots.includes(slot) ? 'socketLabel.needed' : 'socketLabel.empty', {
        socket,
      });
    }
    const { name } = getPartText(placement.partId);
    return t(placement.flipped ? 'socketLabel.flipped' : 'socketLabel.filled', { socket, name });
  }

  function computeFrame(slot: PlacementSlot) {
    const bounds = computeSlotBounds(model, slot);
    const [left, top] = projectPoint(camera, [bounds.left, bounds.top]);
    const [right, bottom] = projectPoint(camera, [bounds.right, bounds.bottom]);
    return { left, top, width: right - left, height: bottom - top };
  }

  return model.sockets.map(({ slot, dragSource }) => {
    const label = formatLabel(slot);
    const handleActivate = () => (dragSource ? onPartActivate(slot) : onEmptySocketActivate(slot));
    return (
      <View
        key={slot}
        accessible
        role="button"
        accessibilityLabel={slot === hintedSlot ? t('hintedPart.label', { label }) : label}
        accessibilityHint={t(dragSource ? 'hints.placedPart' : 'hints.emptySocket')}
        aria-selected={slot === selectedSlot}
        {...createActivationProps(handleActivate)}
        style={[styles.target, computeFrame(slot)]}
      />
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', pointerEvents: 'none' },
});
