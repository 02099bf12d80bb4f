import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import { AppText, ChipButton, Icon, SPACING, useWindowLayout } from '@/design-system';
import { countCodePoints } from '@/domain/typedText';

/** A longer name needs two lines between the corner buttons of a phone. */
const MAX_SINGLE_LINE_LENGTH = 10;
const ICON_SCALE = 0.8;

type Props = Pick<ViewProps, 'style'> & { name: string; onPress: () => void };

export function NameButton({ name, onPress, style }: Props) {
  const { t } = useTranslation('robotDetail');
  const { sizes, isTablet } = useWindowLayout();
  const isSingleLine = isTablet || countCodePoints(name) <= MAX_SINGLE_LINE_LENGTH;

  return (
    <ChipButton
      accessibilityLabel={t('rename.open', { name })}
      onPress={onPress}
      style={[isSingleLine ? styles.singleLine : styles.twoLines, style]}
    >
      <AppText
        variant={isSingleLine ? 'heading' : 'bodyStrong'}
        isCentered
        numberOfLines={isSingleLine ? 1 : 2}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </AppText>
      <Icon icon={Pencil} size={sizes.icon * ICON_SCALE} />
    </ChipButton>
  );
}

const styles = StyleSheet.create({
  singleLine: { paddingLeft: SPACING.lg },
  twoLines: { paddingRight: SPACING.sm },
  name: { flexShrink: 1 },
});
