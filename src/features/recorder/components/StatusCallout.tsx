import Ear from 'lucide-react-native/icons/ear';
import EarOff from 'lucide-react-native/icons/ear-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Speech from 'lucide-react-native/icons/speech';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  HintCallout,
  IconBadge,
  SPACING,
  useScreenReaderAnnouncement,
  useWindowLayout,
  type IconComponent,
  type Tone,
} from '@/design-system';

import type { RecorderStatus } from '../recorderStatus';

const PICTOGRAMS: Record<RecorderStatus, { icon: IconComponent; tone: Tone }> = {
  asking: { icon: Mic, tone: 'infoSoft' },
  denied: { icon: EarOff, tone: 'selected' },
  ready: { icon: Speech, tone: 'infoSoft' },
  recording: { icon: Ear, tone: 'successSoft' },
  review: { icon: WandSparkles, tone: 'infoSoft' },
  nothingHeard: { icon: Megaphone, tone: 'selected' },
  interrupted: { icon: RotateCcw, tone: 'selected' },
};

type Props = { status: RecorderStatus };

/** What the robot says. A screen reader skips it during a capture, which would record the speech. */
export function StatusCallout({ status }: Props) {
  const { t } = useTranslation('recorder');
  const { sizes } = useWindowLayout();
  const message = t(`messages.${status}`);
  const isRecording = status === 'recording';
  useScreenReaderAnnouncement(isRecording ? null : message);

  return (
    <View aria-hidden={isRecording}>
      <HintCallout
        key={status}
        message={message}
        pictogram={<IconBadge {...PICTOGRAMS[status]} diameter={sizes.control - SPACING.xs} />}
      />
    </View>
  );
}
