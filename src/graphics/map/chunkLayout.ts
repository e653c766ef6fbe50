import type { Bounds } from '../../domain/geometry/types';
import { TILE_SIZE } from '../../domain/grid/Tile';
import type { CellTile, LotGeometry } from '../../domain/grid/types';
import type { MergeLevel } from './tileRasterizer';
import type { Scale, Size } from './viewport';

/** Drawn cells per side of a chunk. A multiple of `TILE_SIZE`, so no tile spans two chunks. */
export const CHUNK_SIZE = 64;

/** With five colours this limits a map to 245 paths. */
const MAX_CHUNK_COUNT_PER_AXIS = 7;
const MIN_DRAWN_CELL_SIZE = 3;

/**
 * Rectangles overlap by this share of the smallest drawn cell, which hides anti-aliasing seams. A
 * non-scaling stroke cannot do that: on iOS, react-native-svg leaks its path on every draw.
 */
const OVERLAP_RATIO = 0.2;

export interface MapRegion extends Scale {
  bounds: Bounds;
}

/** The tiles that share one path per colour. */
export interface Chunk {
  key: string;
  level: MergeLevel;
  /** In cell units. */
  overlap: Size;
  firstColumn: number;
  firstRow: number;
  tiles: CellTile[];
}

/** The smallest drawn cell spans 2^exponent cells. Negative when a cell is larger than that. */
function selectExponent(cellSizeM: number, scale: number, extentM: number): number {
  const minDrawnSizeM = Math.max(
    MIN_DRAWN_CELL_SIZE / scale,
    extentM / (CHUNK_SIZE * (MAX_CHUNK_COUNT_PER_AXIS - 1)),
  );
  return Math.ceil(Math.log2(minDrawnSizeM / cellSizeM));
}

export function listVisibleChunks(
  tiles: readonly CellTile[],
  { cellWidthM, cellHeightM }: LotGeometry,
  { bounds, scaleX, scaleY }: MapRegion,
): Chunk[] {
  const columnExponent = selectExponent(cellWidthM, scaleX, bounds.maxX - bounds.minX);
  const rowExponent = selectExponent(cellHeightM, scaleY, bounds.maxY - bounds.minY);
  const level = { columnLevel: Math.max(columnExponent, 0), rowLevel: Math.max(rowExponent, 0) };
  const overlap = {
    width: OVERLAP_RATIO * 2 ** columnExponent,
    height: OVERLAP_RATIO * 2 ** rowExponent,
  };
  const columnCount = CHUNK_SIZE << level.columnLevel;
  const rowCount = CHUNK_SIZE << level.rowLevel;
  const chunks = new Map<string, Chunk>();
  for (const tile of tiles) {
    const firstColumn = Math.floor((tile.tileColumn * TILE_SIZE) / columnCount) * columnCount;
    const firstRow = Math.floor((tile.tileRow * TILE_SIZE) / rowCount) * rowCount;
    const isVisible =
      firstColumn * cellWidthM < bounds.maxX &&
      firstRow * cellHeightM < bounds.maxY &&
      (firstColumn + columnCount) * cellWidthM > bounds.minX &&
      (firstRow + rowCount) * cellHeightM > bounds.minY;
    if (isVisible) {
      const key = `${firstColumn}:${firstRow}:${columnExponent}:${rowExponent}`;
      const chunk = chunks.get(key) ?? { key, level, overlap, firstColumn, firstRow, tiles: [] };
      chunk.tiles.push(tile);
      chunks.set(key, chunk);
    }
  }
  return Array.from(chunks.values());
}
