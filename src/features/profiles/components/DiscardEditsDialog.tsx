import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import { ConfirmDialog } from '@/design-system';

const AVATAR_SIZE = 96;

type Props = { avatarColor: number; onDiscard: () => void; onClose: () => void };

export function DiscardEditsDialog({ avatarColor, onDiscard, onClose }: Props) {
  const { t } = useTranslation(['profiles', 'common']);

  return (
    <ConfirmDialog
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      illustration={<ProfileAvatar variant="head" avatarColor={avatarColor} size={AVATAR_SIZE} />}
      secondaryAnswer={{ icon: Trash, label: t('discardDialog.confirm'), onPress: onDiscard }}
      primaryAnswer={{
        icon: Pencil,
        label: t('discardDialog.cancel'),
        tone: 'primary',
        onPress: onClose,
      }}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}
