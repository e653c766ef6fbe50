import { createCellTargets, type CellTargets, type LotTargets } from './cellTargets';
import { createLotGeometry, type LotLayout } from './lotGeometry';
import { createLotMask, type LotMask } from './lotMask';
import type { LotGeometry } from './types';

/** Everything that is derived from the layout and targets of a lot, without its samples. */
export interface LotContext {
  geometry: LotGeometry;
  mask: LotMask;
  targets: CellTargets;
}

export function createLotContext(lot: LotLayout & LotTargets): LotContext {
  const geometry = createLotGeometry(lot);
  return { geometry, mask: createLotMask(lot, geometry), targets: createCellTargets(lot) };
}
