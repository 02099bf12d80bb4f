import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowroomFullIcon } from '@/components/showroom-full/ShowroomFullIcon';
import { TutorialPointer } from '@/components/tutorial/TutorialPointer';
import { AppText, PrimaryButton, useWindowLayout } from '@/design-system';
import { COLOR_SCHEME_IDS } from '@/domain/colorSchemes';
import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { findPlacedPart } from '@/domain/skeleton';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

import { HintArrow } from './HintArrow';

const MAX_WIDTH = 420;
const PICTOGRAM_PART = findPlacedPart(SAMPLE_BUILDS.walker, 'head')?.definition;
const PICTOGRAM_COLOR_SCHEME = COLOR_SCHEME_IDS.indexOf('bumblebee');

type Props = { isFull: boolean; isHighlighted: boolean; hasTutorial: boolean; onPress: () => void };

export function NewRobotButton({ isFull, isHighlighted, hasTutorial, onPress }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes } = useWindowLayout();

  return (
    <View style={styles.container}>
      {isFull ? (
        <PrimaryButton
          icon={ShowroomFullIcon}
          tone="selected"
          label={t('full.button')}
          pictogram={
            <AppText variant="title" color="onPrimary">
              {MAX_ROBOTS_PER_PROFILE}
            </AppText>
          }
          onPress={onPress}
        />
      ) : (
        <PrimaryButton
          icon={Plus}
          label={t('newRobot')}
          pictogram={
            PICTOGRAM_PART && (
              <PartThumbnail
                part={PICTOGRAM_PART}
                colorScheme={PICTOGRAM_COLOR_SCHEME}
                size={sizes.control}
              />
            )
          }
          isHighlighted={isHighlighted}
          onPress={onPress}
        />
      )}
      {isHighlighted && <HintArrow accessibilityLabel={t('empty.prompt')} />}
      {hasTutorial && <TutorialPointer stepId="newRobot" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxWidth: MAX_WIDTH },
});
