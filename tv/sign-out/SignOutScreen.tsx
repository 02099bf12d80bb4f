import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdultIllustration } from '@/components/parent-gate/AdultIllustration';
import { LockCountdown } from '@/components/parent-gate/LockCountdown';
import { useLockCountdown } from '@/components/parent-gate/useLockCountdown';
import { AppText, PARENT_COLORS, RADII, SPACING, ThemeScope } from '@/design-system';
import { useAccountRequest } from '@/hooks/useAccountRequest';
import { useGoBack } from '@/hooks/useGoBack';
import { useSyncState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles, useTvScale } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { RemoteChallenge } from './RemoteChallenge';

const ILLUSTRATION_SIZE = 140;

export function SignOutScreen() {
  const { t } = useTranslation(['tv', 'parent', 'account']);
  const styles = useStyles();
  const scale = useTvScale();
  const goBack = useGoBack();
  const { account } = useStores();
  const email = useSyncState().credentials?.email;
  const { errorMessage, sendRequest } = useAccountRequest();
  const lockRemainingS = useLockCountdown();
  const isLocked = lockRemainingS > 0;

  return (
    <ThemeScope theme="parent">
      <TvScreenLayout>
        <View style={styles.columns}>
          <FocusGroup style={styles.summary}>
            <AdultIllustration size={ILLUSTRATION_SIZE * scale} />
            <AppText variant="title" role="heading" isCentered>
              {t('parent:gate.title')}
            </AppText>
            <AppText color="textSubtle" isCentered numberOfLines={5} style={styles.message}>
              {t('signOut.summary', { email })}
            </AppText>
            {/* The key moves the focus here when the lock removes the cards. */}
            <TvButton
              key={String(isLocked)}
              icon={X}
              label={t('account:cancel')}
              isPreferred={isLocked}
              onPress={goBack}
            />
          </FocusGroup>
          {isLocked ? (
            <View style={styles.lock}>
              <LockCountdown remainingS={lockRemainingS} scale={scale} />
            </View>
          ) : (
            <RemoteChallenge
              actionErrorMessage={errorMessage}
              onPass={() => sendRequest(account.signOut)}
            />
          )}
        </View>
      </TvScreenLayout>
    </ThemeScope>
  );
}

const useStyles = createScaledStyles({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  summary: {
    width: 328,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: PARENT_COLORS.backgroundStrong,
  },
  message: { marginBottom: SPACING.md },
  lock: { flex: 1, justifyContent: 'center' },
});
