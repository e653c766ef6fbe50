/** A cell counts a new pass after the drum was away from it for this long. */
const MIN_AWAY_TIME_MS = 2000;
/** More than the columns of the widest lot on both sides of its origin. */
const CELL_KEY_STRIDE = 100_000;

/** The cells of the current pass, oldest first. */
export interface RecentCells {
  /** Does not advance while the machine is stationary: the drum is then still on its cells. */
  travelTimeMs: number;
  cellKeys: number[];
  coverTimesMs: number[];
}

export function createRecentCells(): RecentCells {
  return { travelTimeMs: 0, cellKeys: [], coverTimesMs: [] };
}

/** Removes the cells that have expired at the start of the interval, then advances the time. */
export function advanceRecentCells(recentCells: RecentCells, durationMs: number): void {
  const { cellKeys, coverTimesMs, travelTimeMs } = recentCells;
  while (coverTimesMs.length > 0 && travelTimeMs - coverTimesMs[0] >= MIN_AWAY_TIME_MS) {
    cellKeys.shift();
    coverTimesMs.shift();
  }
  recentCells.travelTimeMs += durationMs;
}

/** Returns true when covering the cell counts a new pass. */
export function addRecentCell(recentCells: RecentCells, column: number, row: number): boolean {
  const cellKey = row * CELL_KEY_STRIDE + column;
  const isNewPass = !recentCells.cellKeys.includes(cellKey);
  recentCells.cellKeys.push(cellKey);
  recentCells.coverTimesMs.push(recentCells.travelTimeMs);
  return isNewPass;
}
