import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type BlurEvent, type FocusEvent } from 'react-native';

import { CHILD_COLORS, FONT_FAMILIES, Icon, RADII, SPACING } from '@/design-system';

import { FocusCard } from '../focus/FocusCard';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const ICON_SIZE = 24;
const FOCUSED_SCALE = 1.02;

type Props = {
  value: string;
  isPreferred: boolean;
  onFocus: () => void;
  onChange: (value: string) => void;
  onSubmit: () => void;
};

/** A press opens the system keyboard. Android TV's remote cannot reliably focus a bare input. */
export function EmailField({ value, onChange, onSubmit, ...focusProps }: Props) {
  const { t } = useTranslation(['tv', 'account']);
  const styles = useStyles();
  const scale = useTvScale();
  const inputRef = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);

  /**
   * `Pressable` takes a bubbled event for its own. A blur that arrived after the remote's focus had
   * returned from the keyboard would remove the card's ring.
   */
  function handleEditingChange(event: FocusEvent | BlurEvent, hasInputFocus: boolean) {
    event.stopPropagation();
    setIsEditing(hasInputFocus);
  }

  return (
    <FocusCard
      accessibilityLabel={t('account:signIn.email.label')}
      aria-valuetext={value}
      focusedScale={FOCUSED_SCALE}
      hasFocusWithin={isEditing}
      onPress={() => inputRef.current?.focus()}
      style={styles.field}
      {...focusProps}
    >
      <Icon icon={Mail} size={ICON_SIZE * scale} color={CHILD_COLORS.textSubtle} />
      <TextInput
        ref={inputRef}
        value={value}
        placeholder={t('signIn.placeholder')}
        placeholderTextColor={CHILD_COLORS.textSubtle}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onFocus={(event) => handleEditingChange(event, true)}
        onBlur={(event) => handleEditingChange(event, false)}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
    </FocusCard>
  );
}

const useStyles = createScaledStyles({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: 56,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 20,
    color: CHILD_COLORS.text,
  },
});
