import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  IconBadge,
  PARENT_COLORS,
  RADII,
  SettingsGroup,
  SPACING,
} from '@/design-system';
import { READING_MODES, type ReadingMode } from '@/domain/records';

import { RadioOption } from './RadioOption';

const SAMPLE_BUTTON_HEIGHT = 38;
const SAMPLE_ICON_SIZE = 18;

type Props = { value: ReadingMode; onChange: (readingMode: ReadingMode) => void };

export function ReadingModeField({ value, onChange }: Props) {
  const { t } = useTranslation('profiles');

  return (
    <SettingsGroup title={t('readingMode.label')}>
      <View role="radiogroup" style={styles.field}>
        {READING_MODES.map((readingMode) => {
          const name = t(`readingMode.${readingMode}.name`);
          const description = t(`readingMode.${readingMode}.description`);
          return (
            <RadioOption
              key={readingMode}
              accessibilityLabel={name}
              accessibilityHint={description}
              isChecked={readingMode === value}
              onPress={() => onChange(readingMode)}
              style={styles.option}
            >
              <ReadingModeSample readingMode={readingMode} />
              <AppText variant="bodyStrong" isCentered>
                {name}
              </AppText>
              <AppText variant="caption" color="textSubtle" isCentered>
                {description}
              </AppText>
            </RadioOption>
          );
        })}
      </View>
    </SettingsGroup>
  );
}

/** A child's main action as it appears in `readingMode`. */
function ReadingModeSample({ readingMode }: { readingMode: ReadingMode }) {
  const { t } = useTranslation('profiles');

  return (
    <View aria-hidden style={styles.sample}>
      <View style={styles.sampleButton}>
        <Icon icon={Play} size={SAMPLE_ICON_SIZE} color={CHILD_COLORS.onPrimary} />
        {readingMode === 'text' && (
          <AppText variant="label" allowFontScaling={false} style={styles.sampleLabel}>
            {t('readingMode.sampleLabel')}
          </AppText>
        )}
      </View>
      {readingMode === 'icons' && (
        <IconBadge icon={Volume2} tone="surface" diameter={SAMPLE_BUTTON_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  option: { flex: 1, padding: SPACING.xs, borderColor: PARENT_COLORS.border },
  sample: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: SPACING.xs,
    backgroundColor: CHILD_COLORS.backgroundStrong,
  },
  sampleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    height: SAMPLE_BUTTON_HEIGHT,
    paddingHorizontal: SAMPLE_BUTTON_HEIGHT / 2,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.primary,
  },
  sampleLabel: { color: CHILD_COLORS.onPrimary },
});
