import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaleInView } from '@/components/ScaleInView';
import {
  CHILD_COLORS,
  IconBadge,
  RADII,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';

import { isSearchFinished, type HintSearch } from '../arenaState';
import type { Explanation } from '../explanation';
import { useExplanationText, useHintText } from '../hooks/useResultTexts';
import type { TestDesign } from '../scene/arenaScene';
import { BubbleMessage } from './BubbleMessage';
import { ExplanationPicture } from './ExplanationPicture';
import { HintButton } from './HintButton';
import { HintedChange } from './HintedChange';
import { SearchIndicator } from './SearchIndicator';

const TAIL_SIZE = 18;
const PRESSED_SCALE = 0.96;

type ContentProps = {
  design: TestDesign;
  explanation: Explanation;
  /** Null until the child asks for a hint. */
  hintSearch: HintSearch | null;
};

function BubbleContent({ design, explanation, hintSearch }: ContentProps) {
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();

  switch (hintSearch?.status) {
    case 'searching':
      return <BubbleMessage picture={<SearchIndicator />} message={t('hint.searching')} />;
    case 'found':
      return <HintedChange design={design} hint={hintSearch.hint} />;
    case 'notFound': {
      const diameter = sizes.control - SPACING.sm;
      const wrenches = (
        <View style={{ width: sizes.mainAction, height: sizes.mainAction }}>
          <IconBadge icon={Wrench} tone="selected" diameter={diameter} />
          <View style={styles.secondWrench}>
            <IconBadge icon={Wrench} tone="primary" diameter={diameter} />
          </View>
        </View>
      );
      return <BubbleMessage picture={wrenches} message={t('hint.notFound')} />;
    }
    default:
      return (
        <BubbleMessage
          picture={
            <ExplanationPicture explanation={explanation} colorScheme={design.colorScheme} />
          }
          message={t(`explanations.${explanation.id}`)}
        />
      );
  }
}

type Props = ContentProps & { onRequestHint: () => void; onSwapPart: () => void };

/**
 * A robot whose speech bubble shows why the run failed and, on request, its hint. The pictures in
 * the bubble look like the Builder's tiles, so a tap on it takes the next step too.
 */
export function ExplanationCard({ onRequestHint, onSwapPart, ...contentProps }: Props) {
  const { design, explanation, hintSearch } = contentProps;
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();
  const explanationText = useExplanationText(explanation);
  const hintText = useHintText(design.parts, hintSearch);
  const isAnswered = isSearchFinished(hintSearch);

  return (
    <View style={styles.row}>
      <ScaleInView key={hintSearch?.status} style={styles.bubbleFrame}>
        <TapTarget
          accessibilityLabel={hintText ?? explanationText}
          accessibilityHint={t(isAnswered ? 'swapPart' : 'hint.request')}
          onPress={isAnswered ? onSwapPart : onRequestHint}
          pressedScale={PRESSED_SCALE}
          // The same height in every state keeps the robot under the child's finger.
          style={[styles.bubble, { minHeight: sizes.mainAction + sizes.icon - SPACING.xxs }]}
        >
          <View style={styles.tail} />
          <BubbleContent {...contentProps} />
        </TapTarget>
      </ScaleInView>
      <HintButton isRequested={hintSearch !== null} onPress={onRequestHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bubbleFrame: { flex: 1 },
  bubble: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.backgroundStrong,
  },
  tail: {
    position: 'absolute',
    right: -TAIL_SIZE / 3,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: SPACING.xxs,
    backgroundColor: CHILD_COLORS.backgroundStrong,
    transform: [{ rotate: '45deg' }],
  },
  secondWrench: { position: 'absolute', right: 0, bottom: 0 },
});
