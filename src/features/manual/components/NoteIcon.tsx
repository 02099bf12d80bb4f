import { IconBadge, useWindowLayout, type IconComponent, type Tone } from '@/design-system';

/** Smaller than a control, so that it does not look like one. */
const CONTROL_FRACTION = 0.75;

export function useNoteIconDiameter(): number {
  return useWindowLayout().sizes.control * CONTROL_FRACTION;
}

type Props = { icon: IconComponent; tone: Tone };

export function NoteIcon(props: Props) {
  return <IconBadge {...props} diameter={useNoteIconDiameter()} />;
}
