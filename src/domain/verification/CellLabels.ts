import { TILE_CELL_COUNT } from '../grid/Tile';
import { getCellIndex, getTileKey } from '../grid/TiledGrid';

export const NO_LABEL = 0;

/** A sparse map from cells to the label of their connected component. */
export class CellLabels {
  labelledCellCount = 0;
  private readonly labelsByTileKey = new Map<number, Uint32Array>();

  getLabel(column: number, row: number): number {
    const tileLabels = this.labelsByTileKey.get(getTileKey(column, row));
    return tileLabels === undefined ? NO_LABEL : tileLabels[getCellIndex(column, row)];
  }

  /** The cell must not have a label yet. */
  setLabel(column: number, row: number, label: number): void {
    const tileKey = getTileKey(column, row);
    let tileLabels = this.labelsByTileKey.get(tileKey);
    if (tileLabels === undefined) {
      tileLabels = new Uint32Array(TILE_CELL_COUNT);
      this.labelsByTileKey.set(tileKey, tileLabels);
    }
    tileLabels[getCellIndex(column, row)] = label;
    this.labelledCellCount += 1;
  }
}
