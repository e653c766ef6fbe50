import {
  interpolateX,
  isPointInPolygon,
  listCrossings,
  listEdges,
  type Edge,
} from '../geometry/polygon';
import type { Point } from '../geometry/types';
import { CELL_SIZE_M, type LotLayout } from './lotGeometry';
import { getFirstCellIndex } from './rasterizeSwath';
import type { LotGeometry } from './types';

/** Constant-time membership tests. A cell belongs to the lot when its centre does. */
export interface LotMask {
  /** Null on a lane lot without `laneLengthM`. */
  cellCount: number | null;
  containsCell(column: number, row: number): boolean;
  containsPoint(point: Point): boolean;
}

interface MaskRow {
  /** The edges that reach the row. */
  edges: Edge[];
  /** Ascending. Each pair is the first column of a range inside the lot and the one after it. */
  rangeColumns: number[];
  /** Columns of the cells that the outline passes through. */
  outlineColumns: Set<number>;
}

/** Each row adds the end column and subtracts the start column of each of its ranges. */
function countCells(edges: Edge[]): number {
  let signedCount = 0;
  for (const { start, end } of edges) {
    const [lower, upper, sign] = start.y < end.y ? [start, end, 1] : [end, start, -1];
    const endRow = getFirstCellIndex(upper.y, CELL_SIZE_M);
    for (let row = getFirstCellIndex(lower.y, CELL_SIZE_M); row < endRow; row++) {
      const x = interpolateX(lower, upper, (row + 0.5) * CELL_SIZE_M);
      signedCount += sign * getFirstCellIndex(x, CELL_SIZE_M);
    }
  }
  return Math.abs(signedCount);
}

function listRowEdges(edges: Edge[], row: number): Edge[] {
  const minY = row * CELL_SIZE_M;
  const maxY = minY + CELL_SIZE_M;
  return edges.filter(
    ({ start, end }) => (start.y >= minY || end.y >= minY) && (start.y <= maxY || end.y <= maxY),
  );
}

function findOutlineColumns(edges: Edge[], row: number): Set<number> {
  const columns = new Set<number>();
  const minY = row * CELL_SIZE_M;
  const maxY = minY + CELL_SIZE_M;
  function getClippedColumn({ start, end }: Edge, { x, y }: Point): number {
    const clippedY = Math.min(Math.max(y, minY), maxY);
    return Math.floor((clippedY === y ? x : interpolateX(start, end, clippedY)) / CELL_SIZE_M);
  }
  edges.forEach(edge => {
    const endColumns = [getClippedColumn(edge, edge.start), getClippedColumn(edge, edge.end)];
    const lastColumn = Math.max(...endColumns);
    for (let column = Math.min(...endColumns); column <= lastColumn; column++) {
      columns.add(column);
    }
  });
  return columns;
}

function createAreaMask(outline: Point[]): LotMask {
  const edges = listEdges(outline);
  const maskRows = new Map<number, MaskRow>();

  function createRow(row: number): MaskRow {
    const rowEdges = listRowEdges(edges, row);
    const rangeColumns = listCrossings(rowEdges, (row + 0.5) * CELL_SIZE_M)
      .map(x => getFirstCellIndex(x, CELL_SIZE_M))
      .sort((first, second) => first - second);
    const maskRow = {
      edges: rowEdges,
      rangeColumns,
      outlineColumns: findOutlineColumns(rowEdges, row),
    };
    maskRows.set(row, maskRow);
    return maskRow;
  }

  function containsColumn({ rangeColumns }: MaskRow, column: number): boolean {
    let index = 0;
    while (index < rangeColumns.length && rangeColumns[index] <= column) {
      index++;
    }
    return index % 2 === 1;
  }

  return {
    cellCount: countCells(edges),
    containsCell: (column, row) => containsColumn(maskRows.get(row) ?? createRow(row), column),
    containsPoint(point) {
      const column = Math.floor(point.x / CELL_SIZE_M);
      const row = Math.floor(point.y / CELL_SIZE_M);
      const maskRow = maskRows.get(row) ?? createRow(row);
      return maskRow.outlineColumns.has(column)
        ? isPointInPolygon(point, maskRow.edges)
        : containsColumn(maskRow, column);
    },
  };
}

function createLaneMask(laneCount: number, laneLengthM: number | null): LotMask {
  const rowCount = laneLengthM === null ? null : getFirstCellIndex(laneLengthM, CELL_SIZE_M);
  return {
    cellCount: rowCount === null ? null : laneCount * rowCount,
    containsCell: (column, row) =>
      column >= 0 && column < laneCount && (rowCount === null || (row >= 0 && row < rowCount)),
    containsPoint: ({ y }) => laneLengthM === null || (y >= 0 && y <= laneLengthM),
  };
}

export function createLotMask(lot: LotLayout, { mode, outline }: LotGeometry): LotMask {
  return mode === 'area' && outline !== null
    ? createAreaMask(outline)
    : createLaneMask(lot.laneCount ?? 0, lot.laneLengthM);
}
