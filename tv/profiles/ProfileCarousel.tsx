import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/design-system';
import { getItem } from '@/domain/arrays';
import type { Profile } from '@/domain/records';

import { FocusRow } from '../focus/FocusRow';
import { useRowPositions } from '../focus/useRowPositions';
import { useTvScale } from '../layout/tvScale';
import { ProfileCard } from './ProfileCard';

const ITEM_WIDTH = 206;

type Props = {
  /** At least one. */
  profiles: readonly Profile[];
  timeS: SharedValue<number>;
  isPreferred: boolean;
  onFocus: () => void;
  onSelect: (profileId: string) => void;
};

export function ProfileCarousel({ profiles, timeS, isPreferred, onFocus, onSelect }: Props) {
  const { t } = useTranslation(['tv', 'profiles']);
  const scale = useTvScale();
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedIndex = Math.max(
    0,
    profiles.findIndex(({ id }) => id === focusedId),
  );
  const positions = useRowPositions(focusedIndex, profiles.length);

  function renderCard(index: number) {
    const profile = getItem(profiles, index);
    return (
      <ProfileCard
        profile={profile}
        timeS={timeS}
        isPreferred={isPreferred && index === focusedIndex}
        onFocus={() => {
          setFocusedId(profile.id);
          onFocus();
        }}
        onPress={() => onSelect(profile.id)}
      />
    );
  }

  return (
    <>
      <AppText variant="display" isCentered>
        {t('profiles:picker.appName')}
      </AppText>
      <AppText variant="heading" color="textSubtle" role="heading" isCentered>
        {t('profiles.question')}
      </AppText>
      {/* When a sync adds or removes a profile, the key makes the preferred card take the focus. */}
      <FocusRow
        key={profiles.map(({ id }) => id).join()}
        itemCount={profiles.length}
        itemWidth={ITEM_WIDTH * scale}
        positions={positions}
        renderItem={renderCard}
        style={styles.row}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
