import { mergeHistograms, mergeValueTotals, type Histogram, type ValueTotals } from './valueTotals';

/** Change codes per percentage point. */
export const CHANGE_SCALE = 1_000_000;

export interface ComplianceTotals {
  passesMetCount: number;
  stiffnessMetCount: number;
  temperatureMetCount: number;
  compliantCount: number;
  coveredUnrolledWidthMm: number;
  compliantUnrolledWidthMm: number;
}

/** Sums over covered cells. They are integers, so the order of merging does not affect them. */
export interface CellTotals extends ComplianceTotals {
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
