import Archive from 'lucide-react-native/icons/archive';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Cloud from 'lucide-react-native/icons/cloud';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speech from 'lucide-react-native/icons/speech';
import Sticker from 'lucide-react-native/icons/sticker';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { PageIntroduction } from '@/components/PageIntroduction';
import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { TopicRow } from '@/components/TopicRow';
import { IconBadge, ScrollContent, SettingsGroup } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

const BADGE_DIAMETER = 64;

const PRIVACY_TOPICS = [
  { topicId: 'storage', icon: Smartphone },
  { topicId: 'cloud', icon: Cloud },
  { topicId: 'sharing', icon: Sticker },
  { topicId: 'advertising', icon: MegaphoneOff },
  { topicId: 'camera', icon: CameraOff },
  { topicId: 'microphone', icon: Mic },
  { topicId: 'speech', icon: Speech },
  { topicId: 'backup', icon: Archive },
  { topicId: 'retention', icon: Hourglass },
  { topicId: 'deletion', icon: Trash },
] as const;

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>) {
  const { t } = useTranslation('parent');

  return (
    <ParentScreenLayout testID="PrivacyNoticeScreen" title={t('privacy.title')}>
      <ScrollContent>
        <PageIntroduction
          illustration={<IconBadge icon={ShieldCheck} tone="primary" diameter={BADGE_DIAMETER} />}
          headline={t('privacy.headline')}
          summary={t('privacy.summary')}
        />
        <SettingsGroup>
          {PRIVACY_TOPICS.map(({ topicId, icon }) => (
            <TopicRow
              key={topicId}
              icon={icon}
              title={t(`privacy.topics.${topicId}.title`)}
              body={t(`privacy.topics.${topicId}.body`)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </ParentScreenLayout>
  );
}
