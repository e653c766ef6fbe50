import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/localProjection';
import { calculateDistance, listEdges } from '../../src/domain/geometry/polygon';
import { rotatePoint } from '../../src/domain/geometry/rotatePoint';
import type { Point } from '../../src/domain/geometry/types';
import { createLotGeometry } from '../../src/domain/grid/lotGeometry';
import type { Lot, LotLocation } from '../../src/domain/records';

const DEFAULT_LANE_LENGTH_M = 40;

/** The plane of a lot, rotated so that y is the rolling direction. */
export interface LotFrame {
  outline: Point[];
  /** Bearing of the y axis, clockwise from north. */
  bearingDeg: number;
  getLocation(point: Point): LotLocation;
}

/** Returns the bearing of the longest edge, in the direction that leads north. */
function getRollingBearingRad(outline: Point[]): number {
  const [{ start, end }] = listEdges(outline).sort(
    (first, second) =>
      calculateDistance(second.start, second.end) - calculateDistance(first.start, first.end),
  );
  return Math.atan((end.x - start.x) / (end.y - start.y));
}

export function createLotFrame(lot: Lot): LotFrame {
  const laneLengthM = lot.laneLengthM ?? DEFAULT_LANE_LENGTH_M;
  const geometry = createLotGeometry({ ...lot, laneLengthM });
  const outline = geometry.outline ?? [];
  const bearingRad = lot.mode === 'area' ? getRollingBearingRad(outline) : 0;
  return {
    outline: outline.map(point => rotatePoint(point, bearingRad)),
    bearingDeg: bearingRad / RADIANS_PER_DEGREE,
    getLocation: point => geometry.unprojectPoint(rotatePoint(point, -bearingRad)),
  };
}
