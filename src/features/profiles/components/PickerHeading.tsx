import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SPACING } from '@/design-system';

type Props = { subtitle?: string };

export function PickerHeading({ subtitle }: Props) {
  const { t } = useTranslation('profiles');

  return (
    <View style={styles.heading}>
      <AppText variant="display" role="heading" isCentered>
        {t('picker.appName')}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="bodyStrong" color="textSubtle" isCentered>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
