import { useId } from 'react';
import { View } from 'react-native';

import type { FocusEngine, FocusGroupProps } from '../../tv/services/FocusEngine';

export const GROUP_SELECTOR = '[id^=focus-group]';
export const ROW_SELECTOR = '[id^=focus-group-row]';

/** The `id` marks the element for `moveFocus`. */
function PreviewFocusGroup({ isRow, ...viewProps }: FocusGroupProps) {
  const idSuffix = useId();
  return <View id={`focus-group${isRow ? '-row' : ''}${idSuffix}`} {...viewProps} />;
}

export function focusElement(element: unknown): void {
  if (element instanceof HTMLElement) {
    element.focus({ preventScroll: true });
  }
}

/** In a browser, the ref of a view is its element. */
export const previewFocusEngine: FocusEngine = {
  Group: PreviewFocusGroup,
  requestFocus: focusElement,
};
