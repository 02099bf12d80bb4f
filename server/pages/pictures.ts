import {
  getCoverIllustration,
  getExperimentIllustration,
  getPageIllustration,
  MANUAL_PAGES,
  type ManualPage,
} from '@/domain/manual';
import { PART_CATEGORIES, type PartCategory } from '@/domain/partDef';

import { createMarkup, type Markup } from '../markup';
import { renderSvg } from './svg/renderSvg';
import { resolveIllustration, resolvePart } from './svg/resolvePictures';

export const COVER_PICTURE_ID = 'cover';

/** Keeps the smallest parts from filling their card. */
const MIN_PART_PICTURE_SIZE_CM = 52;

export function getExperimentPictureId(category: PartCategory): string {
  return `experiment-${category}`;
}

function renderPageSvg(page: ManualPage): string {
  if (page.type !== 'part') {
    return renderSvg(resolveIllustration(getPageIllustration(page)));
  }
  return renderSvg(resolvePart(page.part, page.colorScheme), MIN_PART_PICTURE_SIZE_CM);
}

/** The picture of a manual page has the page's id. */
export const PICTURES: readonly { id: string; renderPicture(): string }[] = [
  {
    id: COVER_PICTURE_ID,
    renderPicture: () => renderSvg(resolveIllustration(getCoverIllustration())),
  },
  ...MANUAL_PAGES.map((page) => ({ id: page.id, renderPicture: () => renderPageSvg(page) })),
  ...PART_CATEGORIES.map((category) => ({
    id: getExperimentPictureId(category),
    renderPicture: () => renderSvg(resolveIllustration(getExperimentIllustration(category))),
  })),
];

/** `alt` is empty because the heading beside each picture names its subject. */
export function renderImage(pictureId: string): Markup {
  return createMarkup`<img src="assets/${pictureId}.svg" alt="" loading="lazy" />`;
}

export function renderPagePicture({ id, colorScheme }: ManualPage): Markup {
  return createMarkup`<div class="picture tint-${colorScheme}">${renderImage(id)}</div>`;
}
