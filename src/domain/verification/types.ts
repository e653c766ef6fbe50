import type { CellGrid, LotGeometry } from '../grid/types';
import type { Lot } from '../records';
import type { LotSummary } from '../summary/types';

export interface MeasuredLot {
  lot: Lot;
  geometry: LotGeometry;
  grid: CellGrid;
  summary: LotSummary;
}
