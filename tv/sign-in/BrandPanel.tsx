import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { AppText, CHILD_COLORS, RADII, SPACING } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import { SPARKLE_PATH } from '@/rendering/dance/particles';

import { BouncingRobots } from '../components/BouncingRobots';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const ROBOTS_HEIGHT = 196;
const SPARKLES = [
  { transform: 'translate(48 176) scale(1.3)', fill: CHILD_COLORS.surface },
  { transform: 'translate(330 160)', fill: CHILD_COLORS.primary },
  { transform: 'translate(350 204) scale(0.7)', fill: CHILD_COLORS.surface },
];

export function BrandPanel() {
  const { t } = useTranslation(['profiles', 'account']);
  const styles = useStyles();
  const scale = useTvScale();
  const timeS = useSceneClock(!useReducedMotion());

  return (
    <View style={styles.panel}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 384 474"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={192} cy={322} r={168} fill={CHILD_COLORS.backgroundStrong} />
        <Circle cx={192} cy={322} r={132} fill={CHILD_COLORS.background} />
        <Ellipse cx={192} cy={486} rx={330} ry={96} fill={CHILD_COLORS.successSoft} />
        {SPARKLES.map((sparkle) => (
          <Path key={sparkle.transform} d={SPARKLE_PATH} {...sparkle} />
        ))}
      </Svg>
      <View>
        <AppText variant="display" isCentered>
          {t('picker.appName')}
        </AppText>
        <AppText variant="bodyStrong" isCentered>
          {t('account:tv.headline')}
        </AppText>
      </View>
      <BouncingRobots height={ROBOTS_HEIGHT * scale} timeS={timeS} />
    </View>
  );
}

const useStyles = createScaledStyles({
  panel: {
    width: 384,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xl + SPACING.xs,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: CHILD_COLORS.selected,
  },
});
