import type { Cell, CellGrid } from '../grid/types';
import { NO_LABEL, type CellLabels } from './CellLabels';

export interface WeakCell extends Cell {
  lastStiffness: number;
}

export interface WeakCellSearch {
  grid: CellGrid;
  targetStiffness: number;
  labels: CellLabels;
  yieldWhenDue(): Promise<void>;
}

/** Weak cells that are connected through shared edges. */
export interface WeakComponent {
  label: number;
  areaM2: number;
  /** Sum of area × stiffness deficit. */
  severity: number;
  weakestCell: WeakCell;
  /** A cell is weighted by its squared deficit, so a marginal fringe does not move the centroid. */
  weightSum: number;
  weightedColumnSum: number;
  weightedRowSum: number;
}

export function isWeakCell(cell: Cell, targetStiffness: number): cell is WeakCell {
  return cell.lastStiffness !== null && cell.lastStiffness < targetStiffness;
}

function addCell(component: WeakComponent, cell: WeakCell, targetStiffness: number): void {
  const deficit = targetStiffness - cell.lastStiffness;
  const weight = deficit * deficit;
  component.areaM2 += cell.areaM2;
  component.severity += cell.areaM2 * deficit;
  component.weightSum += weight;
  component.weightedColumnSum += weight * cell.column;
  component.weightedRowSum += weight * cell.row;
  if (cell.lastStiffness < component.weakestCell.lastStiffness) {
    component.weakestCell = cell;
  }
}

/** Breadth-first search from `seed` that assigns `label` to every cell of its component. */
export async function labelComponent(
  seed: WeakCell,
  label: number,
  { grid, targetStiffness, labels, yieldWhenDue }: WeakCellSearch,
): Promise<WeakComponent> {
  const component: WeakComponent = {
    label,
    areaM2: 0,
    severity: 0,
    weakestCell: seed,
    weightSum: 0,
    weightedColumnSum: 0,
    weightedRowSum: 0,
  };
  const frontier = [seed];
  labels.setLabel(seed.column, seed.row, label);

  function visitCell(column: number, row: number): void {
    const cell = labels.getLabel(column, row) === NO_LABEL ? grid.getCell(column, row) : null;
    if (cell !== null && isWeakCell(cell, targetStiffness)) {
      labels.setLabel(column, row, label);
      frontier.push(cell);
    }
  }

  function expandCell(cell: WeakCell): void {
    addCell(component, cell, targetStiffness);
    visitCell(cell.column - 1, cell.row);
    visitCell(cell.column + 1, cell.row);
    visitCell(cell.column, cell.row - 1);
    visitCell(cell.column, cell.row + 1);
  }

  while (frontier.length > 0) {
    frontier.splice(0).forEach(expandCell);
    await yieldWhenDue();
  }
  return component;
}
