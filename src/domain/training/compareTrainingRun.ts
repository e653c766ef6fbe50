import { calculateDistance } from '../geometry/polygon';
import type { Point } from '../geometry/types';
import { getCellCenter, getCellPosition } from '../grid/cellLookup';
import type { Cell } from '../grid/types';
import type { LotLocation, TrainingRun } from '../records';
import type { LotSummary } from '../summary/types';
import type { MeasuredLot } from '../verification/types';
import { checkMethod } from '../verification/verifyLot';
import { findWeakAreas, type WeakAreaResult } from '../verification/weakAreas';

/** Covers the reaction time of the driver at rolling speed. */
export const MARK_TOLERANCE_M = 3;

/** A location that the driver marked as soft, with the measurements within `MARK_TOLERANCE_M`. */
export interface MarkComparison {
  point: Point;
  minStiffness: number | null;
  /** Null without a stiffness reading or a stiffness target. */
  isBelowTarget: boolean | null;
  weakAreaNumbers: number[];
}

export interface TrainingComparison {
  marks: MarkComparison[];
  weakAreas: WeakAreaResult | null;
  /** The ranked weak areas that have a mark. */
  detectedWeakAreaCount: number;
  /** The median is not raised by the overlaps between strips, as the mean is. */
  medianPassCount: number | null;
  /** The result of the method check. A driver cannot judge the calibration. */
  isReady: boolean | null;
}

function getMedianPassCount({ cellCountByPassCount, coveredCellCount }: LotSummary): number | null {
  let cumulativeCellCount = 0;
  // Integer keys are enumerated in ascending order.
  for (const [passCount, cellCount] of Object.entries(cellCountByPassCount)) {
    cumulativeCellCount += cellCount;
    if (cumulativeCellCount >= coveredCellCount / 2) {
      return Number(passCount);
    }
  }
  return null;
}

function listNearbyCells({ geometry, grid }: MeasuredLot, point: Point): Cell[] {
  const [first, last] = [-MARK_TOLERANCE_M, MARK_TOLERANCE_M].map(offsetM =>
    getCellPosition(geometry, { x: point.x + offsetM, y: point.y + offsetM }),
  );
  const cells: Cell[] = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) {
      const cell = grid.getCell(column, row);
      if (cell && calculateDistance(getCellCenter(geometry, cell), point) <= MARK_TOLERANCE_M) {
        cells.push(cell);
      }
    }
  }
  return cells;
}

function compareMark(
  location: LotLocation,
  measuredLot: MeasuredLot,
  weakAreas: WeakAreaResult | null,
): MarkComparison {
  const { targetStiffness } = measuredLot.lot;
  const point = measuredLot.geometry.projectLocation(location);
  const cells = listNearbyCells(measuredLot, point);
  const readings = cells.flatMap(cell => cell.lastStiffness ?? []);
  const minStiffness = readings.length === 0 ? null : Math.min(...readings);
  const labels = new Set(cells.map(cell => weakAreas?.labels.getLabel(cell.column, cell.row)));
  return {
    point,
    minStiffness,
    isBelowTarget:
      minStiffness === null || targetStiffness === null ? null : minStiffness < targetStiffness,
    weakAreaNumbers: (weakAreas?.rankedAreas ?? [])
      .filter(area => labels.has(area.label))
      .map(area => area.number),
  };
}

/** `measuredLot` is the state of the lot at the end of the session of `run`. */
export async function compareTrainingRun(
  run: Pick<TrainingRun, 'softSpotLocations'>,
  measuredLot: MeasuredLot,
  yieldWhenDue: () => Promise<void>,
  onProgress?: (progressRatio: number) => void,
): Promise<TrainingComparison> {
  const weakAreas = await findWeakAreas(measuredLot, yieldWhenDue, onProgress);
  const marks: MarkComparison[] = [];
  for (const location of run.softSpotLocations) {
    marks.push(compareMark(location, measuredLot, weakAreas));
    await yieldWhenDue();
  }
  return {
    marks,
    weakAreas,
    detectedWeakAreaCount: new Set(marks.flatMap(mark => mark.weakAreaNumbers)).size,
    medianPassCount: getMedianPassCount(measuredLot.summary),
    isReady: checkMethod(measuredLot.lot, measuredLot.summary),
  };
}
