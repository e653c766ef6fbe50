import { rotatePoint } from '../../domain/geometry/rotatePoint';
import type { Point } from '../../domain/geometry/types';
import { buildPolygonPath, type Viewport } from '../../graphics/map/viewport';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, type Markup } from '../layout/markup';
import { hasDistanceAxis, type MapPanel } from './mapPanel';

/** A stroke this far outside a panel is not visible. */
const CLIP_MARGIN = 4;

/** Keeps only the ends of each run of corners that lies entirely left or right of `viewport`. */
function dropHiddenCorners(
  polygon: readonly Point[],
  { center, width, scaleX }: Viewport,
): Point[] {
  const maxOffsetM = (width / 2 + CLIP_MARGIN) / scaleX;
  const sides = polygon.map(({ x }) =>
    Math.abs(x - center.x) > maxOffsetM ? Math.sign(x - center.x) : 0,
  );
  return polygon.filter((_, index) => {
    const side = sides[index];
    return side === 0 || side !== sides[index - 1] || side !== sides[index + 1];
  });
}

/** Shades the surroundings of the lot, which also trims the cells along its edge. */
export function renderOutline(panel: MapPanel, outline: readonly Point[]): Markup {
  const { rotationRad, viewport } = panel;
  const polygon = outline.map(point => rotatePoint(point, rotationRad));
  const outlinePath = buildPolygonPath(viewport, dropHiddenCorners(polygon, viewport));
  const right = viewport.width + CLIP_MARGIN;
  const bottom = viewport.height + CLIP_MARGIN;
  const surroundingPath = `M${-CLIP_MARGIN} ${-CLIP_MARGIN}H${right}V${bottom}H${-CLIP_MARGIN}Z`;
  return markup`<path d="${surroundingPath}${outlinePath}" fill="${LIGHT_COLORS.inset}" fill-rule="evenodd"
    stroke="${LIGHT_COLORS.text}" stroke-width="${hasDistanceAxis(panel) ? 0.7 : 1.5}"/>`;
}
