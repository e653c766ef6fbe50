import type { Bounds } from '../geometry/types';
import type { LotContext } from './lotContext';
import { CELL_SIZE_M } from './lotGeometry';
import { assertTile, Tile, TILE_SIZE, TILE_SIZE_LOG2, type Pass } from './Tile';
import type { Cell, CellGrid, CellTile } from './types';

/** More than the tile columns of the widest lot on both sides of its origin. */
const TILE_KEY_STRIDE = 4096;
const TILE_OFFSET_MASK = TILE_SIZE - 1;

/** Inclusive. */
export interface CellRange {
  minColumn: number;
  minRow: number;
  maxColumn: number;
  maxRow: number;
}

export function getTileKey(column: number, row: number): number {
  return (row >> TILE_SIZE_LOG2) * TILE_KEY_STRIDE + (column >> TILE_SIZE_LOG2);
}

export function getCellIndex(column: number, row: number): number {
  return (row & TILE_OFFSET_MASK) * TILE_SIZE + (column & TILE_OFFSET_MASK);
}

/** A sparse grid. Clones share their tiles until one of them writes (copy-on-write). */
export class TiledGrid implements CellGrid {
  coveredRange: CellRange | null = null;
  private tilesByKey = new Map<number, Tile>();
  private tileList: Tile[] | null = null;

  constructor(private readonly cellWidthM: number) {}

  listTiles(): readonly Tile[] {
    return (this.tileList ??= Array.from(this.tilesByKey.values()));
  }

  listTileCells(tile: CellTile): Cell[] {
    assertTile(tile);
    return Array.from(tile.listCoveredCellIndices(), cellIndex => tile.readCell(cellIndex));
  }

  getCell(column: number, row: number): Cell | null {
    const tile = this.tilesByKey.get(getTileKey(column, row));
    const cellIndex = getCellIndex(column, row);
    return tile && tile.passCounts[cellIndex] > 0 ? tile.readCell(cellIndex) : null;
  }

  getCoveredBounds(): Bounds | null {
    const range = this.coveredRange;
    return (
      range && {
        minX: range.minColumn * this.cellWidthM,
        minY: range.minRow * CELL_SIZE_M,
        maxX: (range.maxColumn + 1) * this.cellWidthM,
        maxY: (range.maxRow + 1) * CELL_SIZE_M,
      }
    );
  }

  /** Returns the pass count of each cell after its pass. It is 0 for a cell outside the lot. */
  addPasses(passes: readonly Pass[], { mask, targets }: LotContext): number[] {
    const { tilesByKey } = this;
    return passes.map(({ column, row, values }) => {
      const cellIndex = getCellIndex(column, row);
      let tile = tilesByKey.get(getTileKey(column, row));
      if (!tile?.passCounts[cellIndex]) {
        if (!mask.containsCell(column, row)) {
          return 0;
        }
        this.extendCoveredRange(column, row);
      }
      if (tile === undefined || tile.isShared) {
        tile =
          tile?.cloneTile() ??
          new Tile(column >> TILE_SIZE_LOG2, row >> TILE_SIZE_LOG2, this.cellWidthM);
        this.putTile(tile);
      }
      return tile.addPass(cellIndex, values, targets);
    });
  }

  putTile(tile: Tile): void {
    this.tilesByKey.set(getTileKey(tile.tileColumn * TILE_SIZE, tile.tileRow * TILE_SIZE), tile);
    this.tileList = null;
  }

  cloneGrid(): TiledGrid {
    for (const tile of this.listTiles()) {
      tile.isShared = true;
    }
    const grid = new TiledGrid(this.cellWidthM);
    grid.tilesByKey = new Map(this.tilesByKey);
    grid.coveredRange = this.coveredRange && { ...this.coveredRange };
    return grid;
  }

  private extendCoveredRange(column: number, row: number): void {
    this.coveredRange ??= { minColumn: column, minRow: row, maxColumn: column, maxRow: row };
    const range = this.coveredRange;
    range.minColumn = Math.min(range.minColumn, column);
    range.minRow = Math.min(range.minRow, row);
    range.maxColumn = Math.max(range.maxColumn, column);
    range.maxRow = Math.max(range.maxRow, row);
  }
}
