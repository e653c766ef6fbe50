import type { CellTargets } from '../grid/cellTargets';
import type { Tile } from '../grid/Tile';
import { mergeCellTotals, type CellTotals } from './cellTotals';
import { getTileTotals } from './tileTotals';

const RECENT_TILE_COUNT = 8;

/**
 * Returns a function that totals the tiles of one grid. It keeps one merged total for all tiles
 * but the recently changed ones, so the cost of a live update does not grow with the grid.
 */
export function createGridTotalsCalculator(
  targets: CellTargets,
): (tiles: readonly Tile[]) => CellTotals {
  let baseRevision = 0;
  let baseTileCount = 0;
  let baseTotals = mergeCellTotals([]);

  function listTotals(tiles: readonly Tile[]): CellTotals[] {
    return tiles.map(tile => getTileTotals(tile, targets));
  }

  return tiles => {
    let recentTiles = tiles.filter(tile => tile.revision > baseRevision);
    const hasBaseChanged = tiles.length - recentTiles.length !== baseTileCount;
    if (hasBaseChanged || recentTiles.length > 2 * RECENT_TILE_COUNT) {
      const sortedTiles = tiles.slice().sort((first, second) => second.revision - first.revision);
      const baseTiles = sortedTiles.slice(RECENT_TILE_COUNT);
      recentTiles = sortedTiles.slice(0, RECENT_TILE_COUNT);
      baseRevision = baseTiles[0]?.revision ?? 0;
      baseTileCount = baseTiles.length;
      baseTotals = mergeCellTotals(listTotals(baseTiles));
    }
    return mergeCellTotals([baseTotals, ...listTotals(recentTiles)]);
  };
}
