import type { ResolvedGroup, ResolvedPath, ResolvedShape } from '@/domain/resolveShapes';
import type { Point } from '@/domain/shapes';

import { createMarkup, type Markup } from '../../markup';
import { estimateBounds, isVisibleAtRest } from './estimateBounds';

/** Of the longer side. It absorbs the error of `estimateBounds`. */
const MARGIN_FRACTION = 0.05;

function renderClip(id: string, pathData: string, offset: Point, content: Markup[]): Markup {
  return createMarkup`<clipPath id="${id}">
      <path d="${pathData}" transform="translate(${offset.join()})" />
    </clipPath>
    <g clip-path="url(#${id})">${content}</g>`;
}

function renderFill({ d, fillColor, shade }: ResolvedPath, id: string): Markup[] {
  if (fillColor === null) {
    return [];
  }
  const litFill = [createMarkup`<path d="${d}" fill="${fillColor}" />`];
  return shade
    ? [
        createMarkup`<path d="${d}" fill="${shade.color}" />`,
        renderClip(id, d, shade.offset, litFill),
      ]
    : litFill;
}

function renderStroke({ d, stroke }: ResolvedPath): Markup[] {
  if (stroke === null) {
    return [];
  }
  const dash = stroke.dash
    ? createMarkup` stroke-dasharray="${stroke.dash.join()}" stroke-linecap="butt"`
    : '';
  return [
    createMarkup`<path d="${d}" stroke="${stroke.color}" stroke-width="${stroke.width}" ${dash} />`,
  ];
}

function renderGroup(group: ResolvedGroup, id: string): Markup {
  const { shapes, translate, rotate, scale, clipPath } = group;
  const transform = `translate(${translate.join()}) rotate(${rotate}) scale(${scale.join()})`;
  const children = renderShapes(shapes, id);
  const content = clipPath === null ? children : renderClip(id, clipPath, [0, 0], children);
  return createMarkup`<g transform="${transform}">${content}</g>`;
}

/** The id of a shape's clip path is its position in the tree. */
function renderShapes(shapes: readonly ResolvedShape[], parentId: string): Markup[] {
  return shapes.filter(isVisibleAtRest).map((shape, index) => {
    const id = `${parentId}-${index}`;
    return shape.type === 'group'
      ? renderGroup(shape, id)
      : createMarkup`<g opacity="${shape.opacity}">${renderFill(shape, id)}${renderStroke(shape)}</g>`;
  });
}

/** Returns an SVG document that fits `shapes` and shows at least `minSizeCm` on each side. */
export function renderSvg(shapes: readonly ResolvedShape[], minSizeCm = 0): string {
  const { x, y } = estimateBounds(shapes);
  const margin = MARGIN_FRACTION * Math.max(x.max - x.min, y.max - y.min);
  const width = Math.max(minSizeCm, x.max - x.min + 2 * margin);
  const height = Math.max(minSizeCm, y.max - y.min + 2 * margin);
  const viewBox = [(x.min + x.max - width) / 2, (y.min + y.max - height) / 2, width, height];
  return createMarkup`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="${viewBox.map((value) => value.toFixed(1)).join(' ')}"
    fill="none"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${renderShapes(shapes, 'clip')}
  </svg>`.source;
}
