import { getItem } from './arrays';
import { COLOR_SCHEME_IDS, type ColorSchemeId } from './colorSchemes';
import { getPart } from './partCatalog';
import type { PartDef } from './partDef';
import { SAMPLE_BUILDS } from './sampleBuilds';
import { createPlacements, type PartPlacement } from './slots';

/** No two share a head or legs, so that an avatar is recognizable without color vision. */
const AVATAR_BUILDS: Record<ColorSchemeId, readonly PartPlacement[]> = {
  tomato: createPlacements({
    head: 'head-teapot',
    torso: 'torso-gumball',
    armL: 'arm-crab',
    armR: 'arm-crab',
    legs: 'legs-beetle',
  }),
  tangerine: createPlacements({
    head: 'head-cat',
    torso: 'torso-clockwork',
    armL: 'arm-glove',
    armR: 'arm-glove',
    legs: 'legs-unicycle',
  }),
  bumblebee: createPlacements({
    head: 'head-stalks',
    torso: 'torso-ribcage',
    armL: 'arm-digger',
    armR: 'arm-drill',
    legs: 'legs-treads',
  }),
  pickle: createPlacements({
    head: 'head-dino',
    torso: 'torso-beetle',
    armL: 'arm-claw',
    armR: 'arm-claw',
    legs: 'legs-stompers',
    back: 'back-tail',
  }),
  lagoon: SAMPLE_BUILDS.walker,
  blueberry: SAMPLE_BUILDS.flyer,
  grape: createPlacements({
    head: 'head-owl',
    torso: 'torso-drum',
    armL: 'arm-duster',
    armR: 'arm-duster',
    legs: 'legs-ostrich',
  }),
  bubblegum: SAMPLE_BUILDS.tentacled,
  moonRock: createPlacements({
    head: 'head-elephant',
    torso: 'torso-washer',
    armL: 'arm-plunger',
    armR: 'arm-whisk',
    legs: 'legs-truck',
  }),
};

/** Every value of `Profile.avatarColor`. */
export const AVATAR_COLORS: readonly number[] = COLOR_SCHEME_IDS.map((_, index) => index);

export function getAvatarId(avatarColor: number): ColorSchemeId {
  return getItem(COLOR_SCHEME_IDS, avatarColor);
}

export function getAvatarParts(avatarColor: number): readonly PartPlacement[] {
  return AVATAR_BUILDS[getAvatarId(avatarColor)];
}

export function getAvatarHead(avatarColor: number): PartDef {
  const headPlacements = getAvatarParts(avatarColor).filter(({ slot }) => slot === 'head');
  return getPart(getItem(headPlacements, 0).partId);
}

/** Returns the first unused `avatarColor`, or the least used one when all are taken. */
export function suggestAvatarColor(usedColors: readonly number[]): number {
  const useCounts = AVATAR_COLORS.map(
    (avatarColor) => usedColors.filter((usedColor) => usedColor === avatarColor).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}
