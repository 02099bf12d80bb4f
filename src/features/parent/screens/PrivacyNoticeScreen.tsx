import CameraOff from 'lucide-react-native/icons/camera-off';
import Cloud from 'lucide-react-native/icons/cloud';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speech from 'lucide-react-native/icons/speech';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExitOnBackground } from '@/components/parent-gate/useExitOnBackground';
import {
  AppText,
  IconBadge,
  ScreenHeader,
  ScreenLayout,
  ScrollContent,
  SettingsGroup,
  SPACING,
} from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

import { PrivacyTopic } from '../components/PrivacyTopic';

const BADGE_DIAMETER = 64;

const TOPICS = [
  { topicId: 'storage', icon: Smartphone },
  { topicId: 'advertising', icon: MegaphoneOff },
  { topicId: 'camera', icon: CameraOff },
  { topicId: 'microphone', icon: Mic },
  { topicId: 'speech', icon: Speech },
  { topicId: 'backup', icon: Cloud },
  { topicId: 'deletion', icon: Trash },
] as const;

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>) {
  const { t } = useTranslation(['parent', 'common']);
  useExitOnBackground();

  return (
    <ScreenLayout theme="parent" testID="PrivacyNoticeScreen">
      <ScreenHeader
        back={{ label: t('common:back'), onPress: navigation.goBack }}
        title={t('privacy.title')}
      />
      <ScrollContent>
        <View style={styles.introduction}>
          <IconBadge icon={ShieldCheck} tone="primary" diameter={BADGE_DIAMETER} />
          <AppText variant="heading" isCentered>
            {t('privacy.headline')}
          </AppText>
          <AppText color="textSubtle" isCentered>
            {t('privacy.summary')}
          </AppText>
        </View>
        <SettingsGroup>
          {TOPICS.map(({ topicId, icon }) => (
            <PrivacyTopic
              key={topicId}
              icon={icon}
              title={t(`privacy.topics.${topicId}.title`)}
              body={t(`privacy.topics.${topicId}.body`)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs },
});
