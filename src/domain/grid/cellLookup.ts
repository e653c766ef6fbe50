import type { Point } from '../geometry/types';
import type { Cell, CellGrid, LotGeometry } from './types';

type CellPosition = Pick<Cell, 'column' | 'row'>;

export function getCellPosition(geometry: LotGeometry, { x, y }: Point): CellPosition {
  return { column: Math.floor(x / geometry.cellWidthM), row: Math.floor(y / geometry.cellHeightM) };
}

export function getCellCenter(geometry: LotGeometry, { column, row }: CellPosition): Point {
  return { x: (column + 0.5) * geometry.cellWidthM, y: (row + 0.5) * geometry.cellHeightM };
}

export function findCellAt(
  { geometry, grid }: { geometry: LotGeometry; grid: CellGrid },
  point: Point,
): Cell | null {
  const { column, row } = getCellPosition(geometry, point);
  return grid.getCell(column, row);
}
