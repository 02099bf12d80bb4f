import type { FocusGroupProps } from '../services/FocusEngine';
import { useTvServices } from '../services/TvServices';

/** Apple TV moves the focus only in straight lines. A group catches it for controls out of line. */
export function FocusGroup(props: FocusGroupProps) {
  const { Group } = useTvServices().focusEngine;
  return <Group {...props} />;
}
