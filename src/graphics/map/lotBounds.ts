import type { Bounds } from '../../domain/geometry/types';
import type { LotCompaction } from '../../storage/compaction/types';

const MIN_OPEN_LANE_LENGTH_M = 20;

/** Lanes without a length extend from the start line over all covered segments. */
export function getLotBounds({ lot, geometry, grid }: LotCompaction): Bounds {
  if (geometry.bounds !== null) {
    return geometry.bounds;
  }
  const coveredBounds = grid.getCoveredBounds();
  return {
    minX: 0,
    maxX: (lot.laneCount ?? 1) * geometry.cellWidthM,
    minY: Math.min(coveredBounds?.minY ?? 0, 0),
    maxY: Math.max(coveredBounds?.maxY ?? 0, MIN_OPEN_LANE_LENGTH_M),
  };
}
