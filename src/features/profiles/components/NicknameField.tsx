import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SPACING, TextField } from '@/design-system';
import type { TextValidationError } from '@/domain/typedText';

type Props = {
  value: string;
  error: TextValidationError | undefined;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
};

function formatError(t: TFunction<'profiles'>, error: TextValidationError): string {
  switch (error.status) {
    case 'empty':
      return t('nickname.empty');
    case 'tooLong':
      return t('nickname.tooLong', { maxLength: error.maxLength });
    case 'invalidCharacter':
      return t('nickname.invalidCharacter', { character: error.character });
  }
}

/** It sets no `maxLength`, which would truncate pasted text and counts UTF-16 code units. */
export function NicknameField({ error, ...inputProps }: Props) {
  const { t } = useTranslation('profiles');

  return (
    <View style={styles.field}>
      <TextField
        label={t('nickname.label')}
        errorMessage={error && formatError(t, error)}
        autoCapitalize="words"
        autoCorrect={false}
        // Autofill would offer the owner's full name.
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
        {...inputProps}
      />
      {!error && (
        <AppText variant="caption" color="textSubtle" style={styles.hint}>
          {t('nickname.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xxs },
  hint: { paddingHorizontal: SPACING.xs },
});
