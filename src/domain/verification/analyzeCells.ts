import { calculateHistogram, type Histogram } from './histogram';
import type { MeasuredLot } from './types';
import { findWeakAreas, type WeakAreaResult } from './weakAreas';

export interface CellAnalysis {
  weakAreas: WeakAreaResult | null;
  histogram: Histogram | null;
}

/** The results that need a scan of every cell. */
export async function analyzeCells(
  measuredLot: MeasuredLot,
  yieldWhenDue: () => Promise<void>,
): Promise<CellAnalysis> {
  return {
    weakAreas: await findWeakAreas(measuredLot, yieldWhenDue),
    histogram: await calculateHistogram(measuredLot, yieldWhenDue),
  };
}
