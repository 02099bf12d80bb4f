import { getPart } from '@/domain/partCatalog';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartSlot } from '@/domain/slots';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

/** Together these builds have, for every slot, a part that is recognizable at a small size. */
const PICTOGRAM_PARTS = [...SAMPLE_BUILDS.walker, ...SAMPLE_BUILDS.wheeled].map(({ partId }) =>
  getPart(partId),
);

type Props = { slot: PartSlot; colorScheme: number; size: number };

export function SlotPictogram({ slot, ...thumbnailProps }: Props) {
  const part = PICTOGRAM_PARTS.find((candidate) => candidate.slot === slot);
  return part && <PartThumbnail part={part} {...thumbnailProps} />;
}
