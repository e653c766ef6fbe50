import type { Bounds, Point } from './types';

export interface Edge {
  start: Point;
  end: Point;
}

export function calculateDistance(first: Point, second: Point): number {
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** `points` must not be empty. */
export function calculateBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** A polygon is an open ring in either winding order. The last edge closes it. */
export function listEdges(polygon: readonly Point[]): Edge[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}

export function calculatePolygonArea(polygon: readonly Point[]): number {
  const doubleArea = listEdges(polygon).reduce(
    (sum, { start, end }) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  return Math.abs(doubleArea) / 2;
}

/** The x of the line through `start` and `end` at `y`. */
export function interpolateX(start: Point, end: Point, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/**
 * The x of each intersection of `edges` with the horizontal line at `y`, unordered. An edge
 * includes its lower end only, so polygons that share an edge never both contain a point.
 */
export function listCrossings(edges: readonly Edge[], y: number): number[] {
  return edges
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map(({ start, end }) =>
      end.y > y ? interpolateX(start, end, y) : interpolateX(end, start, y),
    );
}

/** `edges` must include each edge of a polygon that spans `point.y`. */
export function isPointInPolygon(point: Point, edges: readonly Edge[]): boolean {
  return listCrossings(edges, point.y).filter(x => x <= point.x).length % 2 === 1;
}
