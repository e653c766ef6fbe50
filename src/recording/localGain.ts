import { mean } from 'simple-statistics';
import type { Point } from '../domain/geometry/types';
import { getCellPosition } from '../domain/grid/cellLookup';
import type { LotCompaction } from '../storage/compaction/types';

/** The change of a single cell is dominated by measurement noise. */
const NEIGHBOR_OFFSETS = [-2, -1, 0, 1, 2];

/** The mean stiffness change over the last pass of the cells around `point`, in its lane if any. */
export function calculateLocalGainPct(
  { geometry, grid }: Pick<LotCompaction, 'geometry' | 'grid'>,
  point: Point,
): number | null {
  const { column, row } = getCellPosition(geometry, point);
  const columnOffsets = geometry.mode === 'lane' ? [0] : NEIGHBOR_OFFSETS;
  const changesPct = columnOffsets
    .flatMap(columnOffset =>
      NEIGHBOR_OFFSETS.map(rowOffset => grid.getCell(column + columnOffset, row + rowOffset)),
    )
    .map(cell => cell?.lastPassChangePct ?? null)
    .filter(changePct => changePct !== null);
  return changesPct.length === 0 ? null : mean(changesPct);
}
