import { createLocalProjection } from './localProjection';
import { calculateBounds, calculateDistance, calculatePolygonArea, listEdges } from './polygon';
import { hasSelfIntersection } from './selfIntersection';
import type { LatLng, Point } from './types';

export const MIN_BOUNDARY_POINT_COUNT = 3;
export const MAX_BOUNDARY_POINT_COUNT = 2_000;
export const MAX_LOT_AREA_M2 = 250_000;
export const MAX_LOT_EXTENT_M = 20_000;

/** Collinear positions enclose a small area after rounding and projection. */
const MIN_MEAN_WIDTH_M = 0.1;

export type BoundaryProblem =
  | 'tooFewPoints'
  | 'tooManyPoints'
  | 'invalidCoordinate'
  | 'extentTooLarge'
  | 'selfIntersection'
  | 'zeroArea'
  | 'areaTooLarge';

export function isValidPosition({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function projectBoundary(boundary: readonly LatLng[]): Point[] {
  return boundary.length === 0
    ? []
    : boundary.map(createLocalProjection(boundary[0]).projectPosition);
}

/** In square metres; 0 for fewer than three points. */
export function calculateBoundaryArea(boundary: readonly LatLng[]): number {
  return calculatePolygonArea(projectBoundary(boundary));
}

function exceedsMaxExtent(polygon: Point[]): boolean {
  return polygon.some(first =>
    polygon.some(second => Math.round(calculateDistance(first, second)) > MAX_LOT_EXTENT_M),
  );
}

function validatePolygon(polygon: Point[]): BoundaryProblem | null {
  const { minX, minY, maxX, maxY } = calculateBounds(polygon);
  const diagonalM = Math.hypot(maxX - minX, maxY - minY);
  if (diagonalM > MAX_LOT_EXTENT_M && exceedsMaxExtent(polygon)) {
    return 'extentTooLarge';
  }
  if (hasSelfIntersection(polygon)) {
    return 'selfIntersection';
  }
  const areaM2 = calculatePolygonArea(polygon);
  if (areaM2 < MIN_MEAN_WIDTH_M * diagonalM) {
    return 'zeroArea';
  }
  return Math.round(areaM2) > MAX_LOT_AREA_M2 ? 'areaTooLarge' : null;
}

/** Returns null for a valid boundary. A point that equals its successor is ignored. */
export function validateBoundary(boundary: readonly LatLng[]): BoundaryProblem | null {
  if (boundary.length > MAX_BOUNDARY_POINT_COUNT) {
    return 'tooManyPoints';
  }
  if (!boundary.every(isValidPosition)) {
    return 'invalidCoordinate';
  }
  const polygon = listEdges(projectBoundary(boundary))
    .filter(({ start, end }) => calculateDistance(start, end) > 0)
    .map(edge => edge.start);
  return polygon.length < MIN_BOUNDARY_POINT_COUNT ? 'tooFewPoints' : validatePolygon(polygon);
}
