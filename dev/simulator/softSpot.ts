import { calculateBounds, listCrossings, listEdges } from '../../src/domain/geometry/polygon';
import type { Point } from '../../src/domain/geometry/types';
import type { Lot, LotLocation } from '../../src/domain/records';
import { createLotFrame, type LotFrame } from './lotFrame';
import { SIMULATED_ROLLERS } from './simulatedMachines';
import { listStrips } from './strips';

const RELATIVE_POSITION = 0.62;

/** The centre in `frame`. It lies on a strip, because a drum measures one value for its width. */
export function getSoftSpotCenter(lot: Lot, frame: LotFrame): Point {
  const { minY, maxY } = calculateBounds(frame.outline);
  const y = minY + RELATIVE_POSITION * (maxY - minY);
  const [leftX, rightX] = listCrossings(listEdges(frame.outline), y).sort(
    (first, second) => first - second,
  );
  const middleX = (leftX + rightX) / 2;
  const { drumWidthM } = SIMULATED_ROLLERS[lot.machineType].settings;
  const [x] = listStrips(lot, frame, drumWidthM)
    .map(strip => strip.x)
    .sort((first, second) => Math.abs(first - middleX) - Math.abs(second - middleX));
  return { x, y };
}

export function getSoftSpotLocation(lot: Lot): LotLocation {
  const frame = createLotFrame(lot);
  return frame.getLocation(getSoftSpotCenter(lot, frame));
}
