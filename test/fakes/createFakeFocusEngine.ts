import { View } from 'react-native';

import type { FocusEngine } from '../../tv/services/FocusEngine';

type FakeFocusEngine = FocusEngine & {
  /** The accessibility label of each control that requested the focus, oldest first. */
  requestedLabels: string[];
};

export function createFakeFocusEngine(): FakeFocusEngine {
  const requestedLabels: string[] = [];
  return {
    requestedLabels,
    Group: View,
    requestFocus(view) {
      requestedLabels.push(String(view.props.accessibilityLabel));
    },
  };
}
