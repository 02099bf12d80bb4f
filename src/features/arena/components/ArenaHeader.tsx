import Mountain from 'lucide-react-native/icons/mountain';
import Snail from 'lucide-react-native/icons/snail';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader } from '@/design-system';

import type { ArenaTest } from '../hooks/useArenaTest';
import { FinishBanner } from './FinishBanner';
import { ProgressTrack } from './ProgressTrack';

type Props = {
  test: ArenaTest;
  /** Replaces the progress track, for which a narrow window then has no room. */
  hasPickerButton: boolean;
  onBack: () => void;
};

export function ArenaHeader({ test, hasPickerButton, onBack }: Props) {
  const { t } = useTranslation(['arena', 'common']);
  const { phase, replay, hasReachedFinish, isPickerRequested } = test.state;
  const isResult = phase === 'result';

  const status =
    isResult && hasReachedFinish && !replay ? (
      <FinishBanner />
    ) : (
      <ProgressTrack
        design={test.design}
        progress={test.progress}
        previousProgress={test.previousProgress}
        hasReachedFinish={hasReachedFinish}
      />
    );

  const buttons = (
    <>
      {hasPickerButton && (
        <IconButton
          icon={Mountain}
          accessibilityLabel={t('arenaPicker')}
          isSelected={isPickerRequested}
          onPress={test.togglePicker}
        />
      )}
      <IconButton
        icon={replay ? X : Snail}
        accessibilityLabel={t(replay ? 'replay.close' : 'replay.open')}
        onPress={replay ? test.closeReplay : test.playReplay}
      />
    </>
  );

  return (
    <ScreenHeader
      back={{ label: t('common:back'), onPress: replay ? test.closeReplay : onBack }}
      trailing={isResult && buttons}
    >
      {!hasPickerButton && status}
    </ScreenHeader>
  );
}
