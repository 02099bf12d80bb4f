import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarPortrait } from '@/components/AvatarPortrait';
import { getAvatarBackgroundColor, ProfileAvatar } from '@/components/ProfileAvatar';
import { PARENT_CONTROL_SIZE, SettingsGroup, SPACING, useWindowLayout } from '@/design-system';
import { AVATAR_COLORS, getAvatarId } from '@/domain/avatars';
import type { Profile } from '@/domain/records';

import { RadioOption } from './RadioOption';

const COLUMN_COUNT = 3;
const OPTION_GAP = SPACING.xs;
const TABLET_OPTION_SIZE = 82;
const HEAD_TO_OPTION_RATIO = 0.8;
/** The padding of the page and the group, the group's border, and the gap beside the portrait. */
const HORIZONTAL_SPACING = 2 * (SPACING.md + SPACING.sm + 1) + SPACING.sm;

type Props = {
  value: number;
  otherProfiles: readonly Profile[];
  onChange: (avatarColor: number) => void;
};

export function AvatarField({ value, otherProfiles, onChange }: Props) {
  const { t } = useTranslation('profiles');
  const { width, isTablet } = useWindowLayout();
  const optionSize = isTablet ? TABLET_OPTION_SIZE : PARENT_CONTROL_SIZE;
  const gridWidth = COLUMN_COUNT * (optionSize + OPTION_GAP) - OPTION_GAP;
  const portraitSize = Math.min(gridWidth, width - HORIZONTAL_SPACING - gridWidth);
  const otherOwner = otherProfiles.find(({ avatarColor }) => avatarColor === value);

  return (
    <SettingsGroup
      title={t('avatar.label')}
      footer={otherOwner && t('avatar.sharedWith', { nickname: otherOwner.nickname })}
    >
      <View style={styles.field}>
        <AvatarPortrait avatarColor={value} width={portraitSize} />
        <View role="radiogroup" style={[styles.grid, { width: gridWidth }]}>
          {AVATAR_COLORS.map((avatarColor) => (
            <RadioOption
              key={avatarColor}
              accessibilityLabel={t(`avatar.names.${getAvatarId(avatarColor)}`)}
              isChecked={avatarColor === value}
              onPress={() => onChange(avatarColor)}
              style={[
                styles.option,
                { width: optionSize, height: optionSize },
                { backgroundColor: getAvatarBackgroundColor(avatarColor) },
              ]}
            >
              <ProfileAvatar
                variant="head"
                avatarColor={avatarColor}
                size={optionSize * HEAD_TO_OPTION_RATIO}
              />
            </RadioOption>
          ))}
        </View>
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: OPTION_GAP },
  option: { alignItems: 'center', justifyContent: 'center' },
});
