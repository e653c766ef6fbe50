import { calculateRolledAreaM2 } from '../grid/cellArea';
import { decodeStiffness, decodeTemperature } from '../grid/cellEncoding';
import type { LotContext } from '../grid/lotContext';
import { CHANGE_SCALE, type CellTotals } from './cellTotals';
import type { CellSummary } from './types';
import { calculateStatistics } from './valueTotals';

/** Removes floating-point error, so that a share equal to its limit reaches it. */
const PERCENTAGE_PRECISION = 14;

function calculatePercentage(part: number, whole: number): number | null {
  return whole === 0 ? null : Number(((part * 100) / whole).toPrecision(PERCENTAGE_PRECISION));
}

function decodeChange(code: number): number {
  return code / CHANGE_SCALE;
}

/** The sample standard deviation, with n - 1 degrees of freedom. */
function calculateStiffnessDeviation(totals: CellTotals): number | null {
  const { count, sum } = totals.stiffnessCodes;
  const squaredErrorSum = Math.max(0, totals.stiffnessCodeSquareSum - (sum / count) * sum);
  return count < 2 ? null : decodeStiffness(Math.sqrt(squaredErrorSum / (count - 1)));
}

export function summarizeCells(
  totals: CellTotals,
  { geometry, mask, targets }: LotContext,
): CellSummary {
  function getAreaM2(cellCount: number, unrolledWidthMm: number): number {
    return calculateRolledAreaM2(cellCount, unrolledWidthMm, geometry.cellWidthM);
  }
  const coveredCellCount = totals.passCounts.count;
  const lotAreaM2 = getAreaM2(mask.cellCount ?? 0, 0);
  const coveredAreaM2 = getAreaM2(coveredCellCount, totals.coveredUnrolledWidthMm);
  const compliantAreaM2 = getAreaM2(totals.compliantCount, totals.compliantUnrolledWidthMm);
  return {
    coveredCellCount,
    coveredAreaM2,
    cellCountByPassCount: totals.cellCountByPassCount,
    compliancePct: calculatePercentage(totals.compliantCount, coveredCellCount),
    coveragePct: calculatePercentage(coveredAreaM2, lotAreaM2),
    lotCompliancePct: calculatePercentage(compliantAreaM2, lotAreaM2),
    stiffnessMetPct: targets.hasStiffnessTarget
      ? calculatePercentage(totals.stiffnessMetCount, coveredCellCount)
      : null,
    passesMetPct: calculatePercentage(totals.passesMetCount, coveredCellCount),
    temperatureMetPct: targets.hasTemperatureTarget
      ? calculatePercentage(totals.temperatureMetCount, coveredCellCount)
      : null,
    stiffness: calculateStatistics(totals.stiffnessCodes, decodeStiffness),
    stiffnessStandardDeviation: calculateStiffnessDeviation(totals),
    passCount: calculateStatistics(totals.passCounts),
    tempC: calculateStatistics(totals.temperatureCodes, decodeTemperature),
    stiffnessChangePct: calculateStatistics(totals.changeCodes, decodeChange),
    lastPassChangePct: calculateStatistics(totals.lastPassChangeCodes, decodeChange),
  };
}
