import type { PointColumns } from '../geometry/types';
import { EMPTY_BOUNDS, type LotMask } from '../grid/lotMask';
import { MIN_MOVING_SPEED_CODE, type SampleTable } from '../sampleTable';

/** `endIndex` is exclusive. */
export interface SampleRange {
  startIndex: number;
  endIndex: number;
}

/** The samples that are moving inside the lot. Those of one range have the same flags. */
export function listReadingRanges(
  { sampleCount, flags, codes }: SampleTable,
  { xs, ys }: PointColumns,
  { findRegion }: LotMask,
): SampleRange[] {
  const speedCodes = codes.speedKmh;
  const ranges: SampleRange[] = [];
  let range = { startIndex: 0, endIndex: 0 };
  let rangeFlags: number | null = null;
  // The region of the previous point, which usually contains the next one.
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  let isInside = false;
  for (let index = 0; index < sampleCount; index++) {
    const x = xs[index];
    const y = ys[index];
    if (y !== null && !(x > minX && x < maxX && y > minY && y < maxY)) {
      ({ minX, minY, maxX, maxY, isInside } = findRegion(x, y));
    }
    if (y === null || !isInside || (speedCodes[index] ?? 0) < MIN_MOVING_SPEED_CODE) {
      rangeFlags = null;
    } else if (flags[index] === rangeFlags) {
      range.endIndex = index + 1;
    } else {
      rangeFlags = flags[index];
      range = { startIndex: index, endIndex: index + 1 };
      ranges.push(range);
    }
  }
  return ranges;
}
