import { useTranslation } from 'react-i18next';

import { SpinnerIcon } from '@/components/SpinnerIcon';
import { PrimaryButton, type IconComponent } from '@/design-system';

type Props = { icon: IconComponent; label: string; isPending: boolean; onPress: () => void };

export function SubmitButton({ icon, label, isPending, onPress }: Props) {
  const { t } = useTranslation('account');

  return (
    <PrimaryButton
      icon={isPending ? SpinnerIcon : icon}
      label={isPending ? t('pending') : label}
      onPress={onPress}
    />
  );
}
