import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TutorialPointer } from '@/components/tutorial/TutorialPointer';
import { PrimaryButton, SPACING, useWindowLayout } from '@/design-system';

import type { ArenaPhase } from '../arenaState';

type Props = {
  phase: ArenaPhase;
  isSwapHighlighted: boolean;
  onStart: () => void;
  onSwapPart: () => void;
};

export function ArenaActions({ phase, isSwapHighlighted, onStart, onSwapPart }: Props) {
  const { t } = useTranslation('arena');
  const { isLandscape } = useWindowLayout();

  if (phase === 'ready') {
    return (
      <View style={styles.startRow}>
        <PrimaryButton icon={Play} label={t('go')} onPress={onStart} />
        <TutorialPointer stepId="go" />
      </View>
    );
  }
  if (phase !== 'result') {
    // The side panel keeps its height during a test, so a disabled button fills the row.
    return (
      isLandscape && <PrimaryButton icon={Play} label={t('go')} isDisabled onPress={onStart} />
    );
  }
  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <PrimaryButton
        icon={RefreshCw}
        label={t('retry')}
        tone="successSoft"
        onPress={onStart}
        style={styles.button}
      />
      <PrimaryButton
        icon={Wrench}
        label={t('swapPart')}
        isHighlighted={isSwapHighlighted}
        onPress={onSwapPart}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tutorial's pointer above the picker.
  startRow: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
