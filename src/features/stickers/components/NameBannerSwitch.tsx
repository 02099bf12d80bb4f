import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, ChipButton, Icon } from '@/design-system';

type Props = { name: string; isChecked: boolean; onPress: () => void };

export function NameBannerSwitch({ name, isChecked, onPress }: Props) {
  const { t } = useTranslation('stickers');

  return (
    <ChipButton
      role="switch"
      accessibilityLabel={t('nameBanner', { name })}
      isChecked={isChecked}
      onPress={onPress}
      tone={isChecked ? 'selected' : 'surface'}
    >
      <Icon icon={isChecked ? Check : Tag} />
      <AppText variant="bodyStrong" numberOfLines={2} adjustsFontSizeToFit style={styles.name}>
        {name}
      </AppText>
    </ChipButton>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
