import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconBadge, type IconComponent } from '@/design-system';

const BADGE_DIAMETER = 72;

type Props = {
  icon: IconComponent;
  tone: 'primary' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function AccountDialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation(['account', 'common']);

  return (
    <ConfirmDialog
      title={title}
      message={message}
      illustration={<IconBadge icon={icon} tone={tone} diameter={BADGE_DIAMETER} />}
      secondaryAnswer={{ icon: Undo, label: t('cancel'), onPress: onCancel }}
      primaryAnswer={{ icon, tone, label: confirmLabel, onPress: onConfirm }}
      closeLabel={t('common:close')}
      onClose={onCancel}
    />
  );
}
