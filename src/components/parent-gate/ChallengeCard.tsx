import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createActivationProps, PARENT_COLORS, RADII } from '@/design-system';
import type { GateCard } from '@/domain/gateChallenge';

import { CardShapes } from './CardShapes';
import { HoldProgressOutline } from './HoldProgressOutline';

/** In points. Larger than a card, so that only leaving the card ends a hold. */
const MAX_FINGER_TRAVEL = 200;

type Props = {
  card: GateCard;
  accessibilityLabel: string;
  isHeld: boolean;
  onHoldStart: () => void;
  onHoldEnd: () => void;
  /** A screen reader's activate action, which replaces the hold. */
  onActivate: () => void;
};

export function ChallengeCard(props: Props) {
  const { card, accessibilityLabel, isHeld, onHoldStart, onHoldEnd, onActivate } = props;
  const holdGesture = Gesture.LongPress()
    .withTestId(accessibilityLabel)
    .runOnJS(true)
    .maxDistance(MAX_FINGER_TRAVEL)
    .onBegin(onHoldStart)
    .onFinalize(onHoldEnd);

  return (
    <GestureDetector gesture={holdGesture} touchAction="manipulation">
      <View
        accessible
        role="button"
        accessibilityLabel={accessibilityLabel}
        {...createActivationProps(onActivate)}
        style={styles.card}
      >
        <View style={[styles.face, isHeld && styles.heldFace]}>
          <CardShapes card={card} />
        </View>
        {isHeld && <HoldProgressOutline borderRadius={RADII.chip} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: PARENT_COLORS.border,
    backgroundColor: PARENT_COLORS.surface,
  },
  heldFace: { backgroundColor: PARENT_COLORS.surfaceMuted },
});
