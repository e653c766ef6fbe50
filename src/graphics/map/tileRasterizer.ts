import { CELL_CLASSES_BY_VIEW } from '../../domain/grid/cellClasses';
import {
  classifyTile,
  UNCOVERED_CLASS_INDEX,
  type ClassificationOptions,
} from '../../domain/grid/classifyTile';
import { TILE_SIZE } from '../../domain/grid/Tile';
import type { CellTile } from '../../domain/grid/types';
import { CELL_CLASS_COLORS, CELL_CLASS_SEVERITIES } from './cellColors';
import { createRaster, type Raster } from './raster';

/** A drawn cell merges 2^columnLevel × 2^rowLevel cells of the grid. */
export interface MergeLevel {
  columnLevel: number;
  rowLevel: number;
}

export interface TileRasterizer {
  /** In order of severity. The raster value n has the colour `colors[n - 1]`. */
  colors: string[];
  /** Cached until the revision of `tile` or `level` changes. */
  rasterizeTile(tile: CellTile, level: MergeLevel): Raster;
}

export function createTileRasterizer(options: ClassificationOptions): TileRasterizer {
  const cellClasses = CELL_CLASSES_BY_VIEW[options.view];
  const sortedClasses = [...cellClasses].sort(
    (first, second) => CELL_CLASS_SEVERITIES[first] - CELL_CLASS_SEVERITIES[second],
  );
  const valuesByClassIndex = cellClasses.map(cellClass => sortedClasses.indexOf(cellClass) + 1);
  const cache = new Map<string, { version: string; raster: Raster }>();

  function mergeCells(tile: CellTile, { columnLevel, rowLevel }: MergeLevel): Raster {
    const { classIndices } = classifyTile(tile, options);
    const raster = createRaster(
      Math.max(TILE_SIZE >> columnLevel, 1),
      Math.max(TILE_SIZE >> rowLevel, 1),
    );
    const { values, width } = raster;
    for (let row = 0; row < TILE_SIZE; row++) {
      const rowOffset = (row >> rowLevel) * width;
      for (let column = 0; column < TILE_SIZE; column++) {
        const classIndex = classIndices[row * TILE_SIZE + column];
        const index = rowOffset + (column >> columnLevel);
        if (
          classIndex !== UNCOVERED_CLASS_INDEX &&
          valuesByClassIndex[classIndex] > values[index]
        ) {
          values[index] = valuesByClassIndex[classIndex];
        }
      }
    }
    return raster;
  }

  return {
    colors: sortedClasses.map(cellClass => CELL_CLASS_COLORS[cellClass]),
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
