import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconBadge, SPACING } from '@/design-system';
import { useSyncState } from '@/state/hooks';

import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const BADGE_DIAMETER = 40;

type Props = {
  hasFailure: boolean;
  hasProfiles: boolean;
  isPreferred: boolean;
  onFocus: () => void;
  onSignOut: () => void;
};

export function AccountFooter({ hasFailure, hasProfiles, onSignOut, ...focusProps }: Props) {
  const { t } = useTranslation(['tv', 'account']);
  const styles = useStyles();
  const scale = useTvScale();
  const email = useSyncState().credentials?.email;

  return (
    <FocusGroup isRow style={styles.footer}>
      <IconBadge
        icon={hasFailure ? CloudOff : Cloud}
        tone={hasFailure ? 'primary' : 'successSoft'}
        diameter={BADGE_DIAMETER * scale}
      />
      <View style={styles.texts}>
        {hasFailure && hasProfiles && (
          <View role="alert">
            <AppText variant="label">{t('profiles.refreshFailed')}</AppText>
            <AppText variant="caption">{t('noData.instruction')}</AppText>
          </View>
        )}
        <AppText variant="caption" color="textSubtle" numberOfLines={1}>
          {t('profiles.signedInAs', { email })}
        </AppText>
      </View>
      <TvButton
        icon={Lock}
        label={t('account:actions.signOut.label')}
        onPress={onSignOut}
        {...focusProps}
      />
    </FocusGroup>
  );
}

const useStyles = createScaledStyles({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 64 },
  texts: { flex: 1 },
});
