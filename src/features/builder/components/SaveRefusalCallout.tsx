import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { HintCallout, Icon, SPACING, useWindowLayout } from '@/design-system';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';

import type { SaveRefusal } from '../saveRefusal';
import { SlotPictogram } from './SlotPictogram';

type Props = { refusal: SaveRefusal; colorScheme: number };

export function SaveRefusalCallout({ refusal, colorScheme }: Props) {
  const { t } = useTranslation('builder');
  const pictogramSize = useWindowLayout().sizes.control - SPACING.sm;
  const message = t(`refusals.${refusal.reason}`);
  useSpokenPrompt(message, refusal);

  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message, refusal]);

  const pictogram = (
    <View style={styles.pictogram}>
      <Icon icon={Plus} />
      <SlotPictogram slot={refusal.traySlot} colorScheme={colorScheme} size={pictogramSize} />
    </View>
  );

  return (
    <HintCallout message={message} pictogram={pictogram} tailEdge="top" style={styles.callout} />
  );
}

const styles = StyleSheet.create({
  callout: { paddingVertical: SPACING.xxs },
  pictogram: { flexDirection: 'row', alignItems: 'center' },
});
