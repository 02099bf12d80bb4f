import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import Piano from 'lucide-react-native/icons/piano';
import Rocket from 'lucide-react-native/icons/rocket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  IconBadge,
  MAX_CONTENT_WIDTH,
  NIGHT_COLORS,
  RADII,
  SPACING,
  TapTarget,
  ThemeScope,
  useLabelVisibility,
  useWindowLayout,
  type IconComponent,
  type Tone,
} from '@/design-system';
import { MUSIC_IDS, type MusicId } from '@/services/audio/musicLoops';

const MUSIC_BADGES: Record<MusicId, { icon: IconComponent; tone: Tone }> = {
  drum: { icon: Drum, tone: 'primary' },
  piano: { icon: Piano, tone: 'selected' },
  guitar: { icon: Guitar, tone: 'success' },
  rocket: { icon: Rocket, tone: 'info' },
};

/** Four buttons with their rings and labels fit in a column of the window's height. */
const MAX_DIAMETER_TO_HEIGHT_RATIO = 0.11;

type Props = { selectedId: MusicId; onSelect: (musicId: MusicId) => void };

/** A row of buttons, or a column in landscape. */
export function MusicPicker({ selectedId, onSelect }: Props) {
  const { t } = useTranslation('dance');
  const { sizes, height, isLandscape } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const diameter = Math.min(sizes.mainAction, MAX_DIAMETER_TO_HEIGHT_RATIO * height);

  return (
    <View
      role="radiogroup"
      aria-label={t('musicPicker')}
      style={isLandscape ? styles.column : styles.row}
    >
      {MUSIC_IDS.map((musicId) => (
        <TapTarget
          key={musicId}
          role="radio"
          accessibilityLabel={t(`music.${musicId}`)}
          isChecked={musicId === selectedId}
          // Another loop is its own feedback. The press sound also resumes interrupted music.
          isSilent={musicId !== selectedId}
          onPress={() => onSelect(musicId)}
          style={[styles.option, !isLandscape && styles.rowOption]}
        >
          <View style={[styles.ring, musicId === selectedId && styles.selectedRing]}>
            {/* The night theme would turn the yellow tone violet. */}
            <ThemeScope theme="child">
              <IconBadge {...MUSIC_BADGES[musicId]} diameter={diameter} />
            </ThemeScope>
          </View>
          {hasLabels && (
            <AppText
              variant="label"
              color={musicId === selectedId ? 'text' : 'textSubtle'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`music.${musicId}`)}
            </AppText>
          )}
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  column: { gap: SPACING.sm },
  option: { alignItems: 'center', gap: SPACING.xxs },
  rowOption: { flex: 1 },
  ring: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: RADII.pill },
  selectedRing: { borderColor: NIGHT_COLORS.text },
});
