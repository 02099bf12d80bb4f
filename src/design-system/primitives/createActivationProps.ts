import { Platform } from 'react-native';

/** VoiceOver would list this as a custom action, named "activate" in every language. */
const ACTIVATE_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

/**
 * Returns the props that let a screen reader press a view whose touches a gesture handles.
 * TalkBack sends the `activate` action; VoiceOver calls `onAccessibilityTap`.
 */
export function createActivationProps(onActivate: () => void) {
  return {
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
