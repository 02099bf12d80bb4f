import { getAvatarId, getAvatarParts } from '@/domain/avatars';
import type { ColorSchemeId } from '@/domain/colorSchemes';
import type { Posture } from '@/rendering/poses/posture';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

const BACKGROUND_COLORS: Record<ColorSchemeId, string> = {
  tomato: '#FFDAD2',
  tangerine: '#FFE2BD',
  bumblebee: '#FFF1B5',
  pickle: '#E1F3C1',
  lagoon: '#C8F2E0',
  blueberry: '#C5E4FF',
  grape: '#E5DBFF',
  bubblegum: '#FFDDEC',
  moonRock: '#E1E6F0',
};

const WAVING_POSTURE: Posture = { leftArmRaise: 0.1, rightArmRaise: 0.75, rightArmBend: 1.2 };

type Props = { avatarColor: number; size: number; variant?: 'robot' | 'head' };

/** The robot of `avatarColor`, or only its head, on a transparent square of `size` points. */
export function ProfileAvatar({ avatarColor, size, variant = 'robot' }: Props) {
  const parts = getAvatarParts(avatarColor).filter(
    ({ slot }) => variant === 'robot' || slot === 'head',
  );

  return (
    <RobotThumbnail parts={parts} colorScheme={avatarColor} size={size} posture={WAVING_POSTURE} />
  );
}

/** Returns the tint on which the avatar is displayed. */
export function getAvatarBackgroundColor(avatarColor: number): string {
  return BACKGROUND_COLORS[getAvatarId(avatarColor)];
}
