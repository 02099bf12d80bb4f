import { use, useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { useTvServices } from '../services/TvServices';
import { FocusRequestKeyContext } from './FocusRestorer';

/** Apple TV's parallax would move a control away from the Skia drawing beneath it. */
const NO_PARALLAX = { enabled: false };

export type FocusTargetProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-valuetext' | 'accessibilityHint'
> & {
  accessibilityLabel: string;
  /** Takes the focus when it mounts and when its screen appears. */
  isPreferred?: boolean;
  /** Omits the press sound, for an action that plays its own. */
  isSilent?: boolean;
  onPress: () => void;
  onFocus?: () => void;
};

type Props = FocusTargetProps & Pick<PressableProps, 'style' | 'children'>;

/** The base of every TV control. It cannot be disabled, because Android would drop the focus. */
export function FocusTarget({ isPreferred, isSilent, onPress, onFocus, ...pressableProps }: Props) {
  const { audioPlayback, focusEngine } = useTvServices();
  const focusRequestKey = use(FocusRequestKeyContext);
  const viewRef = useRef<View>(null);

  const requestPreferredFocus = useEffectEvent(() => {
    if (isPreferred && viewRef.current) {
      focusEngine.requestFocus(viewRef.current);
    }
  });

  // Not on each change of `isPreferred`: a late request would undo the next press of a held key.
  useEffect(() => {
    if (focusRequestKey !== null) {
      requestPreferredFocus();
    }
  }, [focusRequestKey]);

  function handleFocus() {
    // After Menu, UIKit focuses a control of its own choice before the navigator learns of the pop.
    if (focusRequestKey !== null) {
      onFocus?.();
    }
  }

  function handlePress() {
    if (!isSilent) {
      audioPlayback.playEffect('press');
    }
    // A screen reader can activate a control that does not have the remote's focus.
    handleFocus();
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      android_disableSound
      tvParallaxProperties={NO_PARALLAX}
      onFocus={handleFocus}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
