import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GearBackground } from '@/components/GearBackground';
import { IconButton, ScreenHeader, ScreenLayout } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles } from '@/state/hooks';

import { EmptyProfilePicker } from '../components/EmptyProfilePicker';
import { PickerHeading } from '../components/PickerHeading';
import { ProfileGrid } from '../components/ProfileGrid';
import { useProfilePicker } from '../hooks/useProfilePicker';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const timeS = useSceneClock(!useReducedMotion());
  const { openShowroom, openProfileEditor, openParentArea } = useProfilePicker(navigation);
  // All profiles share this screen, so the active profile's reading mode does not apply.
  const hasLabels = profiles.some(({ readingMode }) => readingMode === 'text');

  if (profiles.length === 0) {
    return <EmptyProfilePicker timeS={timeS} onAddProfile={openProfileEditor} />;
  }
  return (
    <ScreenLayout testID="ProfilePickerScreen" background={<GearBackground timeS={timeS} />}>
      <ScreenHeader
        trailing={
          <IconButton
            icon={Lock}
            accessibilityLabel={t('picker.parentArea')}
            onPress={openParentArea}
          />
        }
      />
      <View style={styles.upperSpacer} />
      <PickerHeading subtitle={hasLabels ? t('picker.question') : undefined} />
      <ProfileGrid
        profiles={profiles}
        timeS={timeS}
        onSelectProfile={openShowroom}
        onAddProfile={openProfileEditor}
      />
      <View style={styles.lowerSpacer} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  upperSpacer: { flex: 1 },
  lowerSpacer: { flex: 3 },
});
