import { createLocalProjection } from '../geometry/localProjection';
import { calculateBounds, calculatePolygonArea } from '../geometry/polygon';
import type { LatLng, Point } from '../geometry/types';
import type { Lot } from '../records';
import type { LotGeometry } from './types';

export const CELL_SIZE_M = 0.5;

export type LotLayout = Pick<Lot, 'mode' | 'boundary' | 'laneCount' | 'laneWidthM' | 'laneLengthM'>;

function createAreaGeometry(boundary: LatLng[]): LotGeometry {
  const projection = createLocalProjection(boundary[0]);
  const { projectPosition, unprojectPoint } = projection;
  const outline = boundary.map(projectPosition);
  return {
    mode: 'area',
    cellWidthM: CELL_SIZE_M,
    cellHeightM: CELL_SIZE_M,
    outline,
    bounds: calculateBounds(outline),
    areaM2: calculatePolygonArea(outline),
    projection,
    projectLocation(location) {
      if (!('lat' in location)) {
        throw new Error('location on an area lot must have lat and lng');
      }
      return projectPosition(location);
    },
    unprojectPoint,
  };
}

export function createRectangle(start: Point, end: Point): Point[] {
  return [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }];
}

function createLaneGeometry(
  laneCount: number,
  laneWidthM: number,
  laneLengthM: number | null,
): LotGeometry {
  const outline =
    laneLengthM === null
      ? null
      : createRectangle({ x: 0, y: 0 }, { x: laneCount * laneWidthM, y: laneLengthM });
  return {
    mode: 'lane',
    cellWidthM: laneWidthM,
    cellHeightM: CELL_SIZE_M,
    outline,
    bounds: outline && calculateBounds(outline),
    areaM2: outline && calculatePolygonArea(outline),
    projection: null,
    projectLocation(location) {
      if (!('laneIndex' in location)) {
        throw new Error('location on a lane lot must have laneIndex and laneDistanceM');
      }
      return { x: (location.laneIndex + 0.5) * laneWidthM, y: location.laneDistanceM };
    },
    unprojectPoint: ({ x, y }) => ({
      laneIndex: Math.min(Math.max(Math.floor(x / laneWidthM), 0), laneCount - 1),
      laneDistanceM: y,
    }),
  };
}

/** The origin of an area lot is the first point of its boundary. */
export function createLotGeometry(lot: LotLayout): LotGeometry {
  if (lot.mode === 'area' && lot.boundary !== null) {
    return createAreaGeometry(lot.boundary);
  }
  if (lot.mode === 'lane' && lot.laneCount !== null && lot.laneWidthM !== null) {
    return createLaneGeometry(lot.laneCount, lot.laneWidthM, lot.laneLengthM);
  }
  throw new Error(`lot with mode ${lot.mode} has no boundary or lane layout`);
}
