import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Sticker from 'lucide-react-native/icons/sticker';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowroomFullIcon } from '@/components/showroom-full/ShowroomFullIcon';
import { TutorialPointer } from '@/components/tutorial/TutorialPointer';
import { ActionTile, PrimaryButton, SPACING } from '@/design-system';
import { useIsShowroomFull } from '@/state/hooks';

type Props = {
  isTestHighlighted: boolean;
  hasTutorial: boolean;
  onTest: () => void;
  onEdit: () => void;
  onDance: () => void;
  onMakeSticker: () => void;
  onDuplicate: () => void;
};

export function DetailActions({
  isTestHighlighted,
  hasTutorial,
  onTest,
  onEdit,
  onDance,
  onMakeSticker,
  onDuplicate,
}: Props) {
  const { t } = useTranslation(['robotDetail', 'dance', 'stickers']);
  const isShowroomFull = useIsShowroomFull();

  return (
    <>
      <View style={styles.testButton}>
        <PrimaryButton
          icon={Play}
          label={t('test')}
          isHighlighted={isTestHighlighted}
          onPress={onTest}
        />
        {hasTutorial && <TutorialPointer stepId="test" />}
      </View>
      <View style={styles.tiles}>
        <ActionTile icon={Wrench} tone="selected" label={t('edit')} onPress={onEdit} />
        <ActionTile icon={Music} tone="success" label={t('dance:open')} onPress={onDance} />
        <ActionTile icon={Sticker} tone="info" label={t('stickers:open')} onPress={onMakeSticker} />
        <ActionTile
          icon={isShowroomFull ? ShowroomFullIcon : CopyPlus}
          tone="infoSoft"
          label={t('duplicate')}
          onPress={onDuplicate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the pointer above the tiles.
  testButton: { zIndex: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
