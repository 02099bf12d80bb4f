import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useScreenReaderAnnouncement } from '@/design-system';
import type { Robot } from '@/domain/records';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { getLiftAction, getPropulsion } from '@/simulation/free-play/abilities';
import {
  DEFAULT_CONDITIONS,
  GRAVITIES_MPS2,
  type Conditions,
  type GravityId,
  type WindId,
} from '@/simulation/free-play/conditions';

import { recordFreePlayScene } from '../scene/freePlayScene';
import type { ControlId, PressType } from '../session/controls';
import type { Cue } from '../session/cues';
import { pressControl, releaseControl, setConditions } from '../session/input';
import { createSession } from '../session/session';
import { useCueFeedback } from './useCueFeedback';
import { useTimedHint, type HintId } from './useTimedHint';
import { useSessionLoop } from './useSessionLoop';

/** `robot.parts` must not change while the caller is mounted. */
export function useFreePlay(robot: Robot) {
  const { t } = useTranslation('freePlay');
  const isMotionReduced = useReducedMotion();
  const [session] = useState(() => createSession(robot.parts));
  const [conditions, setDisplayedConditions] = useState(DEFAULT_CONDITIONS);
  const { hintId, setHintId } = useTimedHint();
  const playCue = useCueFeedback(robot);
  const hasExplainedFallRef = useRef(false);

  function handleCue(cue: Cue): void {
    playCue(cue);
    if (cue === 'tumble' && !hasExplainedFallRef.current) {
      hasExplainedFallRef.current = true;
      setHintId('fallen');
    } else if (cue === 'pickUp' || cue === 'standUp') {
      setHintId(null);
    }
  }

  const { frame, isFallen, zoneId } = useSessionLoop(session, handleCue);
  useScreenReaderAnnouncement(zoneId === 'lawn' ? null : t(`zones.${zoneId}`));
  useScreenReaderAnnouncement(isFallen ? t('fallen') : null);

  const { colorScheme } = robot;
  const scene = useMemo(
    () => recordFreePlayScene(SKIA_GRAPHICS, session, { colorScheme, conditions, isMotionReduced }),
    [colorScheme, conditions, isMotionReduced, session],
  );
  const { skeleton } = session.freePlay.state.robot;
  const liftAction = getLiftAction(skeleton, GRAVITIES_MPS2[conditions.gravityId]);

  /** Returns the hint for a control that does not move this robot. */
  function findControlHint(controlId: ControlId): HintId | null {
    if (controlId === 'lift') {
      return liftAction === 'wiggle' && !isFallen ? 'cannotJump' : null;
    }
    if (isFallen) {
      return 'fallen';
    }
    const propulsion = getPropulsion(skeleton);
    if (propulsion === 'sail' && conditions.windId === 'calm') {
      return 'needsWind';
    }
    return propulsion === 'none' && liftAction !== 'fly' ? 'noLegs' : null;
  }

  function startPress(controlId: ControlId, type: PressType): void {
    pressControl(session, controlId, type);
    const controlHintId = findControlHint(controlId);
    // A rising robot would pass behind an earlier hint.
    if (controlHintId || controlId === 'lift') {
      setHintId(controlHintId);
    }
  }

  function changeConditions(changes: Partial<Conditions>, changeHintId: HintId): void {
    const nextConditions = { ...session.freePlay.conditions, ...changes };
    setConditions(session, nextConditions);
    setDisplayedConditions(nextConditions);
    setHintId(changeHintId);
  }

  return {
    session,
    scene,
    frame,
    conditions,
    liftAction,
    isFallen,
    hintId,
    startPress,
    endPress: (controlId: ControlId) => releaseControl(session, controlId),
    selectGravity: (gravityId: GravityId) => changeConditions({ gravityId }, gravityId),
    selectWind: (windId: WindId) => changeConditions({ windId }, windId),
  };
}
