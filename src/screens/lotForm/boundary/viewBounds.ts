import { calculateBounds } from '../../../domain/geometry/polygon';
import type { Bounds, Point } from '../../../domain/geometry/types';
import { MIN_BOUNDARY_POINT_COUNT } from '../../../domain/geometry/validateBoundary';

const DRAWING_MARGIN_M = 20;
const POLYGON_MARGIN_M = 3;

/** Leaves room for further corners while `corners` is not yet a polygon. */
export function calculateViewBounds(corners: Point[]): Bounds {
  const { minX, minY, maxX, maxY } = calculateBounds(
    corners.length > 0 ? corners : [{ x: 0, y: 0 }],
  );
  const marginM = corners.length < MIN_BOUNDARY_POINT_COUNT ? DRAWING_MARGIN_M : POLYGON_MARGIN_M;
  return { minX: minX - marginM, minY: minY - marginM, maxX: maxX + marginM, maxY: maxY + marginM };
}
