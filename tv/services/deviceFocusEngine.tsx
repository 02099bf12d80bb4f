import { TVFocusGuideView } from 'react-native';

import type { FocusEngine, FocusGroupProps } from './FocusEngine';

function DeviceFocusGroup({ isRow = false, ...viewProps }: FocusGroupProps) {
  return <TVFocusGuideView autoFocus trapFocusLeft={isRow} trapFocusRight={isRow} {...viewProps} />;
}

export const deviceFocusEngine: FocusEngine = {
  Group: DeviceFocusGroup,
  requestFocus: (view) => view.requestTVFocus(),
};
