import { interpolateX, isPointInPolygon, listEdges, type Edge } from '../geometry/polygon';
import type { Bounds, Point } from '../geometry/types';
import { CELL_SIZE_M, type LotLayout } from './lotGeometry';
import { createMaskRow, listRegions, listRowEdges, type MaskRegion, type MaskRow } from './maskRow';
import { getFirstCellIndex } from './rasterizeSwath';
import type { LotGeometry } from './types';

/** The rows of a band share one search through all edges of the outline. */
const BAND_ROW_COUNT = 64;

export const EMPTY_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };

/** Constant-time membership tests. A cell belongs to the lot when its centre does. */
export interface LotMask {
  /** Null on a lane lot without `laneLengthM`. */
  cellCount: number | null;
  getRangeColumns(row: number): MaskRow['rangeColumns'];
  containsCell(column: number, row: number): boolean;
  /** Its `isInside` applies to the point. Next to the outline, its bounds are empty. */
  findRegion(x: number, y: number): MaskRegion;
}

/** Each row adds the end column and subtracts the start column of each of its ranges. */
function countCells(edges: Edge[]): number {
  let signedCount = 0;
  for (const { start, end } of edges) {
    const [lower, upper, sign] = start.y < end.y ? [start, end, 1] : [end, start, -1];
    const endRow = getFirstCellIndex(upper.y / CELL_SIZE_M);
    for (let row = getFirstCellIndex(lower.y / CELL_SIZE_M); row < endRow; row++) {
      const x = interpolateX(lower, upper, (row + 0.5) * CELL_SIZE_M);
      signedCount += sign * getFirstCellIndex(x / CELL_SIZE_M);
    }
  }
  return Math.abs(signedCount);
}

function createAreaMask(outline: Point[]): LotMask {
  const outlineEdges = listEdges(outline);
  const edgesByBandIndex = new Map<number, Edge[]>();
  const maskRows = new Map<number, MaskRow>();

  function createRow(row: number): MaskRow {
    const bandIndex = Math.floor(row / BAND_ROW_COUNT);
    const bandEdges =
      edgesByBandIndex.get(bandIndex) ??
      listRowEdges(outlineEdges, bandIndex * BAND_ROW_COUNT, BAND_ROW_COUNT);
    edgesByBandIndex.set(bandIndex, bandEdges);
    const maskRow = createMaskRow(bandEdges, row);
    maskRows.set(row, maskRow);
    return maskRow;
  }

  return {
    cellCount: countCells(outlineEdges),
    getRangeColumns: row => (maskRows.get(row) ?? createRow(row)).rangeColumns,
    containsCell(column, row) {
      const { rangeColumns } = maskRows.get(row) ?? createRow(row);
      let index = 0;
      while (index < rangeColumns.length && rangeColumns[index] <= column) {
        index++;
      }
      return index % 2 === 1;
    },
    findRegion(x, y) {
      const row = Math.floor(y / CELL_SIZE_M);
      const maskRow = maskRows.get(row) ?? createRow(row);
      const { edges } = maskRow;
      const regions = (maskRow.regions ??= listRegions(edges, row));
      let index = 0;
      while (regions[index].maxX <= x) {
        index++;
      }
      const region = regions[index];
      return x > region.minX
        ? region
        : { ...EMPTY_BOUNDS, isInside: isPointInPolygon({ x, y }, edges) };
    },
  };
}

function createLaneMask(laneCount: number, laneLengthM: number | null): LotMask {
  const rowCount = laneLengthM === null ? null : getFirstCellIndex(laneLengthM / CELL_SIZE_M);
  const [minY, maxY] = laneLengthM === null ? [-Infinity, Infinity] : [0, laneLengthM];
  const insideRegion = { minX: -Infinity, minY, maxX: Infinity, maxY, isInside: true };
  const outsideRegion = { ...EMPTY_BOUNDS, isInside: false };

  function containsRow(row: number): boolean {
    return rowCount === null || (row >= 0 && row < rowCount);
  }

  return {
    cellCount: rowCount === null ? null : laneCount * rowCount,
    getRangeColumns: row => (containsRow(row) ? [0, laneCount] : []),
    containsCell: (column, row) => column >= 0 && column < laneCount && containsRow(row),
    findRegion: (_x, y) => (y >= minY && y <= maxY ? insideRegion : outsideRegion),
  };
}

export function createLotMask(lot: LotLayout, { mode, outline }: LotGeometry): LotMask {
  return mode === 'area' && outline !== null
    ? createAreaMask(outline)
    : createLaneMask(lot.laneCount ?? 0, lot.laneLengthM);
}
