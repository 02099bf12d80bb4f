import illustrations from '@assets/manual/illustrations.json';

import { BADGE_IDS } from './badges';
import { COLOR_SCHEMES } from './colorSchemes';
import { illustrationSchema, type Illustration } from './illustrations';
import { PART_CATALOG } from './partCatalog';
import { PART_CATEGORIES, type PartCategory, type PartDef } from './partDef';
import { PART_SLOTS } from './slots';
import { EARTH_GRAVITY_MPS2 } from './thrustToWeight';

// The structure of the Technical Manual. Its ids are the keys of assets/manual/<locale>.json.

export const TOPIC_CHAPTER_IDS = ['gizmos', 'tools', 'ethics'] as const;
export const CHAPTER_IDS = [...PART_SLOTS, ...TOPIC_CHAPTER_IDS];
export type ChapterId = (typeof CHAPTER_IDS)[number];

const TOOLSET_IDS = ['builder', 'arena', 'badges', 'replay', 'freePlay'] as const;
export type ToolsetId = (typeof TOOLSET_IDS)[number];

export const TOOL_IDS = {
  builder: [
    'tray',
    'flip',
    'remove',
    'book',
    'colors',
    'thrustToWeight',
    'microphone',
    'randomize',
    'undo',
    'save',
  ],
  arena: ['scenes', 'go', 'flag', 'retry', 'hint', 'swapPart', 'previousRun'],
  badges: BADGE_IDS,
  replay: ['replay', 'centerOfMass', 'weightArrow', 'liftArrow', 'windArrow', 'groundArrow'],
  freePlay: ['freePlay', 'steer', 'jump', 'grab', 'gravity', 'wind'],
} as const;
export type ToolId = (typeof TOOL_IDS)[ToolsetId][number];

export const PRINCIPLE_IDS = ['kindness', 'honesty', 'consent', 'fairness', 'care'] as const;
export type PrincipleId = (typeof PRINCIPLE_IDS)[number];

type PageContent = { id: string; chapterId: ChapterId } & (
  | { type: 'part'; part: PartDef }
  | { type: 'gizmo'; category: PartCategory }
  | { type: 'toolset'; toolsetId: ToolsetId }
  | { type: 'principle'; principleId: PrincipleId }
);

/** `index` is the position in `MANUAL_PAGES`. `colorScheme` tints the page and paints its part. */
export type ManualPage = PageContent & { index: number; colorScheme: number };
type IllustratedPage = Exclude<ManualPage, { type: 'part' }>;

function createPartPage(part: PartDef): PageContent {
  return { type: 'part', id: part.id, chapterId: part.slot, part };
}

export function getGizmoPageId(category: PartCategory): string {
  return `gizmo-${category}`;
}

function createGizmoPage(category: PartCategory): PageContent {
  return { type: 'gizmo', id: getGizmoPageId(category), chapterId: 'gizmos', category };
}

function createToolsetPage(toolsetId: ToolsetId): PageContent {
  return { type: 'toolset', id: `tools-${toolsetId}`, chapterId: 'tools', toolsetId };
}

function createPrinciplePage(principleId: PrincipleId): PageContent {
  return { type: 'principle', id: `ethics-${principleId}`, chapterId: 'ethics', principleId };
}

/** Every page in reading order. The id of a part's page is the part's id. */
export const MANUAL_PAGES: readonly ManualPage[] = [
  ...PART_CATALOG.map(createPartPage),
  ...PART_CATEGORIES.map(createGizmoPage),
  ...TOOLSET_IDS.map(createToolsetPage),
  ...PRINCIPLE_IDS.map(createPrinciplePage),
].map((content, index) => ({ ...content, index, colorScheme: index % COLOR_SCHEMES.length }));

export function getManualPage(pageId: string): ManualPage {
  const page = MANUAL_PAGES.find(({ id }) => id === pageId);
  if (page === undefined) {
    throw new Error(`pageId "${pageId}" is not in the manual`);
  }
  return page;
}

export function listChapterPages(chapterId: ChapterId): ManualPage[] {
  return MANUAL_PAGES.filter((page) => page.chapterId === chapterId);
}

/** Returns the page whose picture represents the chapter in the contents. */
export function getChapterCoverPage(chapterId: ChapterId): ManualPage {
  return getManualPage(illustrations.chapterCovers[chapterId]);
}

export function getCoverIllustration(): Illustration {
  return illustrationSchema.parse(illustrations.cover);
}

export function getPageIllustration(page: IllustratedPage): Illustration {
  switch (page.type) {
    case 'gizmo':
      return illustrationSchema.parse(illustrations.gizmos[page.category]);
    case 'toolset':
      return illustrationSchema.parse(illustrations.toolsets[page.toolsetId]);
    case 'principle':
      return illustrationSchema.parse(illustrations.ethics[page.principleId]);
  }
}

export function getExperimentIllustration(category: PartCategory): Illustration {
  return illustrationSchema.parse(illustrations.experiments[category]);
}

/** Returns the mass that the part's thrust holds up, so that weight and lift share one unit. */
export function computeLiftKg(part: PartDef): number {
  return part.thrust / EARTH_GRAVITY_MPS2;
}
