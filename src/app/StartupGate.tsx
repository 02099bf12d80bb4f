import { hide as hideSplashScreen } from 'expo-splash-screen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS } from '@/design-system';
import { useHydrationStatus } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { FailureScreen, type FailureScreenProps } from './FailureScreen';
import { useBundledFonts } from './useBundledFonts';

const TEXT_KEYS = { failed: 'loadFailure', newerVersion: 'updateRequired' } as const;

type Props = { FailureView?: ComponentType<FailureScreenProps>; children: ReactNode };

/** Mounts `children` only after hydration succeeds, so that no screen can overwrite stored data. */
export function StartupGate({ FailureView = FailureScreen, children }: Props) {
  const { t } = useTranslation();
  const stores = useStores();
  const hydrationStatus = useHydrationStatus();
  const isLoading = !useBundledFonts() || hydrationStatus === 'loading';

  useEffect(() => {
    void stores.hydrateRecords();
  }, [stores]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return <View testID="startup-placeholder" style={styles.placeholder} />;
  }
  if (hydrationStatus === 'ready') {
    return children;
  }
  return (
    <FailureView
      title={t(`${TEXT_KEYS[hydrationStatus]}.title`)}
      message={t(`${TEXT_KEYS[hydrationStatus]}.message`)}
      action={{ icon: RefreshCw, label: t('retry'), onPress: () => void stores.hydrateRecords() }}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, backgroundColor: CHILD_COLORS.background },
});
