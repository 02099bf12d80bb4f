import { ARM_PARTS } from '@assets/parts/arm';
import { BACK_PARTS } from '@assets/parts/back';
import { EXTRA_PARTS } from '@assets/parts/extra';
import { HEAD_PARTS } from '@assets/parts/head';
import { LEGS_PARTS } from '@assets/parts/legs';
import { TORSO_PARTS } from '@assets/parts/torso';

import { parsePartDef, type PartDef } from './partDef';
import type { PartSlot } from './slots';

/** Every part, in tray order. */
export const PART_CATALOG: readonly PartDef[] = [
  ...HEAD_PARTS,
  ...TORSO_PARTS,
  ...ARM_PARTS,
  ...LEGS_PARTS,
  ...BACK_PARTS,
  ...EXTRA_PARTS,
].map(parsePartDef);

const PARTS_BY_ID = new Map(PART_CATALOG.map((part) => [part.id, part]));

/** Returns undefined for a `partId` that this version lacks. */
export function findPart(partId: string): PartDef | undefined {
  return PARTS_BY_ID.get(partId);
}

export function getPart(partId: string): PartDef {
  const part = findPart(partId);
  if (part === undefined) {
    throw new Error(`partId "${partId}" is not in the catalog`);
  }
  return part;
}

export function listPartsForSlot(slot: PartSlot): PartDef[] {
  return PART_CATALOG.filter((part) => part.slot === slot);
}
