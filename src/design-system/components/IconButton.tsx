import { useWindowLayout } from '../hooks/useWindowLayout';
import { Icon, type IconComponent } from '../primitives/Icon';
import { useToneColors } from '../theme/useToneColors';
import { RoundButton, type RoundButtonProps } from './RoundButton';

const ICON_TO_DIAMETER_RATIO = 0.5;

type Props = Omit<RoundButtonProps, 'children'> & { icon: IconComponent };

export function IconButton({ icon, tone = 'surface', size = 'control', ...buttonProps }: Props) {
  const diameter = useWindowLayout().sizes[size];
  const currentTone = buttonProps.isSelected ? 'selected' : tone;
  const { contentColor } = useToneColors(currentTone);

  return (
    <RoundButton tone={currentTone} size={size} {...buttonProps}>
      <Icon icon={icon} size={diameter * ICON_TO_DIAMETER_RATIO} color={contentColor} />
    </RoundButton>
  );
}
