import type { CellTotals } from '../summary/cellTotals';
import { calculateRolledAreaM2 } from './cellArea';
import {
  calculateChangePct,
  decodeStiffness,
  decodeTemperature,
  NOT_MEASURED,
  SPEED_SCALE,
} from './cellEncoding';
import { meetsTemperatureTarget, type CellTargets } from './cellTargets';
import type { Cell, CellTile } from './types';

export const TILE_SIZE_LOG2 = 5;
/** Cells per side. A `cellIndex` counts the cells of a tile row by row. */
export const TILE_SIZE = 1 << TILE_SIZE_LOG2;
export const TILE_CELL_COUNT = TILE_SIZE * TILE_SIZE;

/** The values that one pass gives to a cell, as codes of `cellEncoding`. */
export interface PassValues {
  timestampMs: number;
  stiffnessCode: number;
  temperatureCode: number;
  speedCode: number;
  unrolledWidthMm: number;
}

export interface Pass {
  column: number;
  row: number;
  values: PassValues;
}

let latestRevision = 0;

export class Tile implements CellTile {
  revision = ++latestRevision;
  /** True once a second grid references the tile. A shared tile must not change. */
  isShared = false;
  /** Cached by `getTileTotals`; reset on each change. */
  totals: CellTotals | null = null;
  private coveredCellIndices: Uint16Array | null = null;

  readonly passCounts = new Uint16Array(TILE_CELL_COUNT);
  readonly firstStiffnessCodes = new Uint32Array(TILE_CELL_COUNT);
  /** From the last but one pass with a valid reading. */
  readonly previousStiffnessCodes = new Uint32Array(TILE_CELL_COUNT);
  readonly lastStiffnessCodes = new Uint32Array(TILE_CELL_COUNT);
  readonly lastTemperatureCodes = new Uint16Array(TILE_CELL_COUNT);
  readonly evaluatedTemperatureCodes = new Uint16Array(TILE_CELL_COUNT);
  readonly speedCodeSums = new Uint32Array(TILE_CELL_COUNT);
  /** Left by the widest drum: this width has no pass. */
  readonly minUnrolledWidthsMm = new Uint16Array(TILE_CELL_COUNT);
  /** Left by the narrowest drum up to the target pass: this width is not compliant. */
  readonly maxUnrolledWidthsMm = new Uint16Array(TILE_CELL_COUNT);

  constructor(
    readonly tileColumn: number,
    readonly tileRow: number,
    readonly cellWidthM: number,
  ) {}

  listArrays(): (Uint16Array | Uint32Array)[] {
    return [
      this.passCounts,
      this.firstStiffnessCodes,
      this.previousStiffnessCodes,
      this.lastStiffnessCodes,
      this.lastTemperatureCodes,
      this.evaluatedTemperatureCodes,
      this.speedCodeSums,
      this.minUnrolledWidthsMm,
      this.maxUnrolledWidthsMm,
    ];
  }

  /** Ascending. Most cells of a tile on a road are not covered, so loops use this list. */
  listCoveredCellIndices(): Readonly<Uint16Array> {
    return (this.coveredCellIndices ??= new Uint16Array(this.findCoveredCellIndices()));
  }

  cloneTile(): Tile {
    const tile = new Tile(this.tileColumn, this.tileRow, this.cellWidthM);
    const arrays = this.listArrays();
    tile.listArrays().forEach((array, index) => array.set(arrays[index]));
    return tile;
  }

  /** Returns the pass count of the cell, including this pass. */
  addPass(cellIndex: number, values: PassValues, targets: CellTargets): number {
    const { stiffnessCode, temperatureCode, speedCode, unrolledWidthMm } = values;
    const passCount = ++this.passCounts[cellIndex];
    if (stiffnessCode !== NOT_MEASURED) {
      const { lastStiffnessCodes } = this;
      const previousCode = lastStiffnessCodes[cellIndex];
      lastStiffnessCodes[cellIndex] = stiffnessCode;
      if (previousCode === NOT_MEASURED) {
        this.firstStiffnessCodes[cellIndex] = stiffnessCode;
      } else {
        this.previousStiffnessCodes[cellIndex] = previousCode;
      }
    }
    if (temperatureCode !== NOT_MEASURED) {
      this.lastTemperatureCodes[cellIndex] = temperatureCode;
      if (passCount <= targets.passCount || !this.isTemperatureFinal(cellIndex, targets)) {
        this.evaluatedTemperatureCodes[cellIndex] = temperatureCode;
      }
    } else if (targets.hasTemperatureTarget && passCount === targets.passCount) {
      // A temperature from before the target pass cannot meet the target.
      this.evaluatedTemperatureCodes[cellIndex] = NOT_MEASURED;
    }
    this.speedCodeSums[cellIndex] += speedCode;
    if (passCount === 1 || unrolledWidthMm < this.minUnrolledWidthsMm[cellIndex]) {
      this.minUnrolledWidthsMm[cellIndex] = unrolledWidthMm;
    }
    if (passCount <= targets.passCount && unrolledWidthMm > this.maxUnrolledWidthsMm[cellIndex]) {
      this.maxUnrolledWidthsMm[cellIndex] = unrolledWidthMm;
    }
    if (passCount === 1) {
      this.coveredCellIndices = null;
    }
    this.revision = ++latestRevision;
    this.totals = null;
    return passCount;
  }

  getStiffnessChangePct(cellIndex: number): number | null {
    return this.previousStiffnessCodes[cellIndex] === NOT_MEASURED
      ? null
      : calculateChangePct(this.firstStiffnessCodes[cellIndex], this.lastStiffnessCodes[cellIndex]);
  }

  getLastPassChangePct(cellIndex: number): number | null {
    const previousCode = this.previousStiffnessCodes[cellIndex];
    return previousCode === NOT_MEASURED
      ? null
      : calculateChangePct(previousCode, this.lastStiffnessCodes[cellIndex]);
  }

  getMeanSpeedKmh(cellIndex: number): number {
    return this.speedCodeSums[cellIndex] / this.passCounts[cellIndex] / SPEED_SCALE;
  }

  readCell(cellIndex: number): Cell {
    function decodeValue(
      codes: ArrayLike<number>,
      decode: (code: number) => number,
    ): number | null {
      return codes[cellIndex] === NOT_MEASURED ? null : decode(codes[cellIndex]);
    }
    return {
      column: this.tileColumn * TILE_SIZE + (cellIndex % TILE_SIZE),
      row: this.tileRow * TILE_SIZE + (cellIndex >> TILE_SIZE_LOG2),
      areaM2: calculateRolledAreaM2(1, this.minUnrolledWidthsMm[cellIndex], this.cellWidthM),
      passCount: this.passCounts[cellIndex],
      firstStiffness: decodeValue(this.firstStiffnessCodes, decodeStiffness),
      lastStiffness: decodeValue(this.lastStiffnessCodes, decodeStiffness),
      stiffnessChangePct: this.getStiffnessChangePct(cellIndex),
      lastPassChangePct: this.getLastPassChangePct(cellIndex),
      lastTempC: decodeValue(this.lastTemperatureCodes, decodeTemperature),
      evaluatedTempC: decodeValue(this.evaluatedTemperatureCodes, decodeTemperature),
      meanSpeedKmh: this.getMeanSpeedKmh(cellIndex),
    };
  }

  private findCoveredCellIndices(): number[] {
    const { passCounts } = this;
    const cellIndices: number[] = [];
    for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex++) {
      if (passCounts[cellIndex] > 0) {
        cellIndices.push(cellIndex);
      }
    }
    return cellIndices;
  }

  /** From the target pass on, the first temperature in the window is final. */
  private isTemperatureFinal(cellIndex: number, targets: CellTargets): boolean {
    return (
      targets.hasTemperatureTarget &&
      meetsTemperatureTarget(this.evaluatedTemperatureCodes[cellIndex], targets)
    );
  }
}

export function assertTile(tile: CellTile): asserts tile is Tile {
  if (!(tile instanceof Tile)) {
    throw new Error(`tile ${tile.tileColumn}:${tile.tileRow} does not come from listTiles`);
  }
}
