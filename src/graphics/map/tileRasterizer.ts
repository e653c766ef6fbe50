import { CELL_CLASSES_BY_VIEW } from '../../domain/grid/cellClasses';
import {
  classifyTile,
  UNCOVERED_CLASS_INDEX,
  type ClassificationOptions,
} from '../../domain/grid/classifyTile';
import type { LotMask } from '../../domain/grid/lotMask';
import { TILE_SIZE } from '../../domain/grid/Tile';
import type { CellTile } from '../../domain/grid/types';
import type { Lot } from '../../domain/records';
import { CELL_CLASS_COLORS, CELL_CLASS_SEVERITIES } from './cellColors';
import { createRaster, type Raster } from './raster';

/**
 * In the targets view an unrolled cell of the lot outranks only a compliant one and stays blank, so
 * that merging never paints over a gap between finished strips.
 */
const UNROLLED_VALUE = 2;

export interface MapStyle extends ClassificationOptions {
  lot: Lot;
}

/** A drawn cell merges 2^columnLevel × 2^rowLevel cells of the grid. */
export interface MergeLevel {
  columnLevel: number;
  rowLevel: number;
}

export interface TileRasterizer {
  /** By raster value, which rises with the severity. Null is not drawn. */
  colors: (string | null)[];
  /** Cached until the revision of `tile` or `level` changes. */
  rasterizeTile(tile: CellTile, level: MergeLevel, mask: LotMask): Raster;
}

/** Visits the cells of `tile` that are in the lot. Rows and columns are relative to the tile. */
function visitLotRanges(
  { tileColumn, tileRow }: CellTile,
  mask: LotMask,
  visitRange: (row: number, startColumn: number, endColumn: number) => void,
): void {
  const firstColumn = tileColumn * TILE_SIZE;
  for (let row = 0; row < TILE_SIZE; row++) {
    const rangeColumns = mask.getRangeColumns(tileRow * TILE_SIZE + row);
    for (let index = 0; index < rangeColumns.length; index += 2) {
      const startColumn = Math.max(rangeColumns[index] - firstColumn, 0);
      visitRange(row, startColumn, Math.min(rangeColumns[index + 1] - firstColumn, TILE_SIZE));
    }
  }
}

export function createTileRasterizer(options: MapStyle): TileRasterizer {
  const cellClasses = CELL_CLASSES_BY_VIEW[options.view];
  const [bestClass, ...worseClasses] = [...cellClasses].sort(
    (first, second) => CELL_CLASS_SEVERITIES[first] - CELL_CLASS_SEVERITIES[second],
  );
  const classesByValue = [null, bestClass, null, ...worseClasses];
  const valuesByClassIndex = cellClasses.map(cellClass => classesByValue.indexOf(cellClass));
  const cache = new Map<string, { version: string; raster: Raster }>();

  function mergeCells(tile: CellTile, level: MergeLevel, mask: LotMask): Raster {
    const { columnLevel, rowLevel } = level;
    const { classIndices } = classifyTile(tile, options);
    const raster = createRaster(
      Math.max(TILE_SIZE >> columnLevel, 1),
      Math.max(TILE_SIZE >> rowLevel, 1),
    );
    const { values, width } = raster;
    const isMerged = columnLevel > 0 || rowLevel > 0;
    const uncoveredValue = isMerged && options.view === 'targets' ? UNROLLED_VALUE : 0;
    visitLotRanges(tile, mask, (row, startColumn, endColumn) => {
      const cellOffset = row * TILE_SIZE;
      const rowOffset = (row >> rowLevel) * width;
      for (let column = startColumn; column < endColumn; column++) {
        const classIndex = classIndices[cellOffset + column];
        const value =
          classIndex === UNCOVERED_CLASS_INDEX ? uncoveredValue : valuesByClassIndex[classIndex];
        const index = rowOffset + (column >> columnLevel);
        if (value > values[index]) {
          values[index] = value;
        }
      }
    });
    return raster;
  }

  return {
    colors: classesByValue.map(cellClass => cellClass && CELL_CLASS_COLORS[cellClass]),
    rasterizeTile(tile, level, mask) {
      const key = `${tile.tileColumn}:${tile.tileRow}`;
      const version = `${tile.revision}:${level.columnLevel}:${level.rowLevel}`;
      const cached = cache.get(key);
      if (cached?.version === version) {
        return cached.raster;
      }
      const raster = mergeCells(tile, level, mask);
      cache.set(key, { version, raster });
      return raster;
    },
  };
}
