import type { LocalProjection } from '../geometry/localProjection';
import type { Bounds, Point } from '../geometry/types';
import type { LotLocation, RecordingMode } from '../records';

/** Cell (column, row) spans x from column × cellWidthM and y from row × cellHeightM. */
export interface LotGeometry {
  mode: RecordingMode;
  /** 0.5 m on area lots; the lane width on lane lots, where the column is the lane index. */
  cellWidthM: number;
  cellHeightM: number;
  /** Null on a lane lot without `laneLengthM`, as are `bounds` and `areaM2`. */
  outline: Point[] | null;
  bounds: Bounds | null;
  areaM2: number | null;
  /** Null on a lane lot. */
  projection: LocalProjection | null;
  projectLocation(location: LotLocation): Point;
  unprojectPoint(point: Point): LotLocation;
}

/** A covered cell of the lot. Null means not measured. */
export interface Cell {
  column: number;
  row: number;
  /** On lane lots, only the share of the segment that the drum covers. */
  areaM2: number;
  passCount: number;
  firstStiffness: number | null;
  lastStiffness: number | null;
  /** From the first to the last pass with a valid reading. */
  stiffnessChangePct: number | null;
  /** Over the last pass with a valid reading. */
  lastPassChangePct: number | null;
  lastTempC: number | null;
  evaluatedTempC: number | null;
  meanSpeedKmh: number | null;
}

/** A square block of cells. */
export interface CellTile {
  readonly tileColumn: number;
  readonly tileRow: number;
  /** Increases whenever a cell changes. Tiles of any grid with equal revisions have equal cells. */
  readonly revision: number;
}

export interface CellGrid {
  /** Returns the same array until a tile is added or replaced. */
  listTiles(): readonly CellTile[];
  listTileCells(tile: CellTile): Cell[];
  /** Returns null for a cell that is not covered or not in the lot. */
  getCell(column: number, row: number): Cell | null;
  getCoveredBounds(): Bounds | null;
}
