import { getItem } from '@/domain/arrays';
import { listPartsForSlot } from '@/domain/partCatalog';
import type { PartSlot } from '@/domain/slots';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

type Props = { slot: PartSlot; colorScheme: number; size: number };

/** The first part of a slot stands for the whole slot. */
export function SlotPictogram({ slot, ...thumbnailProps }: Props) {
  return <PartThumbnail part={getItem(listPartsForSlot(slot), 0)} {...thumbnailProps} />;
}
