const { ceil } = Math;

/** One less than a power of two above the row count of the longest step. */
const ROW_INDEX_MASK = 511;

/** The first column or row whose centre is at or above `coordinate`, which is in cells. */
export function getFirstCellIndex(coordinate: number): number {
  // The bitwise operator converts -0 to 0.
  return ceil(coordinate - 0.5) | 0;
}

/** The coordinates are in cells: the centre of cell (0, 0) is at (0.5, 0.5). */
export type SetDrumEnds = (leftX: number, leftY: number, rightX: number, rightY: number) => void;

export interface SwathRasterizer {
  /** Starts a new sequence of swaths. It visits no cell. */
  moveDrum: SetDrumEnds;
  /**
   * Visits each cell whose centre is in the quadrilateral between the previous ends and these.
   * A swath that noise has made concave is filled at most to its convex hull.
   */
  sweepDrum: SetDrumEnds;
}

export function createSwathRasterizer(
  visitCells: (row: number, startColumn: number, endColumn: number) => void,
): SwathRasterizer {
  // Two edges cross each row. The first one leaves its column here for the second one.
  const openColumnsByRow = new Array<number | null>(ROW_INDEX_MASK + 1);
  let previousLeftX = 0;
  let previousLeftY = 0;
  let previousLeftRow = 0;
  let previousRightX = 0;
  let previousRightY = 0;
  let previousRightRow = 0;

  /** The drum closes one swath and opens the next, so rounding leaves no hole between them. */
  function traceEdge(
    startX: number,
    startY: number,
    startRow: number,
    endX: number,
    endY: number,
    endRow: number,
    isDrum: boolean,
  ): void {
    const slope = (endX - startX) / (endY - startY);
    const isRising = startRow < endRow;
    const x = isRising ? startX : endX;
    const y = isRising ? startY : endY;
    const upperRow = isRising ? endRow : startRow;
    for (let row = isRising ? startRow : endRow; row < upperRow; row++) {
      const column = getFirstCellIndex(x + slope * (row + 0.5 - y));
      const rowIndex = row & ROW_INDEX_MASK;
      const openColumn = openColumnsByRow[rowIndex];
      openColumnsByRow[rowIndex] = isDrum || openColumn === null ? column : null;
      if (openColumn !== null && openColumn !== column) {
        if (openColumn < column) {
          visitCells(row, openColumn, column);
        } else {
          visitCells(row, column, openColumn);
        }
      }
    }
  }

  const sweepDrum: SetDrumEnds = (leftX, leftY, rightX, rightY) => {
    const leftRow = getFirstCellIndex(leftY);
    const rightRow = getFirstCellIndex(rightY);
    if (leftRow !== previousLeftRow) {
      traceEdge(previousLeftX, previousLeftY, previousLeftRow, leftX, leftY, leftRow, false);
    }
    if (rightRow !== previousRightRow) {
      traceEdge(previousRightX, previousRightY, previousRightRow, rightX, rightY, rightRow, false);
    }
    if (leftRow !== rightRow) {
      traceEdge(leftX, leftY, leftRow, rightX, rightY, rightRow, true);
    }
    previousLeftX = leftX;
    previousLeftY = leftY;
    previousLeftRow = leftRow;
    previousRightX = rightX;
    previousRightY = rightY;
    previousRightRow = rightRow;
  };

  return {
    moveDrum(leftX, leftY, rightX, rightY) {
      openColumnsByRow.fill(null);
      // With equal rows, `sweepDrum` traces only the drum, which opens its rows.
      previousLeftRow = getFirstCellIndex(leftY);
      previousRightRow = getFirstCellIndex(rightY);
      sweepDrum(leftX, leftY, rightX, rightY);
    },
    sweepDrum,
  };
}
