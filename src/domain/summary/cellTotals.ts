import { NOT_MEASURED } from '../grid/cellEncoding';
import {
  meetsStiffnessTarget,
  meetsTemperatureTarget,
  type CellTargets,
} from '../grid/cellTargets';
import { TILE_CELL_COUNT, type Tile } from '../grid/Tile';
import {
  addValue,
  mergeHistograms,
  mergeValueTotals,
  type Histogram,
  type ValueTotals,
} from './valueTotals';

/** Change codes per percentage point. */
export const CHANGE_SCALE = 1_000_000;

/** Sums over covered cells. They are integers, so the order of merging does not affect them. */
export interface CellTotals {
  passesMetCount: number;
  stiffnessMetCount: number;
  temperatureMetCount: number;
  compliantCount: number;
  coveredUnrolledWidthMm: number;
  compliantUnrolledWidthMm: number;
  stiffnessCodeSquareSum: number;
  cellCountByPassCount: Histogram;
  passCounts: ValueTotals;
  stiffnessCodes: ValueTotals;
  temperatureCodes: ValueTotals;
  changeCodes: ValueTotals;
  lastPassChangeCodes: ValueTotals;
}

export function mergeCellTotals(parts: readonly CellTotals[]): CellTotals {
  function sumParts(selectValue: (part: CellTotals) => number): number {
    return parts.reduce((sum, part) => sum + selectValue(part), 0);
  }
  return {
    passesMetCount: sumParts(part => part.passesMetCount),
    stiffnessMetCount: sumParts(part => part.stiffnessMetCount),
    temperatureMetCount: sumParts(part => part.temperatureMetCount),
    compliantCount: sumParts(part => part.compliantCount),
    coveredUnrolledWidthMm: sumParts(part => part.coveredUnrolledWidthMm),
    compliantUnrolledWidthMm: sumParts(part => part.compliantUnrolledWidthMm),
    stiffnessCodeSquareSum: sumParts(part => part.stiffnessCodeSquareSum),
    cellCountByPassCount: mergeHistograms(parts.map(part => part.cellCountByPassCount)),
    passCounts: mergeValueTotals(parts.map(part => part.passCounts)),
    stiffnessCodes: mergeValueTotals(parts.map(part => part.stiffnessCodes)),
    temperatureCodes: mergeValueTotals(parts.map(part => part.temperatureCodes)),
    changeCodes: mergeValueTotals(parts.map(part => part.changeCodes)),
    lastPassChangeCodes: mergeValueTotals(parts.map(part => part.lastPassChangeCodes)),
  };
}

function encodeChange(changePct: number | null): number | null {
  return changePct === null ? null : Math.round(changePct * CHANGE_SCALE);
}

function addCellValues(totals: CellTotals, tile: Tile, cellIndex: number): void {
  const passCount = tile.passCounts[cellIndex];
  addValue(totals.passCounts, passCount);
  totals.cellCountByPassCount[passCount] = (totals.cellCountByPassCount[passCount] ?? 0) + 1;
  totals.coveredUnrolledWidthMm += tile.minUnrolledWidthsMm[cellIndex];
  const stiffnessCode = tile.lastStiffnessCodes[cellIndex];
  if (stiffnessCode !== NOT_MEASURED) {
    addValue(totals.stiffnessCodes, stiffnessCode);
    totals.stiffnessCodeSquareSum += stiffnessCode * stiffnessCode;
    addValue(totals.changeCodes, encodeChange(tile.getStiffnessChangePct(cellIndex)));
    addValue(totals.lastPassChangeCodes, encodeChange(tile.getLastPassChangePct(cellIndex)));
  }
  const temperatureCode = tile.evaluatedTemperatureCodes[cellIndex];
  if (temperatureCode !== NOT_MEASURED) {
    addValue(totals.temperatureCodes, temperatureCode);
  }
}

function addCellCompliance(
  totals: CellTotals,
  tile: Tile,
  cellIndex: number,
  targets: CellTargets,
): void {
  const meetsPasses = tile.passCounts[cellIndex] >= targets.passCount;
  const meetsStiffness = meetsStiffnessTarget(tile.lastStiffnessCodes[cellIndex], targets);
  const meetsTemperature = meetsTemperatureTarget(
    tile.evaluatedTemperatureCodes[cellIndex],
    targets,
  );
  totals.passesMetCount += meetsPasses ? 1 : 0;
  totals.stiffnessMetCount += meetsStiffness ? 1 : 0;
  totals.temperatureMetCount += meetsTemperature ? 1 : 0;
  if (meetsPasses && meetsStiffness && meetsTemperature) {
    totals.compliantCount++;
    totals.compliantUnrolledWidthMm += tile.maxUnrolledWidthsMm[cellIndex];
  }
}

/** Scans the tile only when it changed since the previous call. */
export function getTileTotals(tile: Tile, targets: CellTargets): CellTotals {
  if (tile.totals === null) {
    tile.totals = mergeCellTotals([]);
    for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex++) {
      if (tile.passCounts[cellIndex] > 0) {
        addCellValues(tile.totals, tile, cellIndex);
        addCellCompliance(tile.totals, tile, cellIndex, targets);
      }
    }
  }
  return tile.totals;
}
