import type { Point } from '../geometry/types';
import { getCellCenter } from '../grid/cellLookup';
import type { LotGeometry } from '../grid/types';
import type { LotLocation } from '../records';
import { removeRoundingError } from '../units';
import { CellLabels, NO_LABEL } from './CellLabels';
import type { MeasuredLot } from './types';
import { isWeakCell, labelComponent, type WeakComponent } from './weakComponent';

export const MAX_RANKED_AREA_COUNT = 20;

export interface WeakArea {
  /** Rank by area × mean stiffness deficit, from 1. */
  number: number;
  /** The label of its cells in `WeakAreaResult.labels`. */
  label: number;
  areaM2: number;
  minStiffness: number;
  /** Always inside the area. */
  point: Point;
  location: LotLocation;
}

export interface WeakAreaResult {
  /** The `MAX_RANKED_AREA_COUNT` most severe areas. The two totals include all areas. */
  rankedAreas: WeakArea[];
  areaCount: number;
  totalAreaM2: number;
  labels: CellLabels;
}

function insertBySeverity(ranking: WeakComponent[], component: WeakComponent): void {
  const index = ranking.findLastIndex(other => other.severity >= component.severity) + 1;
  ranking.splice(index, 0, component);
  ranking.splice(MAX_RANKED_AREA_COUNT);
}

/** The centroid of a concave component can lie outside it; the result is then its weakest cell. */
function locateComponent(
  component: WeakComponent,
  labels: CellLabels,
  geometry: LotGeometry,
): Point {
  const column = component.weightedColumnSum / component.weightSum;
  const row = component.weightedRowSum / component.weightSum;
  const isInside = labels.getLabel(Math.round(column), Math.round(row)) === component.label;
  return getCellCenter(geometry, isInside ? { column, row } : component.weakestCell);
}

function createRankedAreas(
  ranking: WeakComponent[],
  labels: CellLabels,
  geometry: LotGeometry,
): WeakArea[] {
  return ranking.map((component, index) => {
    const point = locateComponent(component, labels, geometry);
    return {
      number: index + 1,
      label: component.label,
      areaM2: component.areaM2,
      minStiffness: component.weakestCell.lastStiffness,
      point,
      location: geometry.unprojectPoint(point),
    };
  });
}

/** Resolves to null when the lot has no `targetStiffness` or no stiffness reading. */
export async function findWeakAreas(
  { lot, geometry, grid, summary }: MeasuredLot,
  yieldWhenDue: () => Promise<void>,
  onProgress?: (progressRatio: number) => void,
): Promise<WeakAreaResult | null> {
  const { targetStiffness, verificationRules } = lot;
  if (targetStiffness === null || summary.stiffness === null) {
    return null;
  }
  const labels = new CellLabels();
  const search = { grid, targetStiffness, labels, yieldWhenDue: reportProgress };
  const ranking: WeakComponent[] = [];
  let componentCount = 0;
  let areaCount = 0;
  let totalAreaM2 = 0;
  let skippedCellCount = 0;

  function reportProgress(): Promise<void> {
    onProgress?.((skippedCellCount + labels.labelledCellCount) / summary.coveredCellCount);
    return yieldWhenDue();
  }

  for (const tile of grid.listTiles()) {
    for (const cell of grid.listTileCells(tile)) {
      if (!isWeakCell(cell, targetStiffness)) {
        skippedCellCount += 1;
      } else if (labels.getLabel(cell.column, cell.row) === NO_LABEL) {
        componentCount += 1;
        const component = await labelComponent(cell, componentCount, search);
        if (removeRoundingError(component.areaM2) >= verificationRules.minWeakAreaM2) {
          areaCount += 1;
          totalAreaM2 += component.areaM2;
          insertBySeverity(ranking, component);
        }
      }
    }
    await reportProgress();
  }

  const rankedAreas = createRankedAreas(ranking, labels, geometry);
  return { rankedAreas, areaCount, totalAreaM2, labels };
}
