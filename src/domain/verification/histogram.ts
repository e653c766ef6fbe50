import { sum } from 'simple-statistics';
import { getRoundStep } from '../roundStep';
import type { Statistics } from '../summary/types';
import type { MeasuredLot } from './types';

const MAX_BIN_COUNT = 30;
const MIN_BIN_WIDTH = 0.1;

/** A bin includes `min` and excludes `max`. */
export interface HistogramBin {
  min: number;
  max: number;
  /** Share of the area that has a stiffness reading. */
  areaPct: number;
}

export interface Histogram {
  /** In ascending order, without empty bins. */
  bins: HistogramBin[];
  mean: number;
  standardDeviation: number | null;
}

function getBinWidth({ min, max }: Statistics, targetStiffness: number | null): number {
  const span = Math.max(max, targetStiffness ?? max) - Math.min(min, targetStiffness ?? min);
  return getRoundStep(Math.max(span / MAX_BIN_COUNT, MIN_BIN_WIDTH));
}

/**
 * The distribution of `lastStiffness`, or null without a reading. `targetStiffness` is a bin edge,
 * so no bin mixes passing and failing cells.
 */
export async function calculateHistogram(
  { lot, grid, summary }: MeasuredLot,
  yieldWhenDue: () => Promise<void>,
): Promise<Histogram | null> {
  if (summary.stiffness === null) {
    return null;
  }
  const origin = lot.targetStiffness ?? 0;
  const binWidth = getBinWidth(summary.stiffness, lot.targetStiffness);
  const areasByBinIndex = new Map<number, number>();

  for (const tile of grid.listTiles()) {
    for (const { lastStiffness, areaM2 } of grid.listTileCells(tile)) {
      if (lastStiffness !== null) {
        const binIndex = Math.floor((lastStiffness - origin) / binWidth);
        areasByBinIndex.set(binIndex, (areasByBinIndex.get(binIndex) ?? 0) + areaM2);
      }
    }
    await yieldWhenDue();
  }

  const totalAreaM2 = sum([...areasByBinIndex.values()]);
  const bins = Array.from(areasByBinIndex, ([binIndex, areaM2]) => ({
    min: origin + binIndex * binWidth,
    max: origin + (binIndex + 1) * binWidth,
    areaPct: (areaM2 / totalAreaM2) * 100,
  }));
  return {
    bins: bins.sort((first, second) => first.min - second.min),
    mean: summary.stiffness.mean,
    standardDeviation: summary.stiffnessStandardDeviation,
  };
}
