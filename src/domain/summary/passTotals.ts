import { calculateRolledAreaM2 } from '../grid/cellArea';
import { decodeStiffness, NOT_MEASURED } from '../grid/cellEncoding';
import type { Pass } from '../grid/Tile';
import type { PassEvaluation } from './types';

/** Sums over the cells with a valid stiffness reading, by the pass number of the cell. */
export type PassTotals = Record<
  number,
  { cellCount: number; stiffnessCodeSum: number; unrolledWidthMm: number }
>;

export function addPassToTotals(passTotals: PassTotals, passNumber: number, pass: Pass): void {
  if (pass.stiffnessCode !== NOT_MEASURED) {
    passTotals[passNumber] ??= { cellCount: 0, stiffnessCodeSum: 0, unrolledWidthMm: 0 };
    const totals = passTotals[passNumber];
    totals.cellCount++;
    totals.stiffnessCodeSum += pass.stiffnessCode;
    totals.unrolledWidthMm += pass.unrolledWidthMm;
  }
}

export function listPassEvaluations(passTotals: PassTotals, cellWidthM: number): PassEvaluation[] {
  return Object.entries(passTotals).map(([passNumber, totals]) => ({
    passNumber: Number(passNumber),
    meanStiffness: decodeStiffness(totals.stiffnessCodeSum / totals.cellCount),
    areaM2: calculateRolledAreaM2(totals.cellCount, totals.unrolledWidthMm, cellWidthM),
  }));
}
