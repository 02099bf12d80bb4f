import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import {
  AppText,
  Icon,
  SPACING,
  useScreenReaderAnnouncement,
  useThemeColors,
} from '@/design-system';

import { createScaledStyles, useTvScale } from '../layout/tvScale';

const ICON_SIZE = 20;

type Props = { message: string };

export function InlineError({ message }: Props) {
  const styles = useStyles();
  const scale = useTvScale();
  const colors = useThemeColors();
  useScreenReaderAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={ICON_SIZE * scale} color={colors.danger} />
      <AppText variant="label" color="danger" role="alert" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
