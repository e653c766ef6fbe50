import { calculateChangePct, NOT_MEASURED } from '../grid/cellEncoding';
import {
  meetsStiffnessTarget,
  meetsTemperatureTarget,
  type CellTargets,
} from '../grid/cellTargets';
import type { Tile } from '../grid/Tile';
import { CHANGE_SCALE, type CellTotals, type ComplianceTotals } from './cellTotals';
import { calculateValueTotals, type Histogram } from './valueTotals';

type ReadingTotals = Omit<CellTotals, keyof ComplianceTotals>;

function encodeChange(earlierCode: number, laterCode: number): number {
  return Math.round(calculateChangePct(earlierCode, laterCode) * CHANGE_SCALE);
}

function calculateReadingTotals(tile: Tile): ReadingTotals {
  const passCounts: number[] = [];
  const stiffnessCodes: number[] = [];
  const temperatureCodes: number[] = [];
  const changeCodes: number[] = [];
  const lastPassChangeCodes: number[] = [];
  const cellCountByPassCount: Histogram = {};
  let stiffnessCodeSquareSum = 0;
  tile.listCoveredCellIndices().forEach(cellIndex => {
    const passCount = tile.passCounts[cellIndex];
    passCounts.push(passCount);
    cellCountByPassCount[passCount] = (cellCountByPassCount[passCount] ?? 0) + 1;
    const stiffnessCode = tile.lastStiffnessCodes[cellIndex];
    if (stiffnessCode !== NOT_MEASURED) {
      stiffnessCodes.push(stiffnessCode);
      stiffnessCodeSquareSum += stiffnessCode * stiffnessCode;
    }
    const previousStiffnessCode = tile.previousStiffnessCodes[cellIndex];
    if (previousStiffnessCode !== NOT_MEASURED) {
      changeCodes.push(encodeChange(tile.firstStiffnessCodes[cellIndex], stiffnessCode));
      lastPassChangeCodes.push(encodeChange(previousStiffnessCode, stiffnessCode));
    }
    const temperatureCode = tile.evaluatedTemperatureCodes[cellIndex];
    if (temperatureCode !== NOT_MEASURED) {
      temperatureCodes.push(temperatureCode);
    }
  });
  return {
    stiffnessCodeSquareSum,
    cellCountByPassCount,
    passCounts: calculateValueTotals(passCounts),
    stiffnessCodes: calculateValueTotals(stiffnessCodes),
    temperatureCodes: calculateValueTotals(temperatureCodes),
    changeCodes: calculateValueTotals(changeCodes),
    lastPassChangeCodes: calculateValueTotals(lastPassChangeCodes),
  };
}

function calculateComplianceTotals(tile: Tile, targets: CellTargets): ComplianceTotals {
  const { passCounts, lastStiffnessCodes, evaluatedTemperatureCodes } = tile;
  const totals: ComplianceTotals = {
    passesMetCount: 0,
    stiffnessMetCount: 0,
    temperatureMetCount: 0,
    compliantCount: 0,
    coveredUnrolledWidthMm: 0,
    compliantUnrolledWidthMm: 0,
  };
  tile.listCoveredCellIndices().forEach(cellIndex => {
    const meetsPasses = passCounts[cellIndex] >= targets.passCount;
    const meetsStiffness = meetsStiffnessTarget(lastStiffnessCodes[cellIndex], targets);
    const meetsTemperature = meetsTemperatureTarget(evaluatedTemperatureCodes[cellIndex], targets);
    totals.passesMetCount += meetsPasses ? 1 : 0;
    totals.stiffnessMetCount += meetsStiffness ? 1 : 0;
    totals.temperatureMetCount += meetsTemperature ? 1 : 0;
    totals.coveredUnrolledWidthMm += tile.minUnrolledWidthsMm[cellIndex];
    if (meetsPasses && meetsStiffness && meetsTemperature) {
      totals.compliantCount++;
      totals.compliantUnrolledWidthMm += tile.maxUnrolledWidthsMm[cellIndex];
    }
  });
  return totals;
}

/** Scans the tile only when it changed since the previous call. */
export function getTileTotals(tile: Tile, targets: CellTargets): CellTotals {
  if (tile.totals === null) {
    tile.totals = {
      ...calculateReadingTotals(tile),
      ...calculateComplianceTotals(tile, targets),
    };
  }
  return tile.totals;
}
