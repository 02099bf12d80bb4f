import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AvatarPortrait } from '@/components/AvatarPortrait';
import { ConfirmDialog } from '@/design-system';
import type { Profile } from '@/domain/records';
import { useCloudState, useRobotCount, useSyncState } from '@/state/hooks';

const PORTRAIT_SIZE = 140;

type Props = { profile: Profile; onDelete: () => void; onClose: () => void };

function getMessageKey(robotCount: number) {
  if (robotCount === 0) {
    return 'deleteDialog.noRobots';
  }
  return robotCount === 1 ? 'deleteDialog.oneRobot' : 'deleteDialog.manyRobots';
}

export function DeleteProfileDialog({ profile, onDelete, onClose }: Props) {
  const { t } = useTranslation(['profiles', 'account', 'common']);
  const robotCount = useRobotCount(profile.id);
  const { cursor } = useCloudState();
  const signInStatus = useSyncState().credentials ? 'signedIn' : 'signedOut';
  const sentences = [t(getMessageKey(robotCount), { robotCount })];
  if (signInStatus === 'signedIn' || cursor !== null) {
    sentences.push(t(`account:profileDeletion.${signInStatus}`));
  }

  return (
    <ConfirmDialog
      title={t('deleteDialog.title', { nickname: profile.nickname })}
      message={sentences.join(' ')}
      illustration={<AvatarPortrait avatarColor={profile.avatarColor} width={PORTRAIT_SIZE} />}
      secondaryAnswer={{ icon: Undo, label: t('deleteDialog.cancel'), onPress: onClose }}
      primaryAnswer={{
        icon: Trash,
        label: t('deleteDialog.confirm'),
        tone: 'danger',
        onPress: onDelete,
      }}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}
