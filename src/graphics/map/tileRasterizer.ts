import { CELL_CLASSES_BY_VIEW } from '../../domain/grid/cellClasses';
import {
  classifyTile,
  UNCOVERED_CLASS_INDEX,
  type ClassificationOptions,
} from '../../domain/grid/classifyTile';
import { createLotContext } from '../../domain/grid/lotContext';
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
  rasterizeTile(tile: CellTile, level: MergeLevel): Raster;
}

export function createTileRasterizer(options: MapStyle): TileRasterizer {
  const cellClasses = CELL_CLASSES_BY_VIEW[options.view];
  const [bestClass, ...worseClasses] = [...cellClasses].sort(
    (first, second) => CELL_CLASS_SEVERITIES[first] - CELL_CLASS_SEVERITIES[second],
  );
  const classesByValue = [null, bestClass, null, ...worseClasses];
  const valuesByClassIndex = cellClasses.map(cellClass => classesByValue.indexOf(cellClass));
  const mask = options.view === 'targets' ? createLotContext(options.lot).mask : null;
  const cache = new Map<string, { version: string; raster: Raster }>();

  function isGap({ tileColumn, tileRow }: CellTile, column: number, row: number): boolean {
    return (
      mask !== null && mask.containsCell(tileColumn * TILE_SIZE + column, tileRow * TILE_SIZE + row)
    );
  }

  function mergeCells(tile: CellTile, { columnLevel, rowLevel }: MergeLevel): Raster {
    const { classIndices } = classifyTile(tile, options);
    const raster = createRaster(
      Math.max(TILE_SIZE >> columnLevel, 1),
      Math.max(TILE_SIZE >> rowLevel, 1),
    );
    const { values, width } = raster;
    const isMerged = columnLevel > 0 || rowLevel > 0;
    for (let row = 0; row < TILE_SIZE; row++) {
      const rowOffset = (row >> rowLevel) * width;
      for (let column = 0; column < TILE_SIZE; column++) {
        const classIndex = classIndices[row * TILE_SIZE + column];
        const index = rowOffset + (column >> columnLevel);
        if (classIndex !== UNCOVERED_CLASS_INDEX) {
          const value = valuesByClassIndex[classIndex];
          values[index] = value > values[index] ? value : values[index];
        } else if (isMerged && values[index] < UNROLLED_VALUE && isGap(tile, column, row)) {
          values[index] = UNROLLED_VALUE;
        }
      }
    }
    return raster;
  }

  return {
    colors: classesByValue.map(cellClass => cellClass && CELL_CLASS_COLORS[cellClass]),
    rasterizeTile(tile, level) {
      const key = `${tile.tileColumn}:${tile.tileRow}`;
      const version = `${tile.revision}:${level.columnLevel}:${level.rowLevel}`;
      const cached = cache.get(key);
      if (cached?.version === version) {
        return cached.raster;
      }
      const raster = mergeCells(tile, level);
      cache.set(key, { version, raster });
      return raster;
    },
  };
}
