import { calculateRolledAreaM2 } from '../grid/cellArea';
import { decodeStiffness, NOT_MEASURED } from '../grid/cellEncoding';
import type { Pass } from '../grid/Tile';
import type { PassEvaluation } from './types';

/** Sums over the cells with a valid stiffness reading, by the pass number of the cell. */
export type PassTotals = Record<
  number,
  { cellCount: number; stiffnessCodeSum: number; unrolledWidthMm: number }
>;

/** `passNumbers` is the result of `TiledGrid.addPasses`. */
export function addPassesToTotals(
  passTotals: PassTotals,
  passes: readonly Pass[],
  passNumbers: number[],
): void {
  const passCount = passes.length;
  for (let index = 0; index < passCount; index++) {
    const passNumber = passNumbers[index];
    const { stiffnessCode, unrolledWidthMm } = passes[index].values;
    if (passNumber > 0 && stiffnessCode !== NOT_MEASURED) {
      const totals = (passTotals[passNumber] ??= {
        cellCount: 0,
        stiffnessCodeSum: 0,
        unrolledWidthMm: 0,
      });
      totals.cellCount++;
      totals.stiffnessCodeSum += stiffnessCode;
      totals.unrolledWidthMm += unrolledWidthMm;
    }
  }
}

export function listPassEvaluations(passTotals: PassTotals, cellWidthM: number): PassEvaluation[] {
  return Object.entries(passTotals).map(([passNumber, totals]) => ({
    passNumber: Number(passNumber),
    meanStiffness: decodeStiffness(totals.stiffnessCodeSum / totals.cellCount),
    areaM2: calculateRolledAreaM2(totals.cellCount, totals.unrolledWidthMm, cellWidthM),
  }));
}
