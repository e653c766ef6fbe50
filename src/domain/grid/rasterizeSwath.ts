import type { Point } from '../geometry/types';
import { CELL_SIZE_M } from './lotGeometry';

/** A power of two above the row count of the longest step. */
const MAX_ROW_COUNT = 512;

/** The first column or row whose centre is at or above `coordinateM`. */
export function getFirstCellIndex(coordinateM: number, cellSizeM: number): number {
  // The bitwise operator converts -0 to 0.
  return Math.ceil(coordinateM / cellSizeM - 0.5) | 0;
}

/**
 * The returned function visits each cell whose centre is in a convex polygon. A swath that noise
 * has made concave is filled at most to its convex hull.
 */
export function createSwathRasterizer(
  cellWidthM: number,
  visitCell: (column: number, row: number) => void,
): (swath: readonly Point[]) => void {
  // Two edges cross each row. The first one leaves its column here for the second one.
  const openColumnsByRow = new Array<number | null>(MAX_ROW_COUNT).fill(null);

  function traceEdge({ x, y }: Point, upper: Point, firstRow: number, endRow: number): void {
    const slope = (upper.x - x) / (upper.y - y);
    for (let row = firstRow; row < endRow; row++) {
      const edgeColumn = getFirstCellIndex(x + slope * ((row + 0.5) * CELL_SIZE_M - y), cellWidthM);
      const rowIndex = row & (MAX_ROW_COUNT - 1);
      const openColumn = openColumnsByRow[rowIndex];
      openColumnsByRow[rowIndex] = openColumn === null ? edgeColumn : null;
      if (openColumn !== null) {
        for (let column = openColumn; column < edgeColumn; column++) {
          visitCell(column, row);
        }
        for (let column = edgeColumn; column < openColumn; column++) {
          visitCell(column, row);
        }
      }
    }
  }

  return swath => {
    let start = swath[swath.length - 1];
    let startRow = getFirstCellIndex(start.y, CELL_SIZE_M);
    for (let index = 0; index < swath.length; index++) {
      const end = swath[index];
      const endRow = getFirstCellIndex(end.y, CELL_SIZE_M);
      // Adjacent swaths trace their common edge from the same end, so rounding leaves no hole.
      if (startRow < endRow) {
        traceEdge(start, end, startRow, endRow);
      } else if (endRow < startRow) {
        traceEdge(end, start, endRow, startRow);
      }
      start = end;
      startRow = endRow;
    }
  };
}
