import { listCrossings } from '../geometry/polygon';
import type { Point } from '../geometry/types';
import { CELL_SIZE_M } from './lotGeometry';

/** The first column or row whose centre is at or above `coordinateM`. */
export function getFirstCellIndex(coordinateM: number, cellSizeM: number): number {
  // The bitwise operator converts -0 to 0.
  return Math.ceil(coordinateM / cellSizeM - 0.5) | 0;
}

/** Visits each cell whose centre is in `swath`, a quadrilateral that can intersect itself. */
export function rasterizeSwath(
  swath: readonly Point[],
  cellWidthM: number,
  visitCell: (column: number, row: number) => void,
): void {
  const minY = Math.min(swath[0].y, swath[1].y, swath[2].y, swath[3].y);
  const maxY = Math.max(swath[0].y, swath[1].y, swath[2].y, swath[3].y);
  const endRow = getFirstCellIndex(maxY, CELL_SIZE_M);
  for (let row = getFirstCellIndex(minY, CELL_SIZE_M); row < endRow; row++) {
    const crossings = listCrossings(swath, (row + 0.5) * CELL_SIZE_M);
    if (crossings.length > 2) {
      crossings.sort((first, second) => first - second);
    }
    for (let index = 0; index < crossings.length; index += 2) {
      const firstColumn = getFirstCellIndex(crossings[index], cellWidthM);
      const secondColumn = getFirstCellIndex(crossings[index + 1], cellWidthM);
      const endColumn = Math.max(firstColumn, secondColumn);
      for (let column = Math.min(firstColumn, secondColumn); column < endColumn; column++) {
        visitCell(column, row);
      }
    }
  }
}
