import type { Formatter } from '../../i18n/formatter';
import { getScaleBar, type ScaleBar } from './scaleBar';
import { getVisibleBounds, toScreenPoint, type Viewport } from './viewport';

const MAX_GRID_SPACING = 110;

/** One square of the blank grid, which is also the scale bar on screen. */
export function getGridSpacing(viewport: Viewport, formatter: Formatter): ScaleBar {
  return getScaleBar(viewport.scaleY, MAX_GRID_SPACING, formatter);
}

export function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

function buildHorizontalLines(viewport: Viewport, spacingM: number): string {
  const { minY, maxY } = getVisibleBounds(viewport);
  return listMultiples(spacingM, minY, maxY)
    .map(y => `M0 ${toScreenPoint(viewport, { x: 0, y }).y.toFixed(1)}H${viewport.width}`)
    .join('');
}

function buildVerticalLines(viewport: Viewport, spacingM: number): string {
  const { minX, maxX } = getVisibleBounds(viewport);
  return listMultiples(spacingM, minX, maxX)
    .map(x => `M${toScreenPoint(viewport, { x, y: 0 }).x.toFixed(1)} 0V${viewport.height}`)
    .join('');
}

/** A lane map has no vertical lines, which would look like further lanes. */
export function buildGridPath(viewport: Viewport, spacingM: number, isLaneMap: boolean): string {
  const verticalLines = isLaneMap ? '' : buildVerticalLines(viewport, spacingM);
  return buildHorizontalLines(viewport, spacingM) + verticalLines;
}
