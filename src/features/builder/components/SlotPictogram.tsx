import { getPart } from '@/domain/partCatalog';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartSlot } from '@/domain/slots';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

const { walker, wheeled, tentacled } = SAMPLE_BUILDS;

/** For each slot, a build whose part in that slot is recognizable at a small size. */
const BUILDS_BY_SLOT = {
  head: walker,
  torso: walker,
  arm: walker,
  legs: walker,
  back: wheeled,
  extra: tentacled,
};

type Props = { slot: PartSlot; colorScheme: number; size: number };

export function SlotPictogram({ slot, ...thumbnailProps }: Props) {
  const parts = BUILDS_BY_SLOT[slot].map(({ partId }) => getPart(partId));
  const part = parts.find((candidate) => candidate.slot === slot);
  return part && <PartThumbnail part={part} {...thumbnailProps} />;
}
