import {
  calculateBounds,
  calculateDistance,
  listCrossings,
  listEdges,
} from '../../domain/geometry/polygon';
import { rotatePoint } from '../../domain/geometry/rotatePoint';
import type { Point } from '../../domain/geometry/types';

const SEGMENT_COUNT = 64;

/** The centre line of an elongated lot. Distances along it start at 0. */
export interface LotAxis {
  lengthM: number;
  locatePoint(distanceM: number): Point;
  /** The corners of the part of the lot between two distances. Adjacent parts leave no gap. */
  listPartCorners(startM: number, endM: number): Point[];
}

/** The direction in -π/2..π/2 in which the area of `polygon` has its largest variance. */
export function calculatePrincipalAngle(polygon: readonly Point[]): number {
  const moments = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const { start, end } of listEdges(polygon)) {
    const area = (start.x * end.y - end.x * start.y) / 2;
    const sumX = start.x + end.x;
    const sumY = start.y + end.y;
    moments.area += area;
    moments.x += (area * sumX) / 3;
    moments.y += (area * sumY) / 3;
    moments.xx += (area * (sumX * sumX - start.x * end.x)) / 6;
    moments.yy += (area * (sumY * sumY - start.y * end.y)) / 6;
    moments.xy += (area * (sumX * sumY + start.x * start.y + end.x * end.y)) / 12;
  }
  const { area, x, y, xx, yy, xy } = moments;
  return Math.atan2(2 * (xy * area - x * y), (xx - yy) * area - x * x + y * y) / 2;
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** `polygon` extends along y. The ends are extrapolated, because a section there is one corner. */
function traceCenterLine(polygon: readonly Point[]): Point[] {
  const { minY, maxY } = calculateBounds(polygon);
  const edges = listEdges(polygon);
  const points = Array.from({ length: SEGMENT_COUNT - 1 }, (_, index) => {
    const y = minY + ((maxY - minY) * (index + 1)) / SEGMENT_COUNT;
    const crossings = listCrossings(edges, y);
    return { x: (Math.min(...crossings) + Math.max(...crossings)) / 2, y };
  });
  const [secondLastPoint, lastPoint] = points.slice(-2);
  return [
    interpolatePoint(points[1], points[0], 2),
    ...points,
    interpolatePoint(secondLastPoint, lastPoint, 2),
  ];
}

/** Turns the principal direction to y, pointing away from the first corner. */
function calculateAxisRotation(outline: readonly Point[]): number {
  const rotationRad = Math.PI / 2 - calculatePrincipalAngle(outline);
  const polygon = outline.map(point => rotatePoint(point, rotationRad));
  const { minY, maxY } = calculateBounds(polygon);
  return polygon[0].y < (minY + maxY) / 2 ? rotationRad : rotationRad + Math.PI;
}

/**
 * Starts at the end nearer to the first corner, and follows curves of less than 180° in total.
 * Where a lot turns back on itself, the axis runs between its two legs.
 */
export function createLotAxis(outline: readonly Point[]): LotAxis {
  const rotationRad = calculateAxisRotation(outline);
  const polygon = outline.map(point => rotatePoint(point, rotationRad));
  const edges = listEdges(polygon);
  const centerLine = traceCenterLine(polygon);
  const distancesM = [0];
  for (let index = 1; index < centerLine.length; index++) {
    distancesM.push(
      distancesM[index - 1] + calculateDistance(centerLine[index - 1], centerLine[index]),
    );
  }

  function locateRotatedPoint(distanceM: number): Point {
    const index = Math.min(
      distancesM.findLastIndex(startM => startM <= distanceM),
      SEGMENT_COUNT - 1,
    );
    const ratio = (distanceM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
    return interpolatePoint(centerLine[index], centerLine[index + 1], ratio);
  }

  return {
    lengthM: distancesM[SEGMENT_COUNT],
    locatePoint: distanceM => rotatePoint(locateRotatedPoint(distanceM), -rotationRad),
    listPartCorners(startM, endM) {
      const ends = [startM, endM].map(locateRotatedPoint);
      const cutPoints = ends.flatMap(({ y }) => listCrossings(edges, y).map(x => ({ x, y })));
      const minY = startM > 0 ? ends[0].y : -Infinity;
      const maxY = endM < distancesM[SEGMENT_COUNT] ? ends[1].y : Infinity;
      const corners = polygon.filter(({ y }) => y >= minY && y <= maxY);
      return [...cutPoints, ...corners].map(point => rotatePoint(point, -rotationRad));
    },
  };
}
