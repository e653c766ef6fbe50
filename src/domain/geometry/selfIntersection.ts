import { calculateBounds, listEdges, type Edge } from './polygon';
import type { Bounds, Point } from './types';

interface IndexedEdge extends Edge, Bounds {
  index: number;
}

/** Positive when `point` is left of `edge`, 0 when it is collinear. */
function calculateOrientation({ start, end }: Edge, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function intersectsLine(edge: Edge, line: Edge): boolean {
  return calculateOrientation(line, edge.start) * calculateOrientation(line, edge.end) <= 0;
}

/** Sorted along the longer side of the bounds, where the fewest edges overlap. */
function listSortedEdges(polygon: readonly Point[]): IndexedEdge[] {
  const { minX, minY, maxX, maxY } = calculateBounds(polygon);
  const points = maxX - minX >= maxY - minY ? polygon : polygon.map(({ x, y }) => ({ x: y, y: x }));
  return listEdges(points)
    .map(({ start, end }, index) => ({ start, end, index, ...calculateBounds([start, end]) }))
    .sort((first, second) => first.minX - second.minX);
}

/** Whether two non-adjacent edges touch or cross. Consecutive points must differ. */
export function hasSelfIntersection(polygon: readonly Point[]): boolean {
  const edges = listSortedEdges(polygon);
  const edgeCount = edges.length;
  return edges.some((edge, sortIndex) => {
    const { maxX, minY, maxY } = edge;
    for (let index = sortIndex + 1; index < edgeCount && edges[index].minX <= maxX; index++) {
      const other = edges[index];
      if (other.minY <= maxY && other.maxY >= minY) {
        const indexDistance = Math.abs(edge.index - other.index);
        const isAdjacent = indexDistance === 1 || indexDistance === edgeCount - 1;
        if (!isAdjacent && intersectsLine(edge, other) && intersectsLine(other, edge)) {
          return true;
        }
      }
    }
    return false;
  });
}
