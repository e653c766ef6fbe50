import { CELL_SIZE_M } from './lotGeometry';

const MILLIMETRES_PER_METRE = 1000;

/** The part of the lane width that the drum does not reach. */
export function calculateUnrolledWidthMm(laneWidthM: number, drumWidthM: number): number {
  return Math.max(0, Math.round((laneWidthM - drumWidthM) * MILLIMETRES_PER_METRE));
}

/** The area of `cellCount` cells whose unrolled widths sum to `unrolledWidthMm`. */
export function calculateRolledAreaM2(
  cellCount: number,
  unrolledWidthMm: number,
  cellWidthM: number,
): number {
  return (cellCount * cellWidthM - unrolledWidthMm / MILLIMETRES_PER_METRE) * CELL_SIZE_M;
}
