import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader, ScreenLayout, ThemeScope } from '@/design-system';
import type { Robot } from '@/domain/records';
import { useGoBack } from '@/hooks/useGoBack';
import { useStageBounds } from '@/hooks/useStageBounds';

import { useFreePlay } from '../hooks/useFreePlay';
import { ControlRow } from './ControlRow';
import { FreePlayHint } from './FreePlayHint';
import { FreePlayStage } from './FreePlayStage';
import { GravityPicker } from './GravityPicker';
import { WindButton } from './WindButton';

type Props = { robot: Robot };

export function FreePlayView({ robot }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { stageBounds, onStageLayout } = useStageBounds();
  const { session, scene, frame, conditions, liftAction, isFallen, hintId, ...actions } =
    useFreePlay(robot);

  return (
    <ScreenLayout
      testID="FreePlayScreen"
      // The night theme lightens the status bar over the moon's dark sky.
      theme={conditions.gravityId === 'moon' ? 'night' : 'child'}
      background={
        stageBounds && (
          <FreePlayStage
            robotName={robot.name}
            session={session}
            scene={scene}
            frame={frame}
            stage={stageBounds}
          />
        )
      }
    >
      <ThemeScope theme="child">
        <ScreenHeader
          back={{ label: t('back'), onPress: goBack }}
          trailing={
            <WindButton
              windId={conditions.windId}
              isHighlighted={hintId === 'needsWind'}
              onSelect={actions.selectWind}
            />
          }
        >
          <GravityPicker selectedId={conditions.gravityId} onSelect={actions.selectGravity} />
        </ScreenHeader>
        <View testID="free-play-stage" style={styles.stage} onLayout={onStageLayout}>
          {hintId && <FreePlayHint key={hintId} hintId={hintId} robot={robot} />}
        </View>
        <ControlRow
          liftAction={isFallen ? 'standUp' : liftAction}
          onPress={actions.startPress}
          onRelease={actions.endPress}
        />
      </ThemeScope>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, pointerEvents: 'none' },
});
