import { calculateUnrolledWidthMm } from '../../../domain/grid/cellArea';
import type { Lot } from '../../../domain/records';
import { removeRoundingError } from '../../../domain/units';

export interface LaneSplit {
  drumWidthM: number;
  currentLaneWidthM: number;
  /** The layout after the split. It can exceed the limit of `laneCount`. */
  layout: { laneCount: number; laneWidthM: number };
}

/** Divides each lane into equal parts that the drum covers. Null when it already covers a lane. */
export function planLaneSplit(
  { laneCount, laneWidthM }: Pick<Lot, 'laneCount' | 'laneWidthM'>,
  drumWidthM: number,
): LaneSplit | null {
  if (
    laneCount === null ||
    laneWidthM === null ||
    calculateUnrolledWidthMm(laneWidthM, drumWidthM) === 0
  ) {
    return null;
  }
  const partCount = Math.ceil(removeRoundingError(laneWidthM / drumWidthM));
  return {
    drumWidthM,
    currentLaneWidthM: laneWidthM,
    layout: {
      laneCount: laneCount * partCount,
      laneWidthM: removeRoundingError(laneWidthM / partCount),
    },
  };
}
