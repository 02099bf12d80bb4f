import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintCallout, Icon, SPACING, useWindowLayout } from '@/design-system';
import { getPart } from '@/domain/partCatalog';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

type Props = { partId: string; colorScheme: number };

export function HintedPartCallout({ partId, colorScheme }: Props) {
  const { t } = useTranslation('builder');
  const pictogramSize = useWindowLayout().sizes.control - SPACING.sm;
  const message = t('hintedPart.prompt');
  useSpokenPrompt(message);

  const pictogram = (
    <View style={styles.pictogram}>
      <PartThumbnail part={getPart(partId)} colorScheme={colorScheme} size={pictogramSize} />
      <Icon icon={Pointer} />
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
