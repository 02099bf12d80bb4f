import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useScreenReaderAnnouncement } from '../hooks/useScreenReaderAnnouncement';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { useLabelVisibility } from '../theme/LabelVisibilityContext';
import { useThemeColors, useThemeId } from '../theme/ThemeScope';
import { PHONE_SIZES, RADII, SPACING } from '../tokens/dimensions';
import { TEXT_VARIANTS } from '../tokens/typography';

const ERROR_ICON_SIZE = 20;

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** The accessibility label, also displayed while labels are visible. */
  label: string;
  errorMessage?: string;
  /** Displays the text large, spaced and centered. */
  isCode?: boolean;
  /** A control on the right of the input. */
  trailing?: ReactNode;
};

export function TextField({ label, errorMessage, isCode, trailing, ...inputProps }: Props) {
  const colors = useThemeColors();
  const hasLabels = useLabelVisibility();
  const { maxScale, ...font } = TEXT_VARIANTS[useThemeId() === 'parent' ? 'body' : 'heading'];
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const validBorderColor = isFocused ? colors.text : colors.outline;
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : validBorderColor,
  };

  useScreenReaderAnnouncement(errorMessage ?? null);

  return (
    <View style={styles.field}>
      {hasLabels && (
        <AppText variant="caption" color="textSubtle" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.inputRow}>
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={maxScale}
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.text}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, font, isCode && styles.code, inputColors]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && (
        <View style={styles.errorRow}>
          <Icon icon={CircleAlert} size={ERROR_ICON_SIZE} color={colors.danger} />
          <AppText variant="caption" color="danger" role="alert" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xxs },
  label: { paddingHorizontal: SPACING.xs, textTransform: 'uppercase' },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: PHONE_SIZES.control,
    paddingHorizontal: SPACING.md,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderWidth: 2,
    borderRadius: RADII.group,
  },
  code: {
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
    letterSpacing: SPACING.xs,
    textAlign: 'center',
  },
  errorRow: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  errorText: { flex: 1 },
});
