import type { ComponentType } from 'react';
import type { View, ViewProps } from 'react-native';

export type FocusGroupProps = Pick<ViewProps, 'style' | 'testID' | 'children'> & {
  /** Keeps left and right presses from moving the focus out of the group. */
  isRow?: boolean;
};

/** The parts of focus handling that only react-native-tvos has. */
export type FocusEngine = {
  /** An area that passes arriving focus to its last focused control, or else to its first. */
  Group: ComponentType<FocusGroupProps>;
  requestFocus(view: View): void;
};
