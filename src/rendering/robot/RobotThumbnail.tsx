import { Image, PixelRatio } from 'react-native';

import type { PartDef } from '@/domain/partDef';
import type { Posture } from '@/domain/poses/posture';
import { buildPartSkeleton, buildSkeleton, type Skeleton } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';

import { SKIA_GRAPHICS } from '../skiaGraphics';
import { getThumbnailUri } from './thumbnails';

type Props = { colorScheme: number; size: number; posture?: Posture };

/** Lays an arm along the diagonal, where it is largest. */
const PART_POSTURE: Posture = { rightArmRaise: 0.25, rightArmBend: 0.45 };

function SkeletonThumbnail(props: Props & { skeleton: Skeleton }) {
  const { skeleton, colorScheme, size, posture = {} } = props;
  const sizePx = PixelRatio.getPixelSizeForLayoutSize(size);
  const uri = getThumbnailUri(SKIA_GRAPHICS, { skeleton, colorScheme, posture, sizePx });
  return <Image source={{ uri }} fadeDuration={0} style={{ width: size, height: size }} />;
}

/** A still picture of a robot. It is an ordinary image, so a screen may show any number. */
export function RobotThumbnail({ parts, ...props }: Props & { parts: readonly PartPlacement[] }) {
  return <SkeletonThumbnail skeleton={buildSkeleton(parts)} {...props} />;
}

export function PartThumbnail({ part, ...props }: Omit<Props, 'posture'> & { part: PartDef }) {
  return <SkeletonThumbnail skeleton={buildPartSkeleton(part)} posture={PART_POSTURE} {...props} />;
}
