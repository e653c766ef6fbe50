import { interpolateX, isPointInPolygon, listCrossings, type Edge } from '../geometry/polygon';
import type { Bounds, Point } from '../geometry/types';
import { CELL_SIZE_M } from './lotGeometry';
import { getFirstCellIndex } from './rasterizeSwath';

/** The points strictly between the bounds are all inside the lot, or all outside. */
export interface MaskRegion extends Bounds {
  isInside: boolean;
}

/** The part of an outline that concerns one row of cells. */
export interface MaskRow {
  edges: Edge[];
  /** Ascending. Each pair is the first column of a range inside the lot and the one after it. */
  rangeColumns: number[];
  /** The result of `listRegions`, from its first use on. A map needs none. */
  regions: MaskRegion[] | null;
}

function clipEdge({ start, end }: Edge, minY: number, maxY: number): Pick<Bounds, 'minX' | 'maxX'> {
  function getClippedX({ x, y }: Point): number {
    const clippedY = Math.min(Math.max(y, minY), maxY);
    return clippedY === y ? x : interpolateX(start, end, clippedY);
  }
  const xs = [getClippedX(start), getClippedX(end)];
  return { minX: Math.min(...xs), maxX: Math.max(...xs) };
}

/** The parts of the row between its `edges`, from left to right. */
export function listRegions(edges: Edge[], row: number): MaskRegion[] {
  const minY = row * CELL_SIZE_M;
  const maxY = minY + CELL_SIZE_M;
  const extents = edges
    .map(edge => clipEdge(edge, minY, maxY))
    .sort((first, second) => first.minX - second.minX);
  const regions: MaskRegion[] = [];
  let minX = -Infinity;
  for (const extent of extents) {
    if (minX < extent.minX) {
      const center = { x: (minX + extent.minX) / 2, y: (minY + maxY) / 2 };
      regions.push({
        minX,
        minY,
        maxX: extent.minX,
        maxY,
        isInside: isPointInPolygon(center, edges),
      });
    }
    minX = Math.max(minX, extent.maxX);
  }
  return [...regions, { minX, minY, maxX: Infinity, maxY, isInside: false }];
}

/** The edges that reach one of `rowCount` rows. */
export function listRowEdges(edges: Edge[], firstRow: number, rowCount: number): Edge[] {
  const minY = firstRow * CELL_SIZE_M;
  const maxY = (firstRow + rowCount) * CELL_SIZE_M;
  return edges.filter(
    ({ start, end }) => (start.y >= minY || end.y >= minY) && (start.y <= maxY || end.y <= maxY),
  );
}

/** `bandEdges` must include each edge that reaches the row. */
export function createMaskRow(bandEdges: Edge[], row: number): MaskRow {
  const edges = listRowEdges(bandEdges, row, 1);
  const rangeColumns = listCrossings(edges, (row + 0.5) * CELL_SIZE_M)
    .map(x => getFirstCellIndex(x / CELL_SIZE_M))
    .sort((first, second) => first - second);
  return {
    edges,
    rangeColumns,
    regions: null,
  };
}
