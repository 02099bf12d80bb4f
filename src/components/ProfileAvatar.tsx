import { getAvatarHead, getAvatarId, getAvatarParts } from '@/domain/avatars';
import type { ColorSchemeId } from '@/domain/colorSchemes';
import type { Posture } from '@/domain/poses/posture';
import { PartThumbnail, RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

const WAVE_POSTURE: Posture = { leftArmRaise: 0.1, rightArmRaise: 0.75, rightArmBend: 1.2 };
/** For arms whose elbows are already bent at rest. */
const CHEER_POSTURE: Posture = { leftArmRaise: 0.45, rightArmRaise: 0.75 };
const CURL_POSTURE: Posture = { ...WAVE_POSTURE, leftArmRaise: 0.75, leftArmBend: 1.2 };

const AVATAR_STYLES: Record<ColorSchemeId, { backgroundColor: string; posture: Posture }> = {
  tomato: { backgroundColor: '#FFDAD2', posture: CHEER_POSTURE },
  tangerine: { backgroundColor: '#FFE2BD', posture: CHEER_POSTURE },
  bumblebee: { backgroundColor: '#FFF1B5', posture: WAVE_POSTURE },
  pickle: { backgroundColor: '#E1F3C1', posture: WAVE_POSTURE },
  lagoon: { backgroundColor: '#C8F2E0', posture: WAVE_POSTURE },
  blueberry: { backgroundColor: '#C5E4FF', posture: { wingLift: 0.2 } },
  grape: { backgroundColor: '#E5DBFF', posture: CHEER_POSTURE },
  bubblegum: { backgroundColor: '#FFDDEC', posture: CURL_POSTURE },
  moonRock: { backgroundColor: '#E1E6F0', posture: WAVE_POSTURE },
};

type Props = { avatarColor: number; size: number; variant?: 'robot' | 'head' };

/** The robot of `avatarColor`, or only its head, on a transparent square of `size` points. */
export function ProfileAvatar({ avatarColor, size, variant = 'robot' }: Props) {
  if (variant === 'head') {
    return (
      <PartThumbnail part={getAvatarHead(avatarColor)} colorScheme={avatarColor} size={size} />
    );
  }
  return (
    <RobotThumbnail
      parts={getAvatarParts(avatarColor)}
      colorScheme={avatarColor}
      size={size}
      posture={AVATAR_STYLES[getAvatarId(avatarColor)].posture}
    />
  );
}

/** Returns the tint on which the avatar is displayed. */
export function getAvatarBackgroundColor(avatarColor: number): string {
  return AVATAR_STYLES[getAvatarId(avatarColor)].backgroundColor;
}
