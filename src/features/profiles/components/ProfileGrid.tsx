import { ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/design-system';
import type { Profile } from '@/domain/records';

import { computeTileGrid, splitIntoRows } from '../tileGrid';
import { AddProfileTile } from './AddProfileTile';
import { ProfileTile } from './ProfileTile';

/** Points of the safe area that the header and `PickerHeading` take at the largest text size. */
const RESERVED_HEIGHT = { phone: 188, tablet: 250 };

type Props = {
  profiles: readonly Profile[];
  timeS: SharedValue<number>;
  onSelectProfile: (profileId: string) => void;
  onAddProfile: () => void;
};

export function ProfileGrid({ profiles, timeS, onSelectProfile, onAddProfile }: Props) {
  const insets = useSafeAreaInsets();
  const { width, height, isTablet, sizes } = useWindowLayout();
  const gap = sizes.gutter;
  const grid = computeTileGrid(profiles.length + 1, {
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom - RESERVED_HEIGHT[isTablet ? 'tablet' : 'phone'],
    gap,
  });

  const tiles = [
    ...profiles.map((profile) => (
      <ProfileTile
        key={profile.id}
        profile={profile}
        size={grid.tileSize}
        timeS={timeS}
        onPress={() => onSelectProfile(profile.id)}
      />
    )),
    <AddProfileTile key="add" size={grid.tileSize} onPress={onAddProfile} />,
  ];

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View style={{ gap, padding: gap }}>
        {splitIntoRows(tiles, grid).map((rowTiles, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {rowTiles}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
});
